import type { RecordType } from '../../generated/api'
import { listReferencedIds, type Reference, REFERENCES } from './references'
import { findRecords, getRecord, listRecords, type Tables } from './tables'
import { type AnyRecord, RECORD_TYPES, type TypedRecord } from './types'

const SELF_REFERENCES = REFERENCES.filter(({ from, to }) => from === to)

/** Returns every record, each after the records that it references. */
export function listAllRecords(tables: Tables): TypedRecord[] {
  const records = RECORD_TYPES.flatMap((recordType) =>
    listRecords(tables, recordType).map((record) => ({ recordType, record })),
  )
  // The order of RECORD_TYPES covers the references between types.
  return listReferencedFirst(tables, records, SELF_REFERENCES)
}

/** Returns `roots` and all that they reference, each after the records that it references. */
export function listReferencedFirst(
  tables: Tables,
  roots: readonly TypedRecord[],
  references = REFERENCES,
): TypedRecord[] {
  const visitedRecords = new Set<AnyRecord>()
  const result: TypedRecord[] = []

  function visitRecord(entry: TypedRecord): void {
    if (!visitedRecords.has(entry.record)) {
      visitedRecords.add(entry.record)
      listReferencedRecords(tables, entry, references).forEach(visitRecord)
      result.push(entry)
    }
  }

  roots.forEach(visitRecord)
  return result
}

/** Returns the records that directly belong to a record, and are deleted with it. */
export function listChildren(tables: Tables, recordType: RecordType, id: string): TypedRecord[] {
  return REFERENCES.filter(
    ({ onDelete, to }) => to === recordType && onDelete === 'cascade',
  ).flatMap(({ field, from }) =>
    findRecords(tables, from, field, id).map((record) => ({ recordType: from, record })),
  )
}

function listReferencedRecords(
  tables: Tables,
  { record, recordType }: TypedRecord,
  references: readonly Reference[],
): TypedRecord[] {
  return references
    .filter(({ from }) => from === recordType)
    .flatMap(({ field, to }) =>
      listReferencedIds(record[field]).flatMap((id) => {
        const target = getRecord(tables, to, id)
        return target ? [{ recordType: to, record: target }] : []
      }),
    )
}
