import { isAnyOf } from '@reduxjs/toolkit'

import { refreshRequested } from '../appActions'
import { listenToPackTopic } from '../packs/packListeners'
import { selectMemberships } from '../packs/packSelectors'
import { membershipsReceived } from '../packs/packsSlice'
import { pullCompleted } from '../planning/planningSlice'
import type { StartListening } from '../types'
import { refreshResponses } from './refreshResponses'
import { rsvpQueued } from './responsesSlice'
import { sendQueuedRsvps } from './rsvpThunks'

export function addResponseListeners(startListening: StartListening): void {
  listenToPackTopic(startListening, 'feed', refreshResponses)
  listenToPackTopic(startListening, 'members', refreshResponses)

  startListening({
    matcher: isAnyOf(refreshRequested, membershipsReceived),
    effect: (_action, { dispatch, getState }) => {
      selectMemberships(getState()).forEach(({ pack }) => dispatch(refreshResponses(pack.id)))
    },
  })

  startListening({
    matcher: isAnyOf(pullCompleted, refreshRequested, rsvpQueued),
    effect: (_action, { dispatch }) => dispatch(sendQueuedRsvps()),
  })
}
