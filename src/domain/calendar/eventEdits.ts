import isEqual from 'fast-deep-equal'
import { v4 as createUuid } from 'uuid'

import type { Event } from '../../generated/api'
import { convertStoredEvents } from '../calendarImport/comparableEvents'
import { listExclusionIds } from '../calendarImport/importIds'
import { buildRecord } from '../records/buildRecord'
import { buildCreate, buildDelete, buildUpdate, type Change } from '../records/changes'
import { listRecords, type Tables } from '../records/tables'
import { countMinutesBetween, type LocalDate } from '../time/localTime'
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
import { describeSeries } from './series'
import { movePatternDate } from './seriesPattern'

export type EventEdit = {
  draft: EventDraft
  /** The later events of the series that also receive the changed fields. */
  followingEvents: readonly Event[]
  /** The event as it was when its editor opened. */
  shownEvent: ResolvedEvent
}

type TimesEdit = Omit<EventEdit, 'draft'> & Pick<EventDraft, 'times'>

export function createEventRecord({ times, ...details }: EventDraft, timeZone: string): Event {
  return buildRecord('event', {
    ...details,
    ...convertToEventTimes(times, timeZone),
    id: createUuid(),
  })
}

/** Starts a series with `firstEvent`, and creates a copy of `draft` on each of `dates`. */
export function buildSeries(
  firstEvent: Event,
  draft: EventDraft,
  dates: readonly LocalDate[],
  timeZone: string,
): Change[] {
  if (dates.length === 0) {
    return []
  }
  const seriesId = createUuid()
  const copies = dates.map((date) =>
    createEventRecord({ ...draft, times: moveToDate(draft.times, date) }, timeZone),
  )
  return [
    buildUpdate('event', firstEvent, { seriesId }),
    ...copies.map((copy) => buildCreate('event', { ...copy, seriesId })),
  ]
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
 * Following events keep the series' pattern, and take the clock times if those changed.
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
  const { pattern } = describeSeries(tables, shownEvent.record, timeZone)
  const move = { from: shownTimes.startDate, to: times.startDate }
  const isDateOnlyEdit = isEqual(moveToDate(shownTimes, move.to), times)
  for (const event of followingEvents) {
    const ownTimes = convertToLocalTimes(event, timeZone)
    const startDate = movePatternDate(ownTimes.startDate, pattern, move)
    const movedTimes = moveToDate(isDateOnlyEdit ? ownTimes : times, startDate)
    newTimes.set(event.id, convertToEventTimes(movedTimes, timeZone))
  }
  return newTimes.set(shownEvent.id, convertToEventTimes(getStoredTimes(edit, timeZone), timeZone))
}

/** Also excludes imported events from their source, so that the next import leaves them out. */
export function buildEventDeletes(tables: Tables, events: readonly Event[]): Change[] {
  const exclusions = listRecords(tables, 'calendarSource').flatMap((source) => {
    const sourceEvents = events.filter(({ sourceId }) => sourceId === source.id)
    // A stored event does not record whether its UID was unique, so only its content identifies it.
    const exclusionIds = convertStoredEvents(sourceEvents).flatMap((event) =>
      listExclusionIds({ ...event, hasUniqueUid: false }),
    )
    const excludedEventIds = [...source.excludedEventIds, ...exclusionIds]
    return exclusionIds.length > 0
      ? [buildUpdate('calendarSource', source, { excludedEventIds })]
      : []
  })
  return [...events.map((event) => buildDelete('event', event)), ...exclusions]
}

/** The shown end may be a plan's. It is stored only if the edit changed the event's duration. */
function getStoredTimes({ shownEvent, times }: TimesEdit, timeZone: string): LocalEventTimes {
  const shownTimes = convertToDraft(shownEvent, timeZone).times
  const minutes = countMinutesBetween(getLocalStart(shownTimes), getLocalStart(times))
  return isEqual(shiftLocalTimes(shownTimes, minutes), times)
    ? shiftLocalTimes(convertToDraft(shownEvent.record, timeZone).times, minutes)
    : times
}
