import type { KeyValueStorage } from '../../src/global/services/Services'

/** Rejects every setMany and removeMany after the first `callCount`, as if the process had ended. */
export function interruptWrites(storage: KeyValueStorage, callCount: number): KeyValueStorage {
  let remainingCount = callCount

  function runWrite(write: () => Promise<void>) {
    remainingCount -= 1
    return remainingCount >= 0 ? write() : Promise.reject(new Error('The write was interrupted.'))
  }

  return {
    ...storage,
    setMany: (entries) => runWrite(() => storage.setMany(entries)),
    removeMany: (keys) => runWrite(() => storage.removeMany(keys)),
  }
}
