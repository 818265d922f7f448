import { selectActivePackId, selectMemberships } from '../packs/packSelectors'
import type { RootState } from '../types'
import { selectLocalRecordCount } from './planningSelectors'

/** Records that were never moved into a pack must stay reachable. */
export function selectOffersLocalRecords(state: RootState): boolean {
  return selectActivePackId(state) === null || selectLocalRecordCount(state) > 0
}

export function selectCanSwitchPack(state: RootState): boolean {
  const choiceCount = selectMemberships(state).length + (selectOffersLocalRecords(state) ? 1 : 0)
  return choiceCount > 1
}

/** The id of the active pack, if this phone's own records are moving into it. */
export function selectActiveMoveDestination(state: RootState): string | undefined {
  const packId = state.planning.pendingMove?.packId
  return packId === selectActivePackId(state) ? packId : undefined
}
