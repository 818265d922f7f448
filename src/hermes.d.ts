// Hermes provides TextDecoder, but React Native's type declarations omit it.
declare const TextDecoder: new () => { decode: (bytes: Uint8Array) => string }
