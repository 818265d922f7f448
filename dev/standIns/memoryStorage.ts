import type { KeyValueStorage, TokenStorage } from '../../src/global/services/Services'
import { enforceStorageLimits } from './enforceStorageLimits'

export function createMemoryStorage(
  values = new Map<string, string>(),
): KeyValueStorage & { values: Map<string, string> } {
  const storage = enforceStorageLimits({
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  })
  return { ...storage, values }
}

/** Keeps the session token in ordinary storage, where there is no keychain. */
export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readToken: async () => (await storage.getMany(['token'])).token ?? null,
    writeToken: (token) => storage.setMany({ token }),
    deleteToken: () => storage.removeMany(['token']),
    readSignedOutTokens: async () =>
      JSON.parse((await storage.getMany(['signedOutTokens'])).signedOutTokens ?? '[]'),
    writeSignedOutTokens: (tokens) => storage.setMany({ signedOutTokens: JSON.stringify(tokens) }),
  }
}
