import { isAnyOf } from '@reduxjs/toolkit'

import { refreshRequested } from '../appActions'
import { membershipsReceived } from '../packs/packsSlice'
import { pullCompleted } from '../planning/planningSlice'
import type { StartListening } from '../types'
import { responsesResource, rsvpQueued } from './responsesSlice'
import { sendQueuedRsvps } from './rsvpThunks'

export function addResponseListeners(startListening: StartListening): void {
  responsesResource.addListeners(startListening)

  startListening({
    matcher: isAnyOf(membershipsReceived, pullCompleted, refreshRequested, rsvpQueued),
    effect: (_action, { dispatch }) => dispatch(sendQueuedRsvps()),
  })
}
