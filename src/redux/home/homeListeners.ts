import { setInitialLedDens } from '../members/memberThunks'
import { pullCompleted } from '../planning/planningSlice'
import type { StartListening } from '../types'
import { selectPlannedDenIds } from './homeSelectors'

export function addHomeListeners(startListening: StartListening): void {
  // Keeps a moved den on Home. It waits for the end of the move, which can follow a restart.
  startListening({
    actionCreator: pullCompleted,
    effect: async ({ payload: { packId } }, { dispatch, getOriginalState, getState }) => {
      const previousState = getOriginalState()
      if (previousState.planning.pendingMove && !getState().planning.pendingMove) {
        await dispatch(setInitialLedDens(packId, selectPlannedDenIds(previousState, packId)))
      }
    },
  })
}
