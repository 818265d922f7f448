// The limits that the server enforces.
export * from '../generated/limits'

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024
