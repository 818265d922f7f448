const TAB = 0x09
const LINE_FEED = 0x0a
const CARRIAGE_RETURN = 0x0d
const SPACE = 0x20

/** Returns the unfolded content lines, for any mix of CRLF, LF and CR. */
export function decodeLines(bytes: Uint8Array): string[] {
  let text = new TextDecoder()
    .decode(unfoldBytes(bytes))
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n')
  while (text.includes('\n\n')) {
    text = text.replaceAll('\n\n', '\n')
  }
  // The folds that remain followed a lone CR.
  return text.replaceAll('\n ', '').replaceAll('\n\t', '').split('\n')
}

/** Removes the folds that follow an LF. It precedes decoding, since a fold can split a character. */
function unfoldBytes(bytes: Uint8Array): Uint8Array {
  const unfolded = new Uint8Array(bytes)
  let length = 0
  let segmentStart = 0
  for (
    let index = bytes.indexOf(LINE_FEED);
    index >= 0;
    index = bytes.indexOf(LINE_FEED, index + 1)
  ) {
    if (bytes[index + 1] === SPACE || bytes[index + 1] === TAB) {
      unfolded.copyWithin(length, segmentStart, index)
      length += index - segmentStart
      segmentStart = index + 2
      while (unfolded[length - 1] === CARRIAGE_RETURN || unfolded[length - 1] === LINE_FEED) {
        length -= 1
      }
    }
  }
  return unfolded.copyWithin(length, segmentStart).subarray(0, length + bytes.length - segmentStart)
}
