import type { RecordType } from '../../generated/api'
import type { Change } from './changes'
import { filterReferencedIds, REFERENCES } from './references'
import { findRecords, getRecord, type Tables, type TableWriter, updateTables } from './tables'
import type { AnyRecord } from './types'

export function applyChanges(tables: Tables, changes: readonly Change[]): Tables {
  return updateTables(tables, (writer) => changes.forEach((change) => writeChange(writer, change)))
}

function writeChange(writer: TableWriter, change: Change): void {
  const { operation, recordId, recordType, values } = change
  change.effects?.forEach((effect) => writeChange(writer, effect))
  const record = getRecord(writer.tables, recordType, recordId)
  if (operation === 'create' && !record) {
    writer.putRecord(recordType, { ...values, id: recordId })
  } else if (operation === 'update' && record) {
    writer.putRecord(recordType, { ...record, ...values })
  } else if (operation === 'delete') {
    deleteWithReferences(writer, recordType, recordId)
  }
}

function deleteWithReferences(writer: TableWriter, recordType: RecordType, id: string): void {
  writer.removeRecord(recordType, id)
  for (const { from, field, onDelete } of REFERENCES.filter(({ to }) => to === recordType)) {
    const referrers: AnyRecord[] = findRecords(writer.tables, from, field, id)
    for (const referrer of referrers) {
      if (onDelete === 'cascade') {
        deleteWithReferences(writer, from, referrer.id)
      } else {
        const value = filterReferencedIds(referrer[field], (otherId) => otherId !== id)
        writer.putRecord(from, { ...referrer, [field]: value })
      }
    }
  }
}
