import type { PersistState } from 'redux-persist'

import { EMPTY_STORED_STATE } from '../../domain/migrations/emptyStoredState'
import { migrateStoredState } from '../../domain/migrations/migrateStoredState'
import type { StateNode } from './assembleState'
import { reconcileState } from './reconcileState'

export const STATE_FORMAT_VERSION = 2

/** Returns `state` itself if it has the current format. */
export function migrateState(state: StateNode | undefined): StateNode | undefined {
  const version = (state?._persist as PersistState | undefined)?.version ?? STATE_FORMAT_VERSION
  if (version > STATE_FORMAT_VERSION) {
    throw new RangeError(`Stored format version ${version} exceeds ${STATE_FORMAT_VERSION}.`)
  }
  return state && version === 1
    ? migrateStoredState(reconcileState(state, EMPTY_STORED_STATE), Date.now())
    : state
}
