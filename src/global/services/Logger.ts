import { Mutex } from '../../domain/Mutex'
import type { KeyValueStorage } from './Services'

export const MAX_LOG_ENTRY_COUNT = 100
const MAX_FRAME_COUNT = 12
const MAX_ENTRY_LENGTH = 4000
const STORAGE_KEY = 'entries'

/** `source` names the code that caught `error`. It must not contain user text. */
export type Logger = {
  /** Records an unexpected error. In a test, it fails the test. */
  logError: (source: string, error: unknown) => void
  /** Records a failure that the app handles, such as a rejected request or a full disk. */
  logWarning: (source: string, error: unknown) => void
  /** Resolves to the entries, oldest first. */
  readEntries: () => Promise<string[]>
}

/** `storage` is separate from the Redux state's, so that a failed start-up can be logged. */
export function createLogger(storage: KeyValueStorage): Logger {
  const storageMutex = new Mutex()

  async function readStoredEntries(): Promise<string[]> {
    return JSON.parse((await storage.getMany([STORAGE_KEY]))[STORAGE_KEY] ?? '[]')
  }

  async function storeEntry(entry: string): Promise<void> {
    const entries = [...(await readStoredEntries()), entry].slice(-MAX_LOG_ENTRY_COUNT)
    await storage.setMany({ [STORAGE_KEY]: JSON.stringify(entries) })
  }

  function appendEntry(level: string, source: string, error: unknown): void {
    const entry = `${new Date().toISOString()} ${level} ${source}: ${formatError(error)}`
    // A failed write is ignored, because there is no other log to report it to.
    storageMutex.runExclusively(() => storeEntry(entry.slice(0, MAX_ENTRY_LENGTH))).catch(() => {})
  }

  return {
    logError: (source, error) => appendEntry('ERROR', source, error),
    logWarning: (source, error) => appendEntry('WARNING', source, error),
    readEntries: () => storageMutex.runExclusively(readStoredEntries),
  }
}

/** Omits the message, which can quote user text, as that of a JSON syntax error does. */
function formatError(error: unknown): string {
  if (!(error instanceof Error)) {
    return typeof error
  }
  const {
    code,
    message,
    name,
    stack = '',
    status,
  }: Error & { code?: unknown; status?: unknown } = error
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
  const summary = [name, code, status].filter((part) => part !== undefined).join(' ')
  return [summary, ...frames.slice(0, MAX_FRAME_COUNT)].join('\n')
}
