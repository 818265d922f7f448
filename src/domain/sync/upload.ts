import { buildCreate, type Change } from '../records/changes'
import { listRecords, type Tables } from '../records/tables'
import { RECORD_TYPES } from '../records/types'

/** Builds the creates that move this phone's records into a pack, referenced records first. */
export function buildUpload(localTables: Tables): Change[] {
  return RECORD_TYPES.flatMap((recordType) =>
    listRecords(localTables, recordType).map((record) => buildCreate(recordType, record)),
  )
}
