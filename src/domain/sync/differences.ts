import { buildCreate, buildUpdate, type Change } from '../records/changes'
import { listVisibleFields } from '../records/labels'
import { listAllRecords } from '../records/recordGraph'
import { getRecord, type Tables } from '../records/tables'
import type { RecordOf } from '../records/types'

/** Returns the creates and updates that give `target` what users see in `source`. */
export function listDifferences(source: Tables, target: Tables): Change[] {
  return listAllRecords(source)
    .map(({ record, recordType }) => {
      const targetRecord = getRecord(target, recordType, record.id)
      return targetRecord
        ? buildUpdate(recordType, targetRecord, record)
        : buildCreate(recordType, record as RecordOf<typeof recordType>)
    })
    .filter(
      ({ operation, recordType, values }) =>
        operation === 'create' || listVisibleFields(recordType, values).length > 0,
    )
}
