import type { Store } from '@reduxjs/toolkit'
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux'

import type { PausableStore } from './createPausableStore'
import type { AppDispatch, RootState } from './types'

export const useAppDispatch = useDispatch.withTypes<AppDispatch>()
export const useAppSelector = useSelector.withTypes<RootState>()

/** Never returns a tab's pausable store, because a handler can continue after the tab is hidden. */
export function useAppStore(): Store<RootState> {
  const store = useStore<RootState>() as PausableStore<RootState> | Store<RootState>
  return 'sourceStore' in store ? store.sourceStore : store
}

/** For selectors that build a new array or object: renders only when its members change. */
export function useShallowSelector<Value>(selector: (state: RootState) => Value): Value {
  return useAppSelector(selector, shallowEqual)
}
