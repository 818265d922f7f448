import { createSelector } from '@reduxjs/toolkit'

import { filterEntries, isUpcomingEvent } from '../../domain/calendar/calendarEntries'
import { findLowerBound } from '../../domain/collections'
import { buildChangeKey, findNoticeByKey } from '../../domain/notices/noticeIds'
import { getRecord, listDifferingRecords } from '../../domain/records/tables'
import { addDays, type LocalDateTime } from '../../domain/time/localTime'
import type { EventNotice, FamilyNotice, PackNotices } from '../../generated/api'
import {
  selectCalendarEntries,
  selectCalendarEvent,
  selectDefaultCalendarFilter,
} from '../calendar/calendarSelectors'
import { selectFeed, selectFeedEvent } from '../feeds/feedSelectors'
import { selectPackProfile } from '../packs/packSelectors'
import { selectRecord, selectTables } from '../planning/planningSelectors'
import type { RootState } from '../types'

const IMMINENT_DAY_COUNT = 2

const selectFamilyNoticesByEventId = createSelector(
  [selectFeed],
  (feed) => new Map(feed?.notices.map((notice) => [notice.eventId, notice])),
)

/** The change that this phone shows. Undefined while a leader's record and feed disagree. */
export function selectShownNotice(state: RootState, eventId: string): FamilyNotice | undefined {
  const notice = selectFamilyNoticesByEventId(state).get(eventId)
  const feedEvent = notice && selectFeedEvent(state, eventId)
  const event = feedEvent && selectCalendarEvent(state, eventId)
  return event && buildChangeKey(eventId, event) === buildChangeKey(eventId, feedEvent)
    ? notice
    : undefined
}

/** Undefined for a parent, without a pack, and before the first response. */
export function selectPackNotices(state: RootState): PackNotices | undefined {
  return state.notices.cachedByPackId[selectPackProfile(state).id]
}

/** Undefined if the event has no notice, or has changed on this phone since. */
export function selectStoredNotice(state: RootState, eventId: string): EventNotice | undefined {
  const event = selectRecord(state, 'event', eventId)
  const notices = selectPackNotices(state)?.eventNotices ?? []
  return event && findNoticeByKey(notices, buildChangeKey(eventId, event))
}

const selectUnsentChangeEventIds = createSelector(
  [
    (state: RootState) => state.planning.replicas[selectPackProfile(state).id]?.tables.event,
    (state: RootState) => selectTables(state).event,
  ],
  (storedTable, table) =>
    listDifferingRecords({ event: storedTable }, { event: table }, 'event')
      .filter((storedEvent) => {
        const event = getRecord({ event: table }, 'event', storedEvent.id)
        return event && buildChangeKey(event.id, event) !== buildChangeKey(event.id, storedEvent)
      })
      .map(({ id }) => id),
)

/** True while a cancellation or a move has not reached the server. */
export function selectIsChangeUnsent(state: RootState, eventId: string): boolean {
  return selectUnsentChangeEventIds(state).includes(eventId)
}

export function selectHasChange(state: RootState, eventId: string): boolean {
  return selectIsChangeUnsent(state, eventId) || selectStoredNotice(state, eventId) !== undefined
}

/** The changed events of the next days that concern this leader. Use it with useShallowSelector. */
export function selectImminentChangedEventIds(state: RootState, now: LocalDateTime): string[] {
  const notices = selectPackNotices(state)?.eventNotices ?? []
  if (notices.length === 0 && selectUnsentChangeEventIds(state).length === 0) {
    return []
  }
  return selectImminentEventIds(state, now.date, now.time).filter((id) =>
    selectHasChange(state, id),
  )
}

const selectImminentEventIds = createSelector(
  [
    selectCalendarEntries,
    selectDefaultCalendarFilter,
    (_state: RootState, date: string) => date,
    (_state: RootState, _date: string, time: string) => time,
  ],
  (entries, filter, date, time) => {
    const lastDate = addDays(date, IMMINENT_DAY_COUNT)
    const nearEntries = entries
      .slice(
        0,
        findLowerBound(entries, ({ startDate }) => startDate <= lastDate),
      )
      .filter((entry) => entry.lastDate >= date)
    return filterEntries(nearEntries, filter)
      .filter((entry) => isUpcomingEvent({ ...entry, isCanceled: false }, { date, time }))
      .map(({ id }) => id)
  },
)
