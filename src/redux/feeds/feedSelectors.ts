import type { Feed } from '../../generated/api'
import { selectActivePackId } from '../packs/packSelectors'
import type { RootState } from '../types'

/** The active pack's feed, or undefined without a pack or before the first response. */
export function selectFeed(state: RootState): Feed | undefined {
  const packId = selectActivePackId(state)
  return packId === null ? undefined : state.feeds[packId]?.feed
}
