import type { CalendarSource } from '../../generated/api'
import { selectActivePackId } from '../packs/packSelectors'
import { selectIsFirstPullPending, selectRecords } from '../planning/planningSelectors'
import { selectPackResponses } from '../responses/responseSelectors'
import { selectIsOffline } from '../status/statusSlice'
import type { RootState } from '../types'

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

/** An import into a pack must start from the pack's current events, RSVPs and claims. */
export function selectCanApplyImport(state: RootState): boolean {
  return (
    selectActivePackId(state) === null ||
    !(selectIsOffline(state) || selectIsFirstPullPending(state) || !selectPackResponses(state))
  )
}
