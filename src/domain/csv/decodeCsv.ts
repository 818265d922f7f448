/** Decodes UTF-8. Invalid bytes become U+FFFD, which readScoutTable rejects. */
export function decodeCsv(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes)
}
