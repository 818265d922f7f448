import { createSelector } from '@reduxjs/toolkit'

import { sortBy } from '../../domain/collections'
import { listPresenters, sortBlocks } from '../../domain/meetings/blocks'
import { isUpcomingMeeting, sortMeetings } from '../../domain/meetings/meeting'
import type { LocalDate } from '../../domain/time/localTime'
import type { Block, Meeting } from '../../generated/api'
import { selectRecords, selectRecordsBy } from '../planning/planningSelectors'
import type { RootState } from '../types'

export const selectMeetings = createSelector(
  [(state: RootState) => selectRecords(state, 'meeting')],
  sortMeetings,
)

export const selectNextMeeting = createSelector(
  [(state: RootState) => selectRecords(state, 'meeting'), (_state, today: LocalDate) => today],
  (meetings, today): Meeting | undefined =>
    sortMeetings(meetings.filter((meeting) => isUpcomingMeeting(meeting, today)))[0],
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
