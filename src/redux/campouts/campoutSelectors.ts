import { createSelector } from '@reduxjs/toolkit'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { type GearProgress, getGearProgress, groupGearByAssignee } from '../../domain/campouts/gear'
import type { LocalDate } from '../../domain/time/localTime'
import type { GearItem } from '../../generated/api'
import { selectCalendarEntries } from '../calendar/calendarSelectors'
import { selectRecords, selectRecordsBy } from '../planning/planningSelectors'
import type { RootState } from '../types'

const selectCampoutIds = createSelector(
  [(state: RootState) => selectRecords(state, 'campout')],
  (campouts) => new Set(campouts.map(({ id }) => id)),
)

/** The events that have a campout, in order of their start. */
export const selectCampoutEntries = createSelector(
  [selectCalendarEntries, selectCampoutIds],
  (entries, campoutIds) => entries.filter(({ id }) => campoutIds.has(id)),
)

/** The events that a campout can be started for, in order of their start. */
export const selectCampoutCandidates = createSelector(
  [selectCalendarEntries, selectCampoutIds, (_state: RootState, today: LocalDate) => today],
  (entries, campoutIds, today) =>
    entries.filter(
      ({ id, isCanceled, lastDate, type }) =>
        lastDate >= today && type !== 'meeting' && !isCanceled && !campoutIds.has(id),
    ),
)

// The selectors below build a new array or object, so use useShallowSelector.

/** Returns the items in no particular order. */
export function selectGear(state: RootState, campoutId: string): GearItem[] {
  return selectRecordsBy(state, 'gearItem', 'campoutEventId', campoutId)
}

export function selectGearProgress(state: RootState, campoutId: string): GearProgress {
  return getGearProgress(selectGear(state, campoutId))
}

export function selectAssignees(state: RootState, campoutId: string): string[] {
  return groupGearByAssignee(selectGear(state, campoutId))
    .map(({ assignee }) => assignee)
    .filter(Boolean)
}

/** The other campouts that have gear to copy, the latest first. */
export function selectGearSources(state: RootState, campoutId: string): CalendarEntry[] {
  return selectCampoutEntries(state)
    .filter(({ id }) => id !== campoutId && selectGear(state, id).length > 0)
    .reverse()
}
