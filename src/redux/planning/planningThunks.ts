import { rebaseOffsets } from '../../domain/calendar/offsetOrigins'
import { addPlanEffects } from '../../domain/calendar/planEffects'
import { buildDelete, type Change, isEmptyUpdate } from '../../domain/records/changes'
import { findOrphanReason } from '../../domain/records/orphans'
import type { RecordOf } from '../../domain/records/types'
import { buildFailedChange, type FailedChange } from '../../domain/sync/failedChange'
import { hasEnteredValue } from '../../domain/sync/failures'
import type { RecordType } from '../../generated/api'
import { selectOwnerTimeZone, selectPackProfile } from '../packs/packSelectors'
import type { AppThunk, RootState } from '../types'
import { selectEditableTables, selectTables } from './planningSelectors'
import { editFailed, editMade, undoableEditMade } from './planningSlice'
import type { Edit } from './planningState'

/**
 * Saves changes to the active pack or to this phone, in one storage transaction. Text for a record
 * that was deleted while its form was open moves to the failures.
 */
export function saveChanges(allChanges: readonly Change[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState()
    const tables = selectTables(state)
    const profileId = selectPackProfile(state).id
    // After a demotion no record is visible, and editMade lists the changes as `access_lost`.
    const hasAccess = selectEditableTables(state, profileId) !== null
    const createdIds = new Set(
      allChanges.filter(({ operation }) => operation === 'create').map(({ recordId }) => recordId),
    )
    const changes: Change[] = []
    const failedChanges: FailedChange[] = []
    for (const change of allChanges.filter((entry) => !isEmptyUpdate(entry))) {
      const reason = hasAccess ? findOrphanReason(tables, change, createdIds) : null
      if (reason === null) {
        changes.push(change)
      } else if (hasEnteredValue(change)) {
        failedChanges.push(buildFailedChange(tables, change, reason))
      }
    }
    if (changes.length > 0) {
      dispatch(editMade(buildEdit(state, profileId, changes)))
    }
    if (failedChanges.length > 0) {
      dispatch(editFailed({ packId: profileId, failedChanges }))
    }
  }
}

/** Shows `changes` at once, with `message` and an Undo button, and saves them when Undo expires. */
export function saveWithUndo(changes: readonly Change[], message: string): AppThunk {
  return (dispatch, getState) => {
    const edit = buildEdit(getState(), selectPackProfile(getState()).id, changes)
    dispatch(undoableEditMade({ ...edit, message }))
  }
}

/** Deletes the records and their descendants, and shows `message` with an Undo button. */
export function deleteWithUndo<Type extends RecordType>(
  recordType: Type,
  records: readonly RecordOf<Type>[],
  message: string,
): AppThunk {
  return saveWithUndo(
    records.map((record) => buildDelete(recordType, record)),
    message,
  )
}

/** `ownerId` is the id of a pack or of the local profile. */
export function buildEdit(state: RootState, ownerId: string, changes: readonly Change[]): Edit {
  const tables = selectEditableTables(state, ownerId) ?? {}
  const timeZone = selectOwnerTimeZone(state, ownerId)
  return {
    packId: ownerId === state.settings.localProfile.id ? null : ownerId,
    changes: rebaseOffsets(tables, changes, timeZone).map((change) =>
      addPlanEffects(tables, change, timeZone),
    ),
  }
}
