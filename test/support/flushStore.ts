import type { AppStore } from '../../src/redux/store'

export function flushStore(store: AppStore) {
  return store.dispatch((_dispatch, _getState, { flushState }) => flushState())
}
