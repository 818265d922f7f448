import { createMigrate, type MigrationManifest, type PersistedState } from 'redux-persist'

export const STATE_FORMAT_VERSION = 1

/** Maps each format version to the function that upgrades the previous version's state. */
const MIGRATIONS: MigrationManifest = {}

export async function migrateState(
  state: PersistedState,
  version: number,
): Promise<PersistedState> {
  if (state && state._persist.version > version) {
    throw new Error(`Stored format version ${state._persist.version} is newer than ${version}.`)
  }
  return createMigrate(MIGRATIONS)(state, version)
}
