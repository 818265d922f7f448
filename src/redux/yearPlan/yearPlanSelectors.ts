import { createSelector } from '@reduxjs/toolkit'

import { convertToLocalTimes } from '../../domain/calendar/eventTimes'
import { getProgramYear } from '../../domain/dens/programYear'
import type { LocalDate } from '../../domain/time/localTime'
import { listPlanMoves, type PlanMove } from '../../domain/yearPlan/planShift'
import { buildYearContext, listYearEntries } from '../../domain/yearPlan/yearContext'
import type { Event } from '../../generated/api'
import { selectCalendarEntries, selectNoMeetingDates } from '../calendar/calendarSelectors'
import { selectPackProfile } from '../packs/packSelectors'
import { selectTables } from '../planning/planningSelectors'
import { selectDenYear } from '../progress/progressSelectors'
import type { RootState } from '../types'

/** Takes `(state, denId, programYear)`. */
export const selectYearContext = createSelector(
  [selectDenYear, selectCalendarEntries, selectNoMeetingDates, selectTables, selectPackProfile],
  (denYear, sortedEntries, noMeetingDates, tables, { yearStartMonth }) =>
    denYear && buildYearContext({ noMeetingDates, sortedEntries, tables, yearStartMonth }, denYear),
)

/** It is not memoized, so call it from an event handler. */
export function selectPlanMoves(state: RootState, event: Event, today: LocalDate): PlanMove[] {
  const { id: packId, timeZone, yearStartMonth } = selectPackProfile(state)
  const year = getProgramYear(convertToLocalTimes(event, timeZone).startDate, yearStartMonth)
  const entries = listYearEntries(selectCalendarEntries(state), year, yearStartMonth)
  const noMeetingDates = selectNoMeetingDates(state)
  const tables = selectTables(state)
  return listPlanMoves({ entries, noMeetingDates, packId, tables, timeZone, today }, event)
}
