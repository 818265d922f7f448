import { undoExpired } from '../planning/planningSlice'
import type { AppThunk } from '../types'
import { syncPack } from './syncPack'

/** Pushes the pack's edits before `request`, which may refer to one or end the right to push. */
export function sendAfterSync(
  packId: string,
  request: AppThunk<Promise<void>>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(undoExpired())
    await dispatch(syncPack(packId))
    await dispatch(request)
  }
}
