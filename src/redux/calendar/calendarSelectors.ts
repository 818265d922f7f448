import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import {
  buildEntries,
  type CalendarEntry,
  type CalendarEvent,
  type CalendarFilter,
  compareEntries,
  isMeetingType,
  isOnDate,
} from '../../domain/calendar/calendarEntries'
import {
  convertToEventTimes,
  isWithinOneDay,
  type LocalEventTimes,
} from '../../domain/calendar/eventTimes'
import { listLocations } from '../../domain/calendar/locations'
import {
  calculateEventEnd,
  listPublishedPlans,
  type ResolvedEvent,
  resolveEvent,
} from '../../domain/calendar/planTimes'
import { findLowerBound, sortBy } from '../../domain/collections'
import { listHouseholdDenIds } from '../../domain/dens/householdDens'
import { resolveMeetings } from '../../domain/meetings/meeting'
import { createSortedView } from '../../domain/records/createSortedView'
import { findRecords, getRecord } from '../../domain/records/tables'
import type { LocalDate } from '../../domain/time/localTime'
import { selectLedDenIds } from '../dens/denSelectors'
import { selectFeed, selectFeedEvent } from '../feeds/feedSelectors'
import { selectActiveMembership, selectIsParent, selectTimeZone } from '../packs/packSelectors'
import {
  selectIsFirstPullPending,
  selectRecord,
  selectRecords,
  selectRecordsBy,
  selectTables,
} from '../planning/planningSelectors'
import type { RootState } from '../types'

const getEntryView = lruMemoize((timeZone: string) =>
  createSortedView(
    (readRecords, tables) => {
      const events = readRecords('event').map((event) => resolveEvent(tables, event, timeZone))
      const meetings = readRecords('meeting').filter(({ eventId }) => eventId === null)
      return buildEntries(events, resolveMeetings(tables, meetings, timeZone), timeZone)
    },
    compareEntries,
    // An event's end depends on its published plans and their blocks.
    (readRecords, tables) =>
      readRecords('block')
        .flatMap(({ meetingId }) => getRecord(tables, 'meeting', meetingId) ?? [])
        .concat(readRecords('meeting'))
        .flatMap(({ eventId, publishedAt }) => (publishedAt && eventId ? [eventId] : [])),
  ),
)

function selectLeaderEntries(state: RootState): CalendarEntry[] {
  const listEntries = getEntryView(selectTimeZone(state))
  return listEntries(selectTables(state))
}

export const selectFeedEntries = createSelector([selectFeed, selectTimeZone], (feed, timeZone) =>
  buildEntries(feed?.events ?? [], [], timeZone),
)

/** The feed's entries that are for the user's household. */
export const selectHouseholdEntries = createSelector(
  [selectFeed, selectTimeZone],
  (feed, timeZone) =>
    buildEntries(feed?.events.filter(({ isForHousehold }) => isForHousehold) ?? [], [], timeZone),
)

/** A leader's event, with the end that families see. */
export function selectEvent(
  state: RootState,
  eventId: string | null | undefined,
): ResolvedEvent | undefined {
  const record = selectRecord(state, 'event', eventId)
  return record && resolveEvent(selectTables(state), record, selectTimeZone(state))
}

/** True if a published plan would run past the end of `event` with `times`. */
export function selectIsEndExtended(
  state: RootState,
  event: ResolvedEvent,
  times: LocalEventTimes,
): boolean {
  const tables = selectTables(state)
  const timeZone = selectTimeZone(state)
  const newTimes = convertToEventTimes(times, timeZone)
  // The offsets are rewritten when isAllDay changes.
  const plans = times.isAllDay === event.isAllDay ? listPublishedPlans(tables, event.id) : []
  return calculateEventEnd(tables, newTimes, plans, timeZone) > newTimes.end
}

/** Reads the feed for a parent, and the planning records for anyone else. */
export function selectCalendarEntries(state: RootState): CalendarEntry[] {
  return selectIsParent(state) ? selectFeedEntries(state) : selectLeaderEntries(state)
}

/** Reads the feed for a parent, and the planning records for anyone else. */
export function selectCalendarEvent(state: RootState, eventId: string): CalendarEvent | undefined {
  return selectIsParent(state) ? selectFeedEvent(state, eventId) : selectEvent(state, eventId)
}

export const selectKnownLocations = createSelector([selectLeaderEntries], listLocations)

const getUnplannedEntryView = lruMemoize((timeZone: string) =>
  createSortedView(
    (readRecords, tables) => {
      const events = readRecords('event')
        .filter(({ canceledAt, type }) => !canceledAt && isMeetingType(type))
        .filter(({ id }) => findRecords(tables, 'meeting', 'eventId', id).length === 0)
      return buildEntries(events, [], timeZone)
    },
    compareEntries,
    (readRecords) => readRecords('meeting').flatMap(({ eventId }) => eventId ?? []),
  ),
)

function selectAllUnplannedEntries(state: RootState): CalendarEntry[] {
  const listEntries = getUnplannedEntryView(selectTimeZone(state))
  return listEntries(selectTables(state))
}

/** Takes `(state, today)`. Returns the coming den meetings and pack nights that have no plan. */
export const selectUnplannedEntries = createSelector(
  [selectAllUnplannedEntries, (_state: RootState, today: LocalDate) => today],
  (entries, today) => entries.slice(findLowerBound(entries, ({ startDate }) => startDate < today)),
)

export function selectNextUnplannedEntry(
  state: RootState,
  today: LocalDate,
  denId: string | undefined,
): CalendarEntry | undefined {
  return selectUnplannedEntries(state, today).find(({ denIds }) => denId && denIds.includes(denId))
}

export const selectNoMeetingDates = createSelector(
  [(state: RootState) => selectRecords(state, 'noMeetingDate')],
  (noMeetingDates) => sortBy(noMeetingDates, ({ startDate }) => startDate),
)

/** Takes `(state, today)`. Has the dens that the member leads and, for a parent, the household's. */
export const selectDefaultCalendarFilter = createSelector(
  [selectActiveMembership, selectLedDenIds],
  (membership, ledDenIds): CalendarFilter => {
    const scoutDenIds = membership?.role === 'parent' ? listHouseholdDenIds(membership.dens) : []
    return { denIds: [...new Set([...scoutDenIds, ...ledDenIds])], types: [] }
  },
)

/** True until the active pack's events have been downloaded for the first time. */
export function selectIsCalendarPending(state: RootState): boolean {
  return selectIsParent(state) ? !selectFeed(state) : selectIsFirstPullPending(state)
}

/**
 * The events that a meeting on `date` can be the plan of: its own, and that day's events that have
 * no plan or last a day or more. It returns a new array on each call, so use useShallowSelector.
 */
export function selectEventChoices(
  state: RootState,
  date: LocalDate,
  ownEventId: string | null,
): CalendarEntry[] {
  const hasCapacity = (entry: CalendarEntry): boolean =>
    !isWithinOneDay(entry) || selectRecordsBy(state, 'meeting', 'eventId', entry.id).length === 0
  const isAvailable = (entry: CalendarEntry): boolean =>
    isOnDate(entry, date) && entry.type !== 'meeting' && !entry.isCanceled && hasCapacity(entry)
  return selectLeaderEntries(state).filter((entry) => entry.id === ownEventId || isAvailable(entry))
}
