import { parse as parseUuid, v5 as createUuid } from 'uuid'

export type IdPart = number | string | null

// Part of the stored format. server/denlight/common/derived_ids.py derives the same ids.
const NAMESPACE = parseUuid('5b0c1f0e-8a47-4d3b-9c55-2f6d7e41a9b3')

/**
 * Returns the id of the record that `parts` identify, so that two leaders who each create it create
 * one row. For this phone's own records, `packId` is the local profile's id.
 */
export function deriveId(packId: string, ...parts: IdPart[]): string {
  return deriveAvailableId(packId, parts, () => false)
}

/** Increments a counter while `isTaken`: the id belongs to a record since renamed or moved. */
export function deriveAvailableId(
  packId: string,
  parts: readonly IdPart[],
  isTaken: (id: string) => boolean,
): string {
  for (let counter = 0; ; counter += 1) {
    const id = hashIdParts([packId, ...parts, counter])
    if (!isTaken(id)) {
      return id
    }
  }
}

export function hashIdParts(parts: readonly IdPart[]): string {
  return createUuid(JSON.stringify(parts), NAMESPACE)
}
