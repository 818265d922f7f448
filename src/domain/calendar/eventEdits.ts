import isEqual from 'fast-deep-equal'
import { v4 as createUuid } from 'uuid'

import type { Event } from '../../generated/api'
import { convertStoredEvents } from '../calendarImport/comparableEvents'
import { listExclusionIds } from '../calendarImport/importIds'
import { buildCreate, buildDelete, buildUpdate, type Change } from '../records/changes'
import { findRecords, listRecords, type Tables } from '../records/tables'
import { addDays, countDaysBetween, countMinutesBetween, type LocalDate } from '../time/localTime'
import { convertToDraft, type EventDraft } from './eventDraft'
import {
  convertToEventTimes,
  convertToLocalTimes,
  getLocalStart,
  type LocalEventTimes,
  moveToDate,
  shiftLocalTimes,
} from './eventTimes'
import type { ResolvedEvent } from './planTimes'

export type EventEdit = {
  draft: EventDraft
  /** The later events of the series that also receive the changed fields. */
  followingEvents: readonly Event[]
  /** The event as it was when its editor opened. */
  shownEvent: ResolvedEvent
}

export function createEventRecord({ times, ...details }: EventDraft, timeZone: string): Event {
  return {
    ...details,
    ...convertToEventTimes(times, timeZone),
    id: createUuid(),
    seriesId: null,
    canceledAt: null,
    cancelReason: '',
    sourceId: null,
    sourceUid: '',
    recurrenceId: '',
    lastImportedValues: null,
  }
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

export function listFollowingEvents(tables: Tables, event: Event): Event[] {
  const series = event.seriesId ? findRecords(tables, 'event', 'seriesId', event.seriesId) : []
  return series.filter(({ id, start }) => id !== event.id && start >= event.start)
}

/** Writes only what the edit changed, so each following event keeps its own other values. */
export function buildEventUpdates(edit: EventEdit, timeZone: string): Change[] {
  const { draft, followingEvents, shownEvent } = edit
  const { times, ...details } = draft
  const update = buildUpdate('event', shownEvent.record, details)
  const isMoved = !isEqual(times, convertToDraft(shownEvent, timeZone).times)
  return [
    update,
    ...followingEvents.map((event) => buildUpdate('event', event, { ...update.values })),
    ...(isMoved ? buildEventMoves(edit, timeZone) : []),
  ]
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

/** Following events shift by the same number of days, and take the clock times if those changed. */
function buildEventMoves(edit: EventEdit, timeZone: string): Change[] {
  const { draft, followingEvents, shownEvent } = edit
  const shownTimes = convertToDraft(shownEvent, timeZone).times
  const dayOffset = countDaysBetween(shownTimes.startDate, draft.times.startDate)
  const isDateOnlyEdit = isEqual(moveToDate(shownTimes, draft.times.startDate), draft.times)

  function buildMove(event: Event, localTimes: LocalEventTimes): Change {
    return buildUpdate('event', event, convertToEventTimes(localTimes, timeZone))
  }

  function buildFollowingMove(event: Event): Change {
    const ownTimes = convertToLocalTimes(event, timeZone)
    const startDate = addDays(ownTimes.startDate, dayOffset)
    return buildMove(event, moveToDate(isDateOnlyEdit ? ownTimes : draft.times, startDate))
  }

  return [
    buildMove(shownEvent.record, getStoredTimes(edit, timeZone)),
    ...followingEvents.map(buildFollowingMove),
  ]
}

/** The shown end may be a plan's. It is stored only if the edit changed the event's duration. */
function getStoredTimes({ draft, shownEvent }: EventEdit, timeZone: string): LocalEventTimes {
  const shownTimes = convertToDraft(shownEvent, timeZone).times
  const minutes = countMinutesBetween(getLocalStart(shownTimes), getLocalStart(draft.times))
  return isEqual(shiftLocalTimes(shownTimes, minutes), draft.times)
    ? shiftLocalTimes(convertToDraft(shownEvent.record, timeZone).times, minutes)
    : draft.times
}
