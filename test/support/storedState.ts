import { createMemoryStorage } from '../../dev/standIns/memoryStorage'
import storedStateV1 from '../fixtures/stored-state-v1.json'
import { createTestServices } from './testServices'

/** Two minutes into the fixture's live run. */
export const STORED_STATE_TIME = new Date('2027-01-20T00:32:00.000Z')

/** Services over the storage of format version 1, with a server that never responds. */
export function createStoredStateServices(storedValues: object = storedStateV1) {
  const entries = Object.entries(storedValues).map(
    ([key, value]) => [key, JSON.stringify(value)] as const,
  )
  return createTestServices({
    httpAdapter: () => new Promise(() => {}),
    storage: createMemoryStorage(new Map(entries)),
  })
}
