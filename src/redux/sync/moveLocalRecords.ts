import { buildMove } from '../../domain/sync/move'
import { selectMembership } from '../packs/packSelectors'
import { selectHasPulled, selectPackTables } from '../planning/planningSelectors'
import { moveStarted, undoExpired } from '../planning/planningSlice'
import type { AppThunk } from '../types'
import { syncPack } from './syncPack'

/** Queues this phone's own records, except the withheld events, for a pack that the user leads. */
export function moveLocalRecords(
  packId: string,
  withheldEventIds: ReadonlySet<string> = new Set(),
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A record that the pack already has must be merged with it, not duplicated.
    if (!selectHasPulled(getState(), packId)) {
      await dispatch(syncPack(packId))
    }
    dispatch(undoExpired())
    const pack = selectMembership(getState(), packId)?.pack
    if (!pack || !getState().planning.replicas[packId]) {
      return
    }
    const localTables = selectPackTables(getState(), null)
    const move = buildMove(
      localTables,
      selectPackTables(getState(), packId),
      pack,
      withheldEventIds,
    )
    if (move.packChanges.length > 0) {
      dispatch(moveStarted(move))
    }
  }
}
