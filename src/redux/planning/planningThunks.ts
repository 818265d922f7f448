import { buildDelete, type Change, isEmptyUpdate } from '../../domain/records/changes'
import type { RecordOf } from '../../domain/records/types'
import { EMPTY_REPLICA, getVisibleTables } from '../../domain/sync/replica'
import { buildResolution, type Resolution } from '../../domain/sync/resolution'
import type { RecordType } from '../../generated/api'
import { selectActivePackId } from '../packs/packSelectors'
import type { AppThunk } from '../types'
import { selectTables } from './planningSelectors'
import { editMade, type Failure, failureResolved, undoableEditMade } from './planningSlice'

/** Saves changes to the active pack or to this phone, in one storage transaction. */
export function saveChanges(allChanges: readonly Change[]): AppThunk {
  return (dispatch, getState) => {
    const changes = allChanges.filter((change) => !isEmptyUpdate(change))
    if (changes.length > 0) {
      dispatch(editMade({ packId: selectActivePackId(getState()), changes }))
    }
  }
}

/** Deletes the records and their descendants, and shows `message` with an Undo button. */
export function deleteWithUndo<Type extends RecordType>(
  recordType: Type,
  records: readonly RecordOf<Type>[],
  message: string,
): AppThunk {
  return (dispatch, getState) => {
    const changes = records.map((record) =>
      buildDelete(selectTables(getState()), recordType, record),
    )
    dispatch(undoableEditMade({ packId: selectActivePackId(getState()), changes, message }))
  }
}

export function resolveFailure(failure: Failure, resolution: Resolution): AppThunk {
  return (dispatch, getState) => {
    const { id, packId } = failure
    const tables = getVisibleTables(getState().planning.replicas[packId] ?? EMPTY_REPLICA)
    const changes = buildResolution(tables, failure, resolution).filter(
      (change) => !isEmptyUpdate(change),
    )
    dispatch(failureResolved({ failureId: id, packId, changes }))
  }
}
