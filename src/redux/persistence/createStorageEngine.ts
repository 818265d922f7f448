import type { Storage } from 'redux-persist'

import type { Services } from '../../global/services/Services'
import { AtomicStorage, type StorageEntry } from './AtomicStorage'
import { diffState } from './diffState'
import { readState } from './readState'

const RETRY_DELAY_MS = 5000

type Options = {
  canWrite: () => boolean
  /** Called after each failed write, and after the first write that then succeeds. */
  onWriteSettled: (result: { hasFailed: boolean }) => void
}

/**
 * A redux-persist engine for unserialized state. It writes what changed since the last successful
 * write, atomically, and writes nothing until the stored state has been accepted.
 */
export function createStorageEngine(
  { logger, storage: keyValueStorage }: Services,
  { canWrite, onWriteSettled }: Options,
): Storage {
  const storage = new AtomicStorage(keyValueStorage)
  let storedState: object | undefined
  /** After a migration or a repair, the first write replaces everything that is stored. */
  let removals: StorageEntry[] = []
  let latestState: object | undefined
  let lastWrite = Promise.resolve()
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  async function loadState(): Promise<object | undefined> {
    const { hasCorruptEssentials, outdatedPaths, state } = await readState(storage, logger)
    if (hasCorruptEssentials) {
      throw new SyntaxError('An essential stored value is corrupt.')
    }
    removals = outdatedPaths.map((path) => [path, null])
    storedState = removals.length === 0 ? state : undefined
    return state
  }

  async function writeLatestState(): Promise<void> {
    clearTimeout(retryTimer)
    const state = latestState
    const entries = canWrite() ? diffState(storedState, state) : []
    if (entries.length === 0) {
      return
    }
    try {
      await storage.writeValues([...removals, ...entries])
    } catch (error) {
      // The retries would otherwise fill the log.
      if (retryTimer === undefined) {
        logger.logWarning('storage write', error)
      }
      onWriteSettled({ hasFailed: true })
      retryTimer = setTimeout(() => enqueueWrite(latestState), RETRY_DELAY_MS)
      return
    }
    storedState = state
    removals = []
    if (retryTimer !== undefined) {
      retryTimer = undefined
      onWriteSettled({ hasFailed: false })
    }
  }

  function enqueueWrite(state: object | undefined): Promise<void> {
    latestState = state
    lastWrite = lastWrite.then(writeLatestState)
    return lastWrite
  }

  return {
    getItem: () =>
      loadState().catch((error: unknown) => {
        logger.logWarning('storage read', error)
        throw error
      }),
    // redux-persist mutates the object that it passes, so the engine keeps a copy.
    setItem: (_key, state: object) => enqueueWrite({ ...state }),
    removeItem: () => enqueueWrite(undefined),
  }
}
