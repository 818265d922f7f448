// Hermes provides TextDecoder, which React Native's type declarations omit.
declare const TextDecoder: new () => { decode: (bytes: Uint8Array) => string }

/** Decodes UTF-8. Invalid bytes become U+FFFD, which readScoutTable rejects. */
export function decodeCsv(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes)
}
