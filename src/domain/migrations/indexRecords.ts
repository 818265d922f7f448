import type { MigrationSet } from './MigrationSet'

/** Maps the id of each stored record of a type to the record. */
export function indexRecords<Value>(set: MigrationSet, recordType: string): Map<string, Value> {
  return new Map((set.records[recordType] ?? []).map((record) => [record.id, record as Value]))
}

/** Like indexRecords, with the unsent changes of that type applied. */
export function indexVisibleRecords<Value>(
  set: MigrationSet,
  recordType: string,
): Map<string, Value> {
  const records = indexRecords<Value>(set, recordType)
  const changes = [...set.outbox, ...set.undoableChanges].filter(
    (change) => change.recordType === recordType,
  )
  for (const { operation, recordId, values } of changes) {
    if (operation === 'delete') {
      records.delete(recordId)
    } else if (operation === (records.has(recordId) ? 'update' : 'create')) {
      records.set(recordId, { ...records.get(recordId), ...values, id: recordId } as Value)
    }
  }
  return records
}
