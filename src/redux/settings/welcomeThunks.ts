import { selectHasPackOrRecords } from '../planning/planningSelectors'
import type { AppThunk } from '../types'
import { welcomeReset } from './settingsSlice'

/** Returns to Welcome if the phone has no pack and no records. The result is true in that case. */
export function resetWelcomeIfEmpty(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isEmpty = !selectHasPackOrRecords(getState())
    if (isEmpty) {
      dispatch(welcomeReset())
    }
    return isEmpty
  }
}
