import { selectActivePackId } from '../packs/packSelectors'
import type { RootState } from '../types'
import { selectIsOffline } from './statusSlice'

type DownloadStatus = 'failed' | 'loading' | 'offline' | 'outdated' | 'signedOut'

/** Says why the active pack's data, or the account's, is not on the phone yet. */
export function selectDownloadStatus(state: RootState): DownloadStatus {
  if (state.session.isExpired) {
    return 'signedOut'
  }
  if (state.status.isUpdateRequired) {
    return 'outdated'
  }
  if (selectIsOffline(state)) {
    return 'offline'
  }
  const hasFailed = state.status.failedTaskKeys.some(
    (key) =>
      ['account', 'notifications'].includes(key) || key.endsWith(`/${selectActivePackId(state)}`),
  )
  return hasFailed ? 'failed' : 'loading'
}
