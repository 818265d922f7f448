import { createMemoryStorage } from '../../../../dev/standIns/memoryStorage'
import type { NativeModule } from '../NativeModules'

type Database = ReturnType<typeof createMemoryStorage>
type KeychainOptions = { service: string }
type Entry = { key: string; value: string }

/** What persists between launches of the app. */
export class DeviceStorage {
  readonly keychainPasswords = new Map<string, string>()
  /** While it is set, reading the keychain rejects with it. */
  keychainError: Error | undefined
  private readonly databases: Record<string, Database> = {}

  getDatabase(name: string): Database {
    return (this.databases[name] ??= createMemoryStorage())
  }
}

export function createAsyncStorageModule(storage: DeviceStorage): NativeModule {
  return {
    getKeys: (name: string) => storage.getDatabase(name).getAllKeys(),
    async getValues(name: string, keys: string[]) {
      const values = await storage.getDatabase(name).getMany(keys)
      return Object.entries(values).map(([key, value]) => ({ key, value }))
    },
    removeValues: (name: string, keys: string[]) => storage.getDatabase(name).removeMany(keys),
    async setValues(name: string, entries: Entry[]) {
      const values = Object.fromEntries(entries.map(({ key, value }) => [key, value]))
      await storage.getDatabase(name).setMany(values)
      return entries
    },
  }
}

export function createKeychainModule(storage: DeviceStorage): NativeModule {
  return {
    async getGenericPasswordForOptions({ service }: KeychainOptions) {
      if (storage.keychainError) {
        throw storage.keychainError
      }
      const password = storage.keychainPasswords.get(service)
      return password ? { password } : false
    },
    async resetGenericPasswordForOptions({ service }: KeychainOptions) {
      storage.keychainPasswords.delete(service)
    },
    async setGenericPasswordForOptions(
      { service }: KeychainOptions,
      _username: string,
      password: string,
    ) {
      storage.keychainPasswords.set(service, password)
    },
  }
}
