import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit'

import { findLowerBound, sortBy } from '../../domain/collections'
import { listPresenters, sortBlocks } from '../../domain/meetings/blocks'
import {
  compareMeetings,
  isPendingMeeting,
  type ResolvedMeeting,
  resolveMeeting,
  resolveMeetings,
  sortMeetings,
} from '../../domain/meetings/meeting'
import { isSingleMeetingEvent } from '../../domain/meetings/meetingDetails'
import { createSortedView } from '../../domain/records/createSortedView'
import { findRecords, type Table } from '../../domain/records/tables'
import { deriveMovedId } from '../../domain/sync/moveIds'
import { normalizeText } from '../../domain/text'
import type { LocalDate } from '../../domain/time/localTime'
import type { Block, Event } from '../../generated/api'
import { selectActivePackId, selectTimeZone } from '../packs/packSelectors'
import {
  selectRecord,
  selectRecords,
  selectRecordsBy,
  selectTables,
} from '../planning/planningSelectors'
import type { RootState } from '../types'

const getMeetingView = lruMemoize((timeZone: string) =>
  createSortedView(
    (readRecords, tables) => resolveMeetings(tables, readRecords('meeting'), timeZone),
    compareMeetings,
    (readRecords, tables) =>
      readRecords('event')
        .flatMap(({ id }) => findRecords(tables, 'meeting', 'eventId', id))
        .map(({ id }) => id),
  ),
)

/** Screens read a meeting through this, because its record may hold no title, date or time. */
export function selectMeeting(
  state: RootState,
  meetingId: string | null | undefined,
): ResolvedMeeting | undefined {
  const record = selectRecord(state, 'meeting', meetingId)
  return record && resolveMeeting(selectTables(state), record, selectTimeZone(state))
}

/** Returns a new array on each call, so use it with useShallowSelector. */
export function selectEventMeetings(state: RootState, eventId: string): ResolvedMeeting[] {
  const records = selectRecordsBy(state, 'meeting', 'eventId', eventId)
  return sortMeetings(resolveMeetings(selectTables(state), records, selectTimeZone(state)))
}

/** True if the meeting has an event and is all of it, so that the editor's header edits the event. */
export function selectIsWholeEvent(state: RootState, { event }: ResolvedMeeting): boolean {
  return (
    event !== undefined && isWholeEvent(selectTables(state).meeting, event, selectTimeZone(state))
  )
}

const isWholeEvent = lruMemoize((meetingTable: Table | undefined, event: Event, timeZone: string) =>
  isSingleMeetingEvent({ meeting: meetingTable }, event, timeZone),
)

/** Returns the event's meeting if it is all of the event and has no blocks. */
export function selectEmptyMeeting(state: RootState, eventId: string): ResolvedMeeting | undefined {
  return selectEventMeetings(state, eventId).find(
    (meeting) =>
      selectIsWholeEvent(state, meeting) && selectMeetingBlocks(state, meeting.id).length === 0,
  )
}

/** Follows one of this phone's own meetings into the active pack, where it has another id. */
export function selectCurrentMeetingId(state: RootState, meetingId: string): string {
  const packId = selectActivePackId(state)
  return packId === null || selectRecord(state, 'meeting', meetingId)
    ? meetingId
    : deriveMovedId(packId, meetingId)
}

/** Returns the meetings in order of their start, as the same array until one changes. */
export function selectMeetings(state: RootState): ResolvedMeeting[] {
  const listMeetings = getMeetingView(selectTimeZone(state))
  return listMeetings(selectTables(state))
}

/** Takes `(state, today)`. Omits meetings whose event is canceled. */
export const selectUpcomingMeetings = createSelector(
  [selectMeetings, (_state: RootState, today: LocalDate) => today],
  (meetings, today) =>
    meetings.slice(findLowerBound(meetings, ({ date }) => date < today)).filter(isPendingMeeting),
)

/** True if the den had a meeting on or after `firstDate`, and before `endDate`. */
export function selectHasDenMet(
  state: RootState,
  denId: string,
  firstDate: LocalDate,
  endDate: LocalDate,
): boolean {
  const meetings = selectMeetings(state)
  return meetings
    .slice(
      findLowerBound(meetings, ({ date }) => date < firstDate),
      findLowerBound(meetings, ({ date }) => date < endDate),
    )
    .some(({ event }) => event?.denIds.includes(denId) && !event.canceledAt)
}

export const selectTemplates = createSelector(
  [(state: RootState) => selectRecords(state, 'template')],
  (templates) => sortBy(templates, ({ title }) => normalizeText(title)),
)

export const selectKnownPresenters = createSelector(
  [(state: RootState) => selectRecords(state, 'block')],
  listPresenters,
)

/** Returns a new array on each call, so use it with useShallowSelector. */
export function selectMeetingBlocks(state: RootState, meetingId: string): Block[] {
  return listMeetingBlocks(selectTables(state).block, meetingId).slice()
}

const listMeetingBlocks = weakMapMemoize((blockTable: Table | undefined, meetingId: string) =>
  sortBlocks(findRecords({ block: blockTable }, 'block', 'meetingId', meetingId)),
)
