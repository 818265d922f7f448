import type { RecordType } from '../../generated/api'
import type { Change } from './changes'
import { mergeChange } from './merge'
import { filterReferencedIds, REFERENCES } from './references'
import { findRecords, getRecord, type Tables, type TableWriter, updateTables } from './tables'
import type { AnyRecord } from './types'
import { pickValues } from './values'

export function applyChanges(tables: Tables, changes: readonly Change[]): Tables {
  return updateTables(tables, (writer) => changes.forEach((change) => writeChange(writer, change)))
}

/** A conflicting field takes the value of `change`, which users see until the server rejects it. */
export function writeChange(writer: TableWriter, change: Change): void {
  const { effects, operation, recordId, recordType, values } = change
  effects?.forEach((effect) => writeChange(writer, effect))
  const record = getRecord(writer.tables, recordType, recordId)
  if (operation === 'delete') {
    deleteWithReferences(writer, recordType, recordId)
  } else if (record) {
    const merge = mergeChange(record, change)
    const conflictingValues = pickValues(values, merge.conflictingFields)
    writer.putRecord(recordType, { ...record, ...merge.values, ...conflictingValues })
  } else if (operation === 'create') {
    writer.putRecord(recordType, { ...values, id: recordId })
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
