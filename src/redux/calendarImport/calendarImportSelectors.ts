import type { CalendarSource } from '../../generated/api'
import { selectActivePackId } from '../packs/packSelectors'
import { selectIsFirstPullPending, selectRecords } from '../planning/planningSelectors'
import { selectIsOffline } from '../status/statusSlice'
import type { RootState } from '../types'

const NO_EVENT_IDS: ReadonlySet<string> = new Set()

/** Counts the changes that a check has found since the source was last imported. */
export function selectPendingChangeCount(state: RootState, source: CalendarSource): number {
  const check = state.calendarImport[source.id]
  return check?.lastImportedAt === source.lastImportedAt ? check.changeCount : 0
}

export function selectSourcesToReview(state: RootState): CalendarSource[] {
  return selectRecords(state, 'calendarSource').filter(
    (source) => selectPendingChangeCount(state, source) > 0,
  )
}

/** An import into a pack must start from the pack's current events. */
export function selectCanApplyImport(state: RootState): boolean {
  return (
    selectActivePackId(state) === null ||
    !(selectIsOffline(state) || selectIsFirstPullPending(state))
  )
}

/** The events that an import cancels instead of deleting. The state holds no RSVPs or claims. */
export function selectEventIdsWithResponses(_state: RootState): ReadonlySet<string> {
  return NO_EVENT_IDS
}
