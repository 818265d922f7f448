/** Decodes UTF-8. Invalid bytes become U+FFFD, which checkCell rejects in a cell that is used. */
export function decodeCsv(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes)
}
