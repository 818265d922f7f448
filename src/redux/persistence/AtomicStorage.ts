import { splitIntoBatches } from '../../domain/collections'
import type { KeyValueStorage } from '../../global/services/Services'
import { getChunkKey, groupChunks, listChunks, splitValue } from './chunks'

// Each AsyncStorage call, setMany included, binds one SQL variable per key. The SQLite of
// Android 7 to 11 allows 999.
const MAX_KEYS_PER_CALL = 900
const JOURNAL_KEY = 'journal'

/** Chunks by key. removeMany is a separate transaction, so an empty string marks a removal. */
type Rows = Record<string, string>

/** A null value removes its key. */
export type StorageEntry = [key: string, value: string | null]

/**
 * Writes any number of values, of any length, atomically. A write with too many keys for one call
 * commits as a single journal value, which is then copied to its keys in batches.
 */
export class AtomicStorage {
  private readonly storage: KeyValueStorage
  private readonly chunkCounts = new Map<string, number>()
  /** The committed rows that may not have been copied to their keys yet. */
  private journal: Rows | null = null

  constructor(storage: KeyValueStorage) {
    this.storage = storage
  }

  async readValues(): Promise<Map<string, string>> {
    const rows: Record<string, string | null> = {}
    for (const keys of splitIntoBatches(await this.storage.getAllKeys(), MAX_KEYS_PER_CALL)) {
      Object.assign(rows, await this.storage.getMany(keys))
    }
    this.journal = JSON.parse(listChunks(rows, JOURNAL_KEY).join('') || 'null')
    const values = new Map<string, string>()
    for (const [key, chunks] of groupChunks({ ...rows, ...this.journal })) {
      values.set(key, chunks.join(''))
      this.chunkCounts.set(key, chunks.length)
    }
    values.delete(JOURNAL_KEY)
    return values
  }

  /** Stores every entry, or rejects and stores none. Of two with one key, the later is stored. */
  async writeValues(entries: readonly StorageEntry[]): Promise<void> {
    await this.applyJournal()
    const { chunkCounts, rows } = this.buildRows(entries)
    if (Object.keys(rows).length <= MAX_KEYS_PER_CALL) {
      await this.writeRows(rows)
    } else {
      await this.writeValues([[JOURNAL_KEY, JSON.stringify(rows)]])
      this.journal = rows
      // The write has committed. After a failure here, the next write applies the journal first.
      await Promise.allSettled([this.applyJournal()])
    }
    chunkCounts.forEach((chunkCount, key) => this.chunkCounts.set(key, chunkCount))
  }

  private async applyJournal(): Promise<void> {
    if (this.journal) {
      for (const batch of splitIntoBatches(Object.entries(this.journal), MAX_KEYS_PER_CALL)) {
        await this.writeRows(Object.fromEntries(batch))
      }
      await this.writeRows(this.buildRows([[JOURNAL_KEY, null]]).rows)
      this.journal = null
    }
  }

  private buildRows(entries: readonly StorageEntry[]): {
    chunkCounts: Map<string, number>
    rows: Rows
  } {
    const chunkCounts = new Map<string, number>()
    const rows: Rows = {}
    for (const [key, value] of entries) {
      const chunks = splitValue(value ?? '')
      const rowCount = Math.max(chunks.length, this.chunkCounts.get(key) ?? 0)
      for (let index = 0; index < rowCount; index += 1) {
        rows[getChunkKey(key, index)] = chunks[index] ?? ''
      }
      chunkCounts.set(key, chunks.length)
    }
    return { chunkCounts, rows }
  }

  private async writeRows(rows: Rows): Promise<void> {
    await this.storage.setMany(rows)
    const emptyKeys = Object.keys(rows).filter((key) => rows[key] === '')
    if (emptyKeys.length > 0) {
      // Reads skip empty rows, so a failed cleanup is harmless.
      await Promise.allSettled([this.storage.removeMany(emptyKeys)])
    }
  }
}
