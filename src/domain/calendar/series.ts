import type { Event } from '../../generated/api'
import { groupBy, sortBy } from '../collections'
import { findRecords, type Tables } from '../records/tables'
import { addDays, countDaysBetween, getWeekday, type LocalDate } from '../time/localTime'
import { convertToLocalTimes, type LocalEventTimes } from './eventTimes'
import { listPatternDates } from './meetingPattern'
import { inferPattern, movePatternDate, type SeriesPattern } from './seriesPattern'

const MAX_INTERVAL_DAYS = 35

export type SeriesValues = Pick<Event, 'seriesFrequency' | 'seriesId'>

/** `exception` is set for an event that was moved or canceled by itself. */
export type FollowingEvent = { event: Event; exception: 'canceled' | 'moved' | undefined }

/** A series as seen from one of its events. `following` is in order of start. */
export type Series = {
  /** The start dates of all of its events, including the earlier ones, in ascending order. */
  dates: LocalDate[]
  following: FollowingEvent[]
  pattern: SeriesPattern
}

/** An event without a `seriesId` is a series of one. */
export function describeSeries(tables: Tables, event: Event, timeZone: string): Series {
  const otherEvents = (
    event.seriesId ? findRecords(tables, 'event', 'seriesId', event.seriesId) : []
  ).filter(({ id }) => id !== event.id)
  const laterEvents = sortBy(
    otherEvents.filter(({ start }) => start >= event.start),
    ({ start }) => start,
  )
  const getTimes = (member: Event): LocalEventTimes => convertToLocalTimes(member, timeZone)
  const allTimes = [event, ...otherEvents].map(getTimes)
  const regularTimes = findRegularTimes(getTimes(event), laterEvents.map(getTimes), allTimes)
  const hasRegularSlot = (times: LocalEventTimes): boolean =>
    getSlotKey(times) === getSlotKey(regularTimes)
  const pattern = inferPattern(
    allTimes.filter(hasRegularSlot).map(({ startDate }) => startDate),
    getWeekday(regularTimes.startDate),
    event.seriesFrequency,
  )

  function findException(member: Event): FollowingEvent['exception'] {
    if (member.canceledAt !== null) {
      return 'canceled'
    }
    const times = getTimes(member)
    return hasRegularSlot(times) && pattern.dates.includes(times.startDate) ? undefined : 'moved'
  }

  return {
    dates: allTimes.map(({ startDate }) => startDate).sort(),
    following: laterEvents.map((member) => ({ event: member, exception: findException(member) })),
    pattern,
  }
}

/** Returns the new date of the event on `date`, when another moves from `from` to `to`. */
export function moveSeriesDate(
  date: LocalDate,
  series: Series,
  { from, to }: { from: LocalDate; to: LocalDate },
): LocalDate {
  if (from === to) {
    return date
  }
  const move = { from: findOriginalDate(from, series), to }
  return movePatternDate(findOriginalDate(date, series), series.pattern, move)
}

/** For a `date` that is off the pattern, returns the nearest date on it that has no event. */
function findOriginalDate(date: LocalDate, { dates, pattern }: Series): LocalDate {
  if (pattern.dates.includes(date)) {
    return date
  }
  const vacantDates = listPatternDates(
    pattern,
    addDays(date, -MAX_INTERVAL_DAYS),
    addDays(date, MAX_INTERVAL_DAYS),
    pattern.dates[0],
  ).filter((candidate) => candidate === date || !dates.includes(candidate))
  return sortBy(vacantDates, (candidate) => Math.abs(countDaysBetween(date, candidate)))[0] ?? date
}

/** Returns `ownTimes` if a later event shares their slot, and else times in the most frequent slot. */
function findRegularTimes(
  ownTimes: LocalEventTimes,
  laterTimes: readonly LocalEventTimes[],
  allTimes: readonly LocalEventTimes[],
): LocalEventTimes {
  if (laterTimes.some((times) => getSlotKey(times) === getSlotKey(ownTimes))) {
    return ownTimes
  }
  const timesBySlot = groupBy(allTimes, getSlotKey)
  const countEvents = (times: LocalEventTimes): number =>
    timesBySlot.get(getSlotKey(times))?.length ?? 0
  return allTimes.reduce(
    (best, times) => (countEvents(times) > countEvents(best) ? times : best),
    ownTimes,
  )
}

/** A slot is a weekday and a start time. */
function getSlotKey({ startDate, startTime }: LocalEventTimes): string {
  return `${getWeekday(startDate)}/${startTime}`
}
