import { addPlanEffects } from '../../domain/calendar/planEffects'
import { MAX_NOTES_LENGTH } from '../../domain/limits'
import {
  buildDelete,
  type Change,
  isEmptyUpdate,
  partitionChanges,
} from '../../domain/records/changes'
import type { RecordOf } from '../../domain/records/types'
import { buildResolution, measureJoinedText, type Resolution } from '../../domain/sync/resolution'
import type { RecordType } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { selectActivePackId, selectPackProfile, selectTimeZone } from '../packs/packSelectors'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk, RootState } from '../types'
import { selectPackTables, selectTables } from './planningSelectors'
import {
  editMade,
  type Failure,
  failureResolved,
  missingRecordsEdited,
  undoableEditMade,
} from './planningSlice'

/**
 * Saves changes to the active pack or to this phone, in one storage transaction. Text for a record
 * that was deleted while its form was open moves to the failures.
 */
export function saveChanges(allChanges: readonly Change[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState()
    const { applicableChanges, orphanedChanges } = partitionChanges(
      selectTables(state),
      allChanges.filter((change) => !isEmptyUpdate(change)),
    )
    if (applicableChanges.length > 0) {
      dispatch(
        editMade({
          packId: selectActivePackId(state),
          changes: addEffects(state, applicableChanges),
        }),
      )
    }
    if (orphanedChanges.length > 0) {
      dispatch(
        missingRecordsEdited({ packId: selectPackProfile(state).id, changes: orphanedChanges }),
      )
    }
  }
}

/** Shows `changes` at once, with `message` and an Undo button, and saves them when Undo expires. */
export function saveWithUndo(changes: readonly Change[], message: string): AppThunk {
  return (dispatch, getState) => {
    const packId = selectActivePackId(getState())
    dispatch(undoableEditMade({ packId, changes: addEffects(getState(), changes), message }))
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
    dispatch(saveWithUndo(changes, message))
  }
}

export function resolveFailure(failure: Failure, resolution: Resolution): AppThunk {
  return (dispatch, getState) => {
    const { id, packId } = failure
    // A second tap can arrive before the card unmounts.
    if (!getState().planning.failures.includes(failure)) {
      return
    }
    const tables = selectPackTables(getState(), packId)
    const length = measureJoinedText(tables, failure.change)
    if (resolution === 'both' && length > MAX_NOTES_LENGTH) {
      dispatch(toastShown(i18n.t('sync.tooLongToKeepBoth', { limit: MAX_NOTES_LENGTH })))
      return
    }
    const changes = buildResolution(tables, failure, resolution).filter(
      (change) => !isEmptyUpdate(change),
    )
    dispatch(failureResolved({ failureId: id, packId, changes }))
  }
}

function addEffects(state: RootState, changes: readonly Change[]): Change[] {
  return changes.map((change) => addPlanEffects(selectTables(state), change, selectTimeZone(state)))
}
