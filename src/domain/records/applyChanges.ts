import type { RecordType } from '../../generated/api'
import type { Change } from './changes'
import { REFERENCES } from './references'
import { findRecords, getRecord, type Tables, type TableWriter, updateTables } from './tables'

export function applyChanges(tables: Tables, changes: readonly Change[]): Tables {
  return updateTables(tables, (writer) => changes.forEach((change) => writeChange(writer, change)))
}

function writeChange(writer: TableWriter, change: Change): void {
  const { operation, recordId, recordType, values } = change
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
    for (const referrer of findRecords(writer.tables, from, field, id)) {
      if (onDelete === 'cascade') {
        deleteWithReferences(writer, from, referrer.id)
      } else {
        writer.putRecord(from, { ...referrer, [field]: null })
      }
    }
  }
}
