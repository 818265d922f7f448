import type { Store } from '@reduxjs/toolkit'
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux'

import type { AppDispatch, RootState } from './types'

export const useAppDispatch = useDispatch.withTypes<AppDispatch>()
export const useAppSelector = useSelector.withTypes<RootState>()
export const useAppStore = useStore.withTypes<Store<RootState>>()

/** For selectors that build a new array or object: renders only when its members change. */
export function useShallowSelector<Value>(selector: (state: RootState) => Value): Value {
  return useAppSelector(selector, shallowEqual)
}
