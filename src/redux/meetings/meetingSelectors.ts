import { createSelector } from '@reduxjs/toolkit'

import { createComparator, findLowerBound, sortBy } from '../../domain/collections'
import { listPresenters, sortBlocks } from '../../domain/meetings/blocks'
import { compareMeetings, isUpcomingMeeting } from '../../domain/meetings/meeting'
import { createSortedView } from '../../domain/records/createSortedView'
import type { LocalDate } from '../../domain/time/localTime'
import type { Block, Event, Meeting } from '../../generated/api'
import {
  selectRecord,
  selectRecords,
  selectRecordsBy,
  selectTables,
} from '../planning/planningSelectors'
import type { RootState } from '../types'

const listSortedMeetings = createSortedView(
  (readRecords) => readRecords('meeting'),
  compareMeetings,
)

/** Returns the meetings in order of their start, as the same array until one changes. */
export function selectMeetings(state: RootState): Meeting[] {
  return listSortedMeetings(selectTables(state))
}

/** Skips meetings whose event is canceled. */
export function selectNextMeeting(state: RootState, today: LocalDate): Meeting | undefined {
  const meetings = selectMeetings(state)
  return meetings
    .slice(findLowerBound(meetings, ({ date }) => date < today))
    .find(
      (meeting) =>
        isUpcomingMeeting(meeting, today) &&
        !selectRecord(state, 'event', meeting.eventId)?.canceledAt,
    )
}

const listEventDens = createSortedView<Pick<Event, 'dens' | 'id'>>(
  (readRecords) => readRecords('event').map(({ dens, id }) => ({ dens, id })),
  createComparator(({ id }) => id),
)

/** Returns the same map until an event is added or deleted, or its dens change. */
export const selectDensByEventId = createSelector(
  [(state: RootState) => listEventDens(selectTables(state))],
  (events) => new Map<Meeting['eventId'], string[]>(events.map(({ dens, id }) => [id, dens])),
)

export const selectTemplates = createSelector(
  [(state: RootState) => selectRecords(state, 'template')],
  (templates) => sortBy(templates, ({ title }) => title.toLowerCase()),
)

export const selectKnownPresenters = createSelector(
  [(state: RootState) => selectRecords(state, 'block')],
  listPresenters,
)

/** Returns a new array on each call, so use it with useShallowSelector. */
export function selectMeetingBlocks(state: RootState, meetingId: string): Block[] {
  return sortBlocks(selectRecordsBy(state, 'block', 'meetingId', meetingId))
}
