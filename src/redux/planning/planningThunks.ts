import { rebaseOffsets } from '../../domain/calendar/offsetOrigins'
import { addPlanEffects } from '../../domain/calendar/planEffects'
import { buildDelete, type Change, isEmptyUpdate } from '../../domain/records/changes'
import { findOrphanReason } from '../../domain/records/orphans'
import type { RecordOf } from '../../domain/records/types'
import { buildFailedChange, type FailedChange } from '../../domain/sync/failedChange'
import { type Failure, hasEnteredValue } from '../../domain/sync/failures'
import {
  buildResolutions,
  findExceededTextLimit,
  type Resolution,
} from '../../domain/sync/resolution'
import type { RecordType } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { selectOwnerTimeZone, selectPackProfile } from '../packs/packSelectors'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk, RootState } from '../types'
import { selectEditableTables, selectTables } from './planningSelectors'
import { editFailed, editMade, undoableEditMade, undoExpired } from './planningSlice'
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
    // After a demotion no record is visible, and editMade keeps the text as `access_lost`.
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

/** Applies one choice, with Undo, to those of one pack's `failures` that offer it. */
export function resolveFailures(failures: readonly Failure[], resolution: Resolution): AppThunk {
  return (dispatch, getState) => {
    // A second tap can arrive before the card unmounts.
    const listedFailures = new Set(getState().planning.failures)
    const openFailures = failures.filter((failure) => listedFailures.has(failure))
    const ownerId = openFailures[0]?.packId
    if (ownerId === undefined) {
      return
    }
    dispatch(undoExpired())
    const state = getState()
    const tables = selectEditableTables(state, ownerId)
    if (tables === null && resolution !== 'current') {
      return
    }
    const timeZone = selectOwnerTimeZone(state, ownerId)
    const { changes, resolvedFailures } = buildResolutions(
      tables ?? {},
      openFailures,
      resolution,
      timeZone,
    )
    const limit = changes.map(findExceededTextLimit).find(Boolean)
    if (resolution === 'both' && limit !== undefined) {
      dispatch(toastShown(i18n.t('sync.tooLongToKeepBoth', { limit })))
    } else if (resolvedFailures.length > 0) {
      const message = i18n.t(`sync.resolutions.${resolution}`, { count: resolvedFailures.length })
      dispatch(
        undoableEditMade({ ...buildEdit(state, ownerId, changes), message, resolvedFailures }),
      )
    }
  }
}

/** `ownerId` is the id of a pack or of the local profile. */
function buildEdit(state: RootState, ownerId: string, changes: readonly Change[]): Edit {
  const tables = selectEditableTables(state, ownerId) ?? {}
  const timeZone = selectOwnerTimeZone(state, ownerId)
  return {
    packId: ownerId === state.settings.localProfile.id ? null : ownerId,
    changes: rebaseOffsets(tables, changes, timeZone).map((change) =>
      addPlanEffects(tables, change, timeZone),
    ),
  }
}
