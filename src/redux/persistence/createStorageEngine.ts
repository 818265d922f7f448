import type { Storage } from 'redux-persist'

import type { KeyValueStorage } from '../../global/services/Services'
import { ChunkedStorage } from './ChunkedStorage'
import { assembleState, diffState } from './storageLayout'

const RETRY_DELAY_MS = 5000

type Options = {
  canWrite: () => boolean
  onWriteSettled: (result: { hasFailed: boolean }) => void
}

/**
 * A redux-persist engine for unserialized state. It writes what changed since the last successful
 * write, in one transaction, and writes nothing until the stored state has been accepted.
 */
export function createStorageEngine(
  keyValueStorage: KeyValueStorage,
  { canWrite, onWriteSettled }: Options,
): Storage {
  const storage = new ChunkedStorage(keyValueStorage)
  let storedState: object | undefined
  let latestState: object | undefined
  let lastWrite = Promise.resolve()
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  async function writeLatestState(): Promise<void> {
    clearTimeout(retryTimer)
    const state = latestState
    const values = canWrite() ? diffState(storedState, state) : []
    if (values.length === 0) {
      return
    }
    try {
      await storage.writeValues(values)
    } catch {
      onWriteSettled({ hasFailed: true })
      retryTimer = setTimeout(() => enqueueWrite(latestState), RETRY_DELAY_MS)
      return
    }
    storedState = state
    onWriteSettled({ hasFailed: false })
  }

  function enqueueWrite(state: object | undefined): Promise<void> {
    latestState = state
    lastWrite = lastWrite.then(writeLatestState)
    return lastWrite
  }

  return {
    getItem: async () => {
      storedState = assembleState(await storage.readValues())
      return storedState
    },
    // redux-persist mutates the object that it passes, so the engine keeps a copy.
    setItem: (_key, state: object) => enqueueWrite({ ...state }),
    removeItem: () => enqueueWrite(undefined),
  }
}
