import { createSelector } from '@reduxjs/toolkit'

import { sortBy } from '../../domain/collections'
import { listPresenters, sortBlocks } from '../../domain/meetings/blocks'
import { isUpcomingMeeting, sortMeetings } from '../../domain/meetings/meeting'
import type { LocalDate } from '../../domain/time/localTime'
import type { Block, Meeting } from '../../generated/api'
import { selectRecord, selectRecords, selectRecordsBy } from '../planning/planningSelectors'
import type { RootState } from '../types'

export const selectMeetings = createSelector(
  [(state: RootState) => selectRecords(state, 'meeting')],
  sortMeetings,
)

const selectUpcomingMeetings = createSelector(
  [(state: RootState) => selectRecords(state, 'meeting'), (_state, today: LocalDate) => today],
  (meetings, today) =>
    sortMeetings(meetings.filter((meeting) => isUpcomingMeeting(meeting, today))),
)

/** Skips meetings whose event is canceled. */
export function selectNextMeeting(state: RootState, today: LocalDate): Meeting | undefined {
  return selectUpcomingMeetings(state, today).find(
    ({ eventId }) => !selectRecord(state, 'event', eventId)?.canceledAt,
  )
}

export const selectDensByEventId = createSelector(
  [(state: RootState) => selectRecords(state, 'event')],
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
