import type { Change } from './changes'
import { type Reference, REFERENCES } from './references'
import { getRecord, type Tables } from './tables'

const NO_IDS: ReadonlySet<string> = new Set()

/** Returns the single references of `change` to records in neither `tables` nor `createdIds`. */
export function listDanglingReferences(
  tables: Tables,
  { recordType, values }: Change,
  createdIds = NO_IDS,
): Reference[] {
  return REFERENCES.filter(({ field, from, to }) => {
    const id = from === recordType ? values?.[field] : null
    return typeof id === 'string' && !createdIds.has(id) && !getRecord(tables, to, id)
  })
}

/** Returns why `change` cannot apply: its record or its parent was deleted. Otherwise null. */
export function findOrphanReason(
  tables: Tables,
  change: Change,
  createdIds = NO_IDS,
): 'parent_deleted' | 'record_deleted' | null {
  const { operation, recordId, recordType } = change
  const exists = createdIds.has(recordId) || getRecord(tables, recordType, recordId)
  if (operation === 'update' && !exists) {
    return 'record_deleted'
  }
  const references = listDanglingReferences(tables, change, createdIds)
  return references.some(({ onDelete }) => onDelete === 'cascade') ? 'parent_deleted' : null
}
