import isEqual from 'fast-deep-equal'
import { v4 as createUuid } from 'uuid'

import type { Event, SeriesFrequency } from '../../generated/api'
import { buildRecord } from '../records/buildRecord'
import { buildCreate, buildUpdate, type Change } from '../records/changes'
import type { Tables } from '../records/tables'
import { countMinutesBetween, type LocalDate, type LocalDateTime } from '../time/localTime'
import { convertToDraft, type EventDraft } from './eventDraft'
import {
  convertToEventTimes,
  convertToLocalTimes,
  type EventTimes,
  getLocalStart,
  type LocalEventTimes,
  moveToDate,
  shiftLocalTimes,
} from './eventTimes'
import type { ResolvedEvent } from './planTimes'
import { describeSeries, moveSeriesDate, type SeriesValues } from './series'

export type EventEdit = {
  draft: EventDraft
  /** The later events of the series that also receive the changed fields. */
  followingEvents: readonly Event[]
  /** The event as it was when its editor opened. */
  shownEvent: ResolvedEvent
}

/** `dates` are those after the first event's. */
export type Repeat = { dates: readonly LocalDate[]; frequency: SeriesFrequency }

type TimesEdit = Omit<EventEdit, 'draft'> & Pick<EventDraft, 'times'>

export function createEventRecord({ times, ...details }: EventDraft, timeZone: string): Event {
  return buildRecord('event', {
    ...details,
    ...convertToEventTimes(times, timeZone),
    id: createUuid(),
  })
}

/** Returns the values of a new series, or those of a single event if `repeat` has no dates. */
export function createSeriesValues(repeat: Repeat | undefined): SeriesValues {
  return repeat && repeat.dates.length > 0
    ? { seriesId: createUuid(), seriesFrequency: repeat.frequency }
    : { seriesId: null, seriesFrequency: 'unspecified' }
}

/** Starts a series with `firstEvent`, and creates a copy of `draft` on each date of `repeat`. */
export function buildSeries(
  firstEvent: Event,
  draft: EventDraft,
  repeat: Repeat | undefined,
  timeZone: string,
): Change[] {
  if (!repeat || repeat.dates.length === 0) {
    return []
  }
  const seriesValues = createSeriesValues(repeat)
  const copies = repeat.dates.map((date) =>
    createEventRecord({ ...draft, times: moveToDate(draft.times, date) }, timeZone),
  )
  return [
    buildUpdate('event', firstEvent, seriesValues),
    ...copies.map((copy) => buildCreate('event', { ...copy, ...seriesValues })),
  ]
}

export function buildEventRestore(event: Event): Change {
  return buildUpdate('event', event, {
    canceledAt: null,
    cancelReason: '',
    isCanceledByImport: false,
  })
}

/** Writes only what the edit changed, so each following event keeps its own other values. */
export function buildEventUpdates(tables: Tables, edit: EventEdit, timeZone: string): Change[] {
  const { draft, followingEvents, shownEvent } = edit
  const { times, ...details } = draft
  const changedDetails = buildUpdate('event', shownEvent.record, details).values
  const newTimes = calculateNewTimes(tables, { followingEvents, shownEvent, times }, timeZone)
  return [shownEvent.record, ...followingEvents].map((event) =>
    buildUpdate('event', event, { ...changedDetails, ...newTimes.get(event.id) }),
  )
}

/**
 * Maps the id of each event of `edit` to its new times, and is empty if the edit changed none.
 * Following events keep the series' pattern, and their own duration unless the edit changed it.
 */
export function calculateNewTimes(
  tables: Tables,
  edit: TimesEdit,
  timeZone: string,
): Map<string, EventTimes> {
  const { followingEvents, shownEvent, times } = edit
  const shownTimes = convertToDraft(shownEvent, timeZone).times
  const newTimes = new Map<string, EventTimes>()
  if (isEqual(times, shownTimes)) {
    return newTimes
  }
  const series = describeSeries(tables, shownEvent.record, timeZone)
  const move = { from: shownTimes.startDate, to: times.startDate }
  const keepsDuration = hasSameDuration(shownTimes, times)
  for (const event of followingEvents) {
    const ownTimes = convertToLocalTimes(event, timeZone)
    const date = moveSeriesDate(ownTimes.startDate, series, move)
    const time = times.startTime === shownTimes.startTime ? ownTimes.startTime : times.startTime
    const movedTimes = keepsDuration
      ? moveToStart(ownTimes, { date, time })
      : moveToDate(times, date)
    newTimes.set(event.id, convertToEventTimes(movedTimes, timeZone))
  }
  return newTimes.set(shownEvent.id, convertToEventTimes(getStoredTimes(edit, timeZone), timeZone))
}

/** The shown end may be a plan's. It is stored only if the edit changed the event's duration. */
function getStoredTimes({ shownEvent, times }: TimesEdit, timeZone: string): LocalEventTimes {
  return hasSameDuration(convertToDraft(shownEvent, timeZone).times, times)
    ? moveToStart(convertToDraft(shownEvent.record, timeZone).times, getLocalStart(times))
    : times
}

/** False also if only one of the two is all-day. */
function hasSameDuration(left: LocalEventTimes, right: LocalEventTimes): boolean {
  return isEqual(moveToStart(left, getLocalStart(right)), right)
}

function moveToStart(times: LocalEventTimes, start: LocalDateTime): LocalEventTimes {
  return shiftLocalTimes(times, countMinutesBetween(getLocalStart(times), start))
}
