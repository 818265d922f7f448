import { createSelector } from '@reduxjs/toolkit'

import { getPlanningYear, getProgramYear } from '../../domain/dens/programYear'
import { hasLionDen, listDepartingHouseholds } from '../../domain/packYear/denTransitions'
import type { ProposalContext } from '../../domain/packYear/proposals'
import { hasCopiedEvents, proposeCopies } from '../../domain/packYear/yearCopy'
import { isPackEvent } from '../../domain/packYear/yearMonths'
import type { LocalDate } from '../../domain/time/localTime'
import type { Member } from '../../generated/api'
import { selectCalendarEntries } from '../calendar/calendarSelectors'
import { selectDenDirectory } from '../dens/denSelectors'
import { selectActivePackId, selectTimeZone } from '../packs/packSelectors'
import { selectTables } from '../planning/planningSelectors'
import { selectPackResponses } from '../responses/responseSelectors'
import type { RootState } from '../types'

/** Takes `(state, year, today)`. */
export const selectProposalContext = createSelector(
  [
    selectDenDirectory,
    selectCalendarEntries,
    selectTables,
    selectTimeZone,
    (_state: RootState, year: number) => year,
    (_state: RootState, _year: number, today: LocalDate) => today,
  ],
  (directory, entries, tables, timeZone, year, today): ProposalContext => ({
    directory,
    entries,
    tables,
    timeZone,
    today,
    year,
  }),
)

/** Takes `(state, year, today)`. */
export const selectCopyProposals = createSelector([selectProposalContext], proposeCopies)

/** Takes `(state, year, today)`. Empty until both the households and the members have loaded. */
export const selectDepartingHouseholds = createSelector(
  [
    selectPackResponses,
    selectLoadedMembers,
    selectDenDirectory,
    (_state: RootState, year: number) => year,
    (_state: RootState, _year: number, today: LocalDate) => today,
  ],
  (responses, members, directory, year, today) =>
    responses && members
      ? listDepartingHouseholds({ households: responses.households, members }, directory, {
          today,
          year,
        })
      : [],
)

/**
 * The next program year, during the current one's last two months and until it is set up. Once it
 * has begun, it is returned while it has no pack events and the year before has some.
 */
export function selectYearToStart(state: RootState, today: LocalDate): number | undefined {
  const directory = selectDenDirectory(state)
  const year = getPlanningYear(today, directory.yearStartMonth)
  if (year === getProgramYear(today, directory.yearStartMonth)) {
    return !selectHasPackEvents(state, year) && selectHasPackEvents(state, year - 1)
      ? year
      : undefined
  }
  const isStarted = hasLionDen(directory, year) || selectHasCopiedEvents(state, year)
  const hasContent = directory.dens.length > 0 || selectCopyProposals(state, year, today).length > 0
  return hasContent && !isStarted ? year : undefined
}

const selectHasPackEvents = createSelector(
  [selectDenDirectory, selectCalendarEntries, (_state: RootState, year: number) => year],
  ({ yearStartMonth }, entries, year) =>
    entries.some(
      (entry) => isPackEvent(entry) && getProgramYear(entry.startDate, yearStartMonth) === year,
    ),
)

const selectHasCopiedEvents = createSelector(
  [
    selectDenDirectory,
    selectCalendarEntries,
    (state: RootState) => selectTables(state).event,
    (_state: RootState, year: number) => year,
  ],
  (directory, entries, event, year) =>
    hasCopiedEvents({ directory, entries, tables: { event }, year }),
)

function selectLoadedMembers(state: RootState): Member[] | undefined {
  const packId = selectActivePackId(state)
  return packId === null ? undefined : state.members.listsByPackId[packId]
}
