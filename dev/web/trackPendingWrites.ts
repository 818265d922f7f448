import type { KeyValueStorage } from '../../src/global/services/Services'

/** Publishes the number of unfinished writes on <body>, so that a browser test can wait for 0. */
export function trackPendingWrites(storage: KeyValueStorage): KeyValueStorage {
  let pendingWriteCount = 0

  function changeCount(difference: number): void {
    pendingWriteCount += difference
    document.body.dataset.pendingWriteCount = String(pendingWriteCount)
  }

  function trackWrite(write: Promise<void>): Promise<void> {
    changeCount(1)
    return write.finally(() => changeCount(-1))
  }

  changeCount(0)
  return {
    getAllKeys: () => storage.getAllKeys(),
    getMany: (keys) => storage.getMany(keys),
    setMany: (entries) => trackWrite(storage.setMany(entries)),
    removeMany: (keys) => trackWrite(storage.removeMany(keys)),
  }
}
