import { isAnyOf } from '@reduxjs/toolkit'

import { getFeed } from '../../api/feed'
import { refreshRequested } from '../appActions'
import { listenToPackTopic } from '../packs/packListeners'
import { selectMembership, selectMemberships } from '../packs/packSelectors'
import { membershipsReceived } from '../packs/packsSlice'
import type { AppThunk, StartListening } from '../types'
import { feedReceived } from './feedsSlice'

export function refreshFeed(packId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { http, tasks }) =>
    tasks.runTask(`feed/${packId}`, async () => {
      const memberId = selectMembership(getState(), packId)?.id
      if (!memberId) {
        return
      }
      const previous = getState().feeds[packId]
      const cachedFeed = await getFeed(http, packId, previous?.etag)
      // A write that was acknowledged during the request may be newer, and refreshes again itself.
      const isStale = getState().feeds[packId] !== previous
      if (cachedFeed && !isStale && selectMembership(getState(), packId)?.id === memberId) {
        dispatch(feedReceived({ packId, cachedFeed }))
      }
    })
}

export function addFeedListeners(startListening: StartListening): void {
  listenToPackTopic(startListening, 'feed', refreshFeed)
  // Linking or unlinking households changes whose RSVPs the feed holds.
  listenToPackTopic(startListening, 'members', refreshFeed)

  startListening({
    matcher: isAnyOf(refreshRequested, membershipsReceived),
    effect: (_action, { dispatch, getState }) => {
      selectMemberships(getState()).forEach(({ pack }) => dispatch(refreshFeed(pack.id)))
    },
  })
}
