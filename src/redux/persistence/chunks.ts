// Android cannot read back a row over 2 MB. At 3 bytes a code unit, a chunk stays under 1 MB.
const MAX_CHUNK_LENGTH = 330_000
const CHUNK_SEPARATOR = '#'

/** A value is stored as `key`, `key#1`, `key#2`, and so on. */
export function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}${CHUNK_SEPARATOR}${index}`
}

export function splitValue(value: string): string[] {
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

/** Returns the chunks of each value, in order. An empty row counts as absent. */
export function groupChunks(rows: Record<string, string | null>): Map<string, string[]> {
  const chunksByKey = new Map<string, string[]>()
  for (const key of Object.keys(rows)) {
    if (rows[key] && !key.includes(CHUNK_SEPARATOR)) {
      chunksByKey.set(key, listChunks(rows, key))
    }
  }
  return chunksByKey
}

export function listChunks(rows: Record<string, string | null>, key: string): string[] {
  const chunks: string[] = []
  for (let chunk = rows[key]; chunk; chunk = rows[getChunkKey(key, chunks.length)]) {
    chunks.push(chunk)
  }
  return chunks
}
