import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import {
  buildEntries,
  type CalendarEntry,
  type CalendarEvent,
  type CalendarFilter,
  compareEntries,
  isOnDate,
} from '../../domain/calendar/calendarEntries'
import { createSortedView } from '../../domain/records/createSortedView'
import type { LocalDate } from '../../domain/time/localTime'
import { selectFeed, selectFeedEvent } from '../feeds/feedSelectors'
import { selectActiveMembership, selectIsParent, selectTimeZone } from '../packs/packSelectors'
import {
  selectIsFirstPullPending,
  selectRecord,
  selectRecordsBy,
  selectTables,
} from '../planning/planningSelectors'
import type { RootState } from '../types'

const getEntryView = lruMemoize((timeZone: string) =>
  createSortedView((readRecords) => {
    const unlinkedMeetings = readRecords('meeting').filter(({ eventId }) => eventId === null)
    return buildEntries(readRecords('event'), unlinkedMeetings, timeZone)
  }, compareEntries),
)

function selectLeaderEntries(state: RootState): CalendarEntry[] {
  const listEntries = getEntryView(selectTimeZone(state))
  return listEntries(selectTables(state))
}

export const selectFeedEntries = createSelector([selectFeed, selectTimeZone], (feed, timeZone) => {
  const { events = [], meetings = [] } = feed ?? {}
  const linkedMeetingIds = new Set(events.map((event) => event.publishedMeetingId))
  const unlinkedMeetings = meetings.filter(({ id }) => !linkedMeetingIds.has(id))
  return buildEntries(events, unlinkedMeetings, timeZone)
})

/** Reads the feed for a parent, and the planning records for anyone else. */
export function selectCalendarEntries(state: RootState): CalendarEntry[] {
  return selectIsParent(state) ? selectFeedEntries(state) : selectLeaderEntries(state)
}

/** Reads the feed for a parent, and the planning records for anyone else. */
export function selectCalendarEvent(state: RootState, eventId: string): CalendarEvent | undefined {
  return selectIsParent(state)
    ? selectFeedEvent(state, eventId)
    : selectRecord(state, 'event', eventId)
}

/** A parent's filter starts with their own dens. */
export const selectDefaultCalendarFilter = createSelector(
  [selectActiveMembership],
  (membership): CalendarFilter => ({
    dens: membership?.role === 'parent' ? membership.dens : [],
    types: [],
  }),
)

/** True until the active pack's events have been downloaded for the first time. */
export function selectIsCalendarPending(state: RootState): boolean {
  return selectIsParent(state) ? !selectFeed(state) : selectIsFirstPullPending(state)
}

/**
 * The events that a meeting on `date` may link to: its own, and that day's events that have no
 * meeting. It returns a new array on each call, so use it with useShallowSelector.
 */
export function selectLinkableEvents(
  state: RootState,
  date: LocalDate,
  linkedEventId: string | null,
): CalendarEntry[] {
  const isAvailable = (entry: CalendarEntry): boolean =>
    isOnDate(entry, date) &&
    entry.type !== 'meeting' &&
    !entry.isCanceled &&
    selectRecordsBy(state, 'meeting', 'eventId', entry.id).length === 0
  return selectLeaderEntries(state).filter(
    (entry) => entry.id === linkedEventId || isAvailable(entry),
  )
}
