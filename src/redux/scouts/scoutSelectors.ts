import { createSelector } from '@reduxjs/toolkit'

import { buildRoster, type RosterScout } from '../../domain/scouts/roster'
import type { LocalDate } from '../../domain/time/localTime'
import type { Scout } from '../../generated/api'
import { selectDenDirectory } from '../dens/denSelectors'
import { selectMeeting } from '../meetings/meetingSelectors'
import { selectRecords } from '../planning/planningSelectors'
import type { RootState } from '../types'

const NO_SCOUTS: readonly RosterScout[] = []

export function selectScouts(state: RootState): readonly Scout[] {
  return selectRecords(state, 'scout')
}

/** Returns the scouts who are not archived. */
export const selectCurrentScouts = createSelector([selectScouts], (scouts) =>
  scouts.filter(({ archivedOn }) => archivedOn === null),
)

/** Takes `(state, date)`. Returns the scouts, archived ones too, each with its den on that date. */
export const selectRoster = createSelector(
  [selectScouts, selectDenDirectory, (_state: RootState, date: LocalDate) => date],
  buildRoster,
)

/** Returns the scouts, each with its den on the date of the meeting. */
export function selectMeetingRoster(state: RootState, meetingId: string): readonly RosterScout[] {
  const meeting = selectMeeting(state, meetingId)
  return meeting ? selectRoster(state, meeting.date) : NO_SCOUTS
}

/** Counts the dens that have a current scout. */
export const selectRosterDenCount = createSelector(
  [selectCurrentScouts],
  (scouts) => new Set(scouts.flatMap(({ denId }) => denId ?? [])).size,
)
