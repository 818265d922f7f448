import { undoableEditMade, undoExpired } from '../planning/planningSlice'
import type { StartListening } from '../types'
import { toastDismissed, toastShown } from './toastSlice'

const TIMEOUTS = [
  { type: toastShown.type, timeoutMs: 4000, timeoutAction: toastDismissed() },
  { type: undoableEditMade.type, timeoutMs: 7000, timeoutAction: undoExpired() },
]

export function addToastListeners(startListening: StartListening): void {
  for (const { timeoutAction, timeoutMs, type } of TIMEOUTS) {
    startListening({
      type,
      effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
        cancelActiveListeners()
        await delay(timeoutMs)
        dispatch(timeoutAction)
      },
    })
  }
}
