import { isAnyOf } from '@reduxjs/toolkit'

import { i18n } from '../../global/translations/i18n'
import { refreshRequested } from '../appActions'
import { listenToPackTopic } from '../memberships/packListeners'
import { selectMembership } from '../packs/packSelectors'
import { membershipsReceived } from '../packs/packsSlice'
import {
  editMade,
  moveStarted,
  pullCompleted,
  undoableEditMade,
  undoExpired,
} from '../planning/planningSlice'
import { toastShown } from '../toast/toastSlice'
import type { StartListening } from '../types'
import { syncPack } from './syncPack'

const EDIT_DEBOUNCE_MS = 400

export function addSyncListeners(startListening: StartListening): void {
  listenToPackTopic(startListening, 'records', syncPack)

  startListening({
    predicate: (action, { status }, { status: previousStatus }) =>
      isAnyOf(refreshRequested, membershipsReceived)(action) ||
      (previousStatus.hasStorageWriteFailed && !status.hasStorageWriteFailed),
    effect: (_action, { dispatch, getState }) => {
      Object.keys(getState().planning.replicas).forEach((packId) => dispatch(syncPack(packId)))
    },
  })

  startListening({
    matcher: isAnyOf(editMade, moveStarted, undoableEditMade, undoExpired),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners()
      // Timers do not run in the background.
      if (getState().status.isForeground) {
        await delay(EDIT_DEBOUNCE_MS)
      }
      for (const [packId, { outbox }] of Object.entries(getState().planning.replicas)) {
        if (outbox.length > 0) {
          dispatch(syncPack(packId))
        }
      }
    },
  })

  startListening({
    actionCreator: pullCompleted,
    effect: ({ payload: { packId } }, { dispatch, getOriginalState, getState }) => {
      const { failures, pendingMove } = getState().planning
      if (getOriginalState().planning.pendingMove && !pendingMove) {
        const number = selectMembership(getState(), packId)?.pack.number ?? ''
        const hasFailures = failures.some(
          (failure) => failure.packId === packId && failure.change.localId,
        )
        dispatch(
          toastShown(i18n.t(`packs.move.${hasFailures ? 'partlyMoved' : 'moved'}`, { number })),
        )
      }
    },
  })
}
