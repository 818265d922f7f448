import { shallowEqual } from 'react-redux'

import type { Tables } from '../../domain/records/tables'
import { buildMove } from '../../domain/sync/move'
import { createCheckpoint } from '../createCheckpoint'
import { selectMembership } from '../packs/packSelectors'
import { selectHasPulled, selectPackTables } from '../planning/planningSelectors'
import { moveStarted, undoExpired } from '../planning/planningSlice'
import type { AppThunk, RootState } from '../types'
import { yieldToUi } from '../yieldToUi'
import { syncPack } from './syncPack'

type MoveSource = { localTables: Tables; packTables: Tables; timeZone: string }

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
    const source = selectMoveSource(getState(), packId)
    if (!source) {
      return
    }
    const { localTables, packTables, timeZone } = source
    const pack = { id: packId, timeZone }
    const move = await buildMove(
      localTables,
      packTables,
      pack,
      withheldEventIds,
      createCheckpoint(),
    )
    await yieldToUi()
    // An edit, a pull or a demotion may have made `move` stale meanwhile.
    dispatch(undoExpired())
    if (!shallowEqual(selectMoveSource(getState(), packId), source)) {
      await dispatch(moveLocalRecords(packId, withheldEventIds))
    } else if (move.packChanges.length > 0) {
      dispatch(moveStarted(move))
    }
  }
}

/** Undefined if the user no longer leads the pack, or if a move into it is already queued. */
function selectMoveSource(state: RootState, packId: string): MoveSource | undefined {
  const pack = selectMembership(state, packId)?.pack
  const { pendingMove, replicas } = state.planning
  if (!pack || !replicas[packId] || pendingMove?.packId === packId) {
    return undefined
  }
  return {
    localTables: selectPackTables(state, null),
    packTables: selectPackTables(state, packId),
    timeZone: pack.timeZone,
  }
}
