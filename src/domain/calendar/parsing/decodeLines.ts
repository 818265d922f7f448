import type { Checkpoint } from './types'

// Hermes provides TextDecoder, but React Native's type declarations omit it.
declare const TextDecoder: new () => { decode: (bytes: Uint8Array) => string }

const TAB = 0x09
const LINE_FEED = 0x0a
const CARRIAGE_RETURN = 0x0d
const SPACE = 0x20
const CHUNK_SIZE = 65_536

/** Returns the content lines. It unfolds before decoding, since a fold can split a character. */
export async function decodeLines(bytes: Uint8Array, onCheckpoint?: Checkpoint): Promise<string[]> {
  const unfolded = new Uint8Array(bytes.length)
  let length = 0
  let followsLineBreak = false
  for (let chunkStart = 0; chunkStart < bytes.length; chunkStart += CHUNK_SIZE) {
    const chunkEnd = Math.min(chunkStart + CHUNK_SIZE, bytes.length)
    for (let index = chunkStart; index < chunkEnd; index += 1) {
      const byte = bytes[index]!
      if (byte === LINE_FEED || byte === CARRIAGE_RETURN) {
        followsLineBreak = true
      } else if (!followsLineBreak) {
        unfolded[length++] = byte
      } else {
        followsLineBreak = false
        if (byte !== SPACE && byte !== TAB) {
          unfolded[length++] = LINE_FEED
          unfolded[length++] = byte
        }
      }
    }
    await onCheckpoint?.()
  }
  return new TextDecoder().decode(unfolded.subarray(0, length)).split('\n')
}
