import type { KeyValueStorage } from '../../src/global/services/Services'

// SQLite's variable limit on Android 7 to 11.
const MAX_KEY_COUNT = 999
// The size of Android's CursorWindow.
const MAX_VALUE_BYTES = 2 * 1024 * 1024
const MAX_BYTES_PER_CODE_UNIT = 3

/** Rejects the calls that AsyncStorage rejects on Android. */
export function enforceStorageLimits(storage: KeyValueStorage): KeyValueStorage {
  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      checkKeyCount(keys)
      return storage.getMany(keys)
    },
    async setMany(entries) {
      checkKeyCount(Object.keys(entries))
      Object.values(entries).forEach(checkValueSize)
      return storage.setMany(entries)
    },
    async removeMany(keys) {
      checkKeyCount(keys)
      return storage.removeMany(keys)
    },
  }
}

function checkKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEY_COUNT) {
    throw new RangeError(`${keys.length} keys exceed the limit of ${MAX_KEY_COUNT} in one call.`)
  }
}

function checkValueSize(value: string): void {
  const canExceedLimit = value.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES
  if (canExceedLimit && new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
    throw new RangeError(`A value exceeds the limit of ${MAX_VALUE_BYTES} bytes.`)
  }
}
