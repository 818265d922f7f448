import { selectUser } from './session/sessionSlice'
import type { AppThunk, RootState } from './types'

type Options<Value> = {
  canRead: (state: RootState) => boolean
  /** Selects the state that `storeValue` replaces. */
  selectCached: (state: RootState) => unknown
  fetchValue: () => Promise<Value>
  storeValue: (value: Value) => void
}

/**
 * Fetches and stores a value, guarding against a stale response. If the user or the cached state
 * changes during the request, it is repeated. If access ends, the response is discarded.
 */
export function fetchLatest<Value>(options: Options<Value>): AppThunk<Promise<void>> {
  const { canRead, fetchValue, selectCached, storeValue } = options
  return async (_dispatch, getState) => {
    while (canRead(getState())) {
      const previousState = getState()
      const value = await fetchValue()
      const state = getState()
      if (
        canRead(state) &&
        selectCached(state) === selectCached(previousState) &&
        selectUser(state)?.id === selectUser(previousState)?.id
      ) {
        storeValue(value)
        return
      }
    }
  }
}
