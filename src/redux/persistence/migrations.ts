import type { PersistedState } from 'redux-persist'

import { migrateStoredState } from '../../domain/migrations/migrateStoredState'
import type { StoredState } from '../../domain/migrations/StoredState'

export const STATE_FORMAT_VERSION = 2

export async function migrateState(
  state: PersistedState,
  version: number,
): Promise<PersistedState> {
  if (!state || state._persist.version === version) {
    return state
  }
  if (state._persist.version > version) {
    throw new Error(`Stored format version ${state._persist.version} is newer than ${version}.`)
  }
  return migrateStoredState(state as unknown as StoredState, Date.now()) as PersistedState
}
