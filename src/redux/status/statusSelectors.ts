import { selectFeed } from '../feeds/feedSelectors'
import { selectActivePackId } from '../packs/packSelectors'
import { selectHasPulled, selectUnsentCount } from '../planning/planningSelectors'
import type { RootState } from '../types'
import { selectIsOffline } from './statusSlice'

type DownloadStatus = 'failed' | 'loading' | 'offline' | 'outdated' | 'signedOut'
type OfflineStatus = 'notDownloaded' | 'saved' | 'unsent'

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

/** Describes the data on an offline phone. Returns null while it is online. */
export function selectOfflineStatus(state: RootState): OfflineStatus | null {
  if (!selectIsOffline(state)) {
    return null
  }
  if (selectUnsentCount(state) > 0) {
    return 'unsent'
  }
  const packId = selectActivePackId(state)
  const isPackMissing = packId !== null && !selectFeed(state) && !selectHasPulled(state, packId)
  return isPackMissing ? 'notDownloaded' : 'saved'
}
