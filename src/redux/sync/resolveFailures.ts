import type { Failure } from '../../domain/sync/failures'
import {
  buildResolutions,
  findExceededTextLimit,
  type Resolution,
} from '../../domain/sync/resolution'
import { i18n } from '../../global/translations/i18n'
import { selectOwnerTimeZone } from '../packs/packSelectors'
import { selectEditableTables } from '../planning/planningSelectors'
import { undoableEditMade, undoExpired } from '../planning/planningSlice'
import { buildEdit } from '../planning/planningThunks'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk } from '../types'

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
