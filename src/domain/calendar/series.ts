import type { Event } from '../../generated/api'
import { groupBy, sortBy } from '../collections'
import { findRecords, type Tables } from '../records/tables'
import { convertToLocalTimes, type LocalEventTimes } from './eventTimes'
import { getWeekday } from './meetingPattern'
import { inferPattern, type SeriesPattern } from './seriesPattern'

/** `exception` is set for an event that was moved or canceled by itself. */
export type FollowingEvent = { event: Event; exception: 'canceled' | 'moved' | undefined }

/** A series as seen from one of its events. `following` is in order of start. */
export type Series = { following: FollowingEvent[]; pattern: SeriesPattern }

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
  )

  function findException(member: Event): FollowingEvent['exception'] {
    if (member.canceledAt !== null) {
      return 'canceled'
    }
    const times = getTimes(member)
    return hasRegularSlot(times) && pattern.dates.includes(times.startDate) ? undefined : 'moved'
  }

  return {
    following: laterEvents.map((member) => ({ event: member, exception: findException(member) })),
    pattern,
  }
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
