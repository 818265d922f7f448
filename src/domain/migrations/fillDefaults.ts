import type { RecordType } from '../../generated/api'
import { buildRecord } from '../records/buildRecord'
import { type AnyRecord, RECORD_TYPES, type RecordOf } from '../records/types'
import { mapChanges, type MigrationSet } from './MigrationSet'

/** Gives each record and each create the default of every new field, and drops removed fields. */
export function fillDefaults(set: MigrationSet): MigrationSet {
  const lists = RECORD_TYPES.map((recordType) => [
    recordType,
    (set.records[recordType] ?? []).map((record) => completeRecord(recordType, record)),
  ])
  return mapChanges({ ...set, records: Object.fromEntries(lists) }, (change) => {
    if (change.operation !== 'create') {
      return change
    }
    const record = { ...change.values, id: change.recordId }
    const { id: recordId, ...values } = completeRecord(change.recordType as RecordType, record)
    return { ...change, recordId, values }
  })
}

function completeRecord(recordType: RecordType, record: AnyRecord): AnyRecord {
  return buildRecord(recordType, record as RecordOf<RecordType>)
}
