import type { LibraryItem } from '../library/items'
import { createItemRecord } from '../library/ownItems'
import type { AnyRecord } from '../records/types'
import { addRecords, type MigrationSet, type StoredChange } from './MigrationSet'

/** Version 1 kept own library items outside every set of records. */
export function addLibraryItems(set: MigrationSet, items: readonly AnyRecord[]): MigrationSet {
  const records = items.map((item) => createItemRecord(set.ownerId, item as LibraryItem))
  if (!set.isReplica) {
    return addRecords(set, 'libraryItem', records)
  }
  const creates = records.map(({ id, ...values }): StoredChange => ({
    operation: 'create',
    recordType: 'libraryItem',
    recordId: id,
    values,
  }))
  return { ...set, outbox: [...set.outbox, ...creates] }
}
