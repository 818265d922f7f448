import type { KeyValueStorage } from '../../global/services/Services'

// Android cannot read back a row over 2 MB. At 3 bytes a code unit, a chunk stays under 1 MB.
const MAX_CHUNK_LENGTH = 330_000
const CHUNK_SEPARATOR = '#'

/** Stores values of any length as `key`, `key#1`, `key#2`, and so on. */
export class ChunkedStorage {
  private readonly storage: KeyValueStorage
  private readonly chunkCounts = new Map<string, number>()

  constructor(storage: KeyValueStorage) {
    this.storage = storage
  }

  async readValues(): Promise<Map<string, string>> {
    const keys = await this.storage.getAllKeys()
    const entries = await this.storage.getMany(keys)
    const values = new Map<string, string>()
    for (const key of keys.filter((name) => entries[name] && !name.includes(CHUNK_SEPARATOR))) {
      let value = ''
      let chunkCount = 0
      while (entries[getChunkKey(key, chunkCount)]) {
        value += entries[getChunkKey(key, chunkCount)]
        chunkCount += 1
      }
      values.set(key, value)
      this.chunkCounts.set(key, chunkCount)
    }
    return values
  }

  /** Writes all values in one transaction. A null value removes its key. */
  async writeValues(values: readonly [string, string | null][]): Promise<void> {
    const chunkLists = values.map(([key, value]) => [key, splitValue(value ?? '')] as const)
    const entries: Record<string, string> = {}
    for (const [key, chunks] of chunkLists) {
      const keyCount = Math.max(chunks.length, this.chunkCounts.get(key) ?? 0)
      for (let index = 0; index < keyCount; index += 1) {
        // removeMany is a separate transaction, so an empty string marks the removal atomically.
        entries[getChunkKey(key, index)] = chunks[index] ?? ''
      }
    }
    await this.storage.setMany(entries)
    chunkLists.forEach(([key, chunks]) => this.chunkCounts.set(key, chunks.length))
    const emptyKeys = Object.keys(entries).filter((key) => entries[key] === '')
    if (emptyKeys.length > 0) {
      // Reads skip empty values, so a failed cleanup is harmless.
      await Promise.allSettled([this.storage.removeMany(emptyKeys)])
    }
  }
}

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}${CHUNK_SEPARATOR}${index}`
}

function splitValue(value: string): string[] {
  const chunks: string[] = []
  let start = 0
  while (start < value.length) {
    const limit = start + MAX_CHUNK_LENGTH
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    const end = (value.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit
    chunks.push(value.slice(start, end))
    start = end
  }
  return chunks
}
