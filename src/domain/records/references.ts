import type { RecordType } from '../../generated/api'
import * as generated from '../../generated/recordRules'

export type Reference = {
  from: RecordType
  field: string
  to: RecordType
  /** Deleting the target deletes the referrer, sets `field` to null, or removes the id from it. */
  onDelete: 'cascade' | 'clear' | 'remove'
  /** True if the referrer has the id of its target. */
  sharesId: boolean
}

export const REFERENCES: readonly Reference[] = generated.REFERENCES

/** Returns the ids in a reference field, which holds one id, null, or a set of ids. */
export function listReferencedIds(value: unknown): string[] {
  if (Array.isArray(value)) {
    return value
  }
  return typeof value === 'string' ? [value] : []
}

/** Returns the value of a reference field without the ids for which `isKept` is false. */
export function filterReferencedIds(value: unknown, isKept: (id: string) => boolean): unknown {
  const ids = listReferencedIds(value).filter(isKept)
  return Array.isArray(value) ? ids : (ids[0] ?? null)
}
