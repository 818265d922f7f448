import type { RecordType } from '../../generated/api'
import { groupBy } from '../collections'
import type { AnyRecord, RecordOf } from './types'

/**
 * An immutable table is split into buckets by id, so that an edit copies, re-indexes and stores
 * one bucket instead of the whole table.
 */
export type Table = Record<string, Bucket>
export type Tables = Partial<Record<RecordType, Table>>
type Bucket = Record<string, AnyRecord>

// Part of the stored format: changing it requires a migration.
const BUCKET_COUNT = 64

const bucketIndexCache = new WeakMap<Bucket, Record<string, Map<unknown, AnyRecord[]>>>()
const recordListCache = new WeakMap<Table, AnyRecord[]>()
const EMPTY_TABLE: Table = {}

export function getRecord<Type extends RecordType>(
  tables: Tables,
  recordType: Type,
  id: string,
): RecordOf<Type> | undefined {
  return tables[recordType]?.[getBucketKey(id)]?.[id] as RecordOf<Type> | undefined
}

/** Returns the records in no particular order, as the same array until the table changes. */
export function listRecords<Type extends RecordType>(
  tables: Tables,
  recordType: Type,
): readonly RecordOf<Type>[] {
  const table = tables[recordType] ?? EMPTY_TABLE
  const records = recordListCache.get(table) ?? Object.values(table).flatMap(Object.values)
  recordListCache.set(table, records)
  return records as RecordOf<Type>[]
}

/** Returns the records whose `field` equals `value`, in no particular order. */
export function findRecords<Type extends RecordType>(
  tables: Tables,
  recordType: Type,
  field: string,
  value: unknown,
): RecordOf<Type>[] {
  const buckets = Object.values(tables[recordType] ?? EMPTY_TABLE)
  const records = buckets.flatMap((bucket) => getBucketIndex(bucket, field).get(value) ?? [])
  return records as RecordOf<Type>[]
}

export function putRecord(tables: Tables, recordType: RecordType, record: AnyRecord): Tables {
  const key = getBucketKey(record.id)
  const bucket = { ...tables[recordType]?.[key], [record.id]: record }
  return { ...tables, [recordType]: { ...tables[recordType], [key]: bucket } }
}

export function removeRecord(tables: Tables, recordType: RecordType, id: string): Tables {
  const key = getBucketKey(id)
  const { [id]: removedRecord, ...bucket } = tables[recordType]?.[key] ?? {}
  return removedRecord
    ? { ...tables, [recordType]: { ...tables[recordType], [key]: bucket } }
    : tables
}

function getBucketKey(id: string): number {
  return parseInt(id.slice(0, 2), 16) % BUCKET_COUNT
}

function getBucketIndex(bucket: Bucket, field: string): Map<unknown, AnyRecord[]> {
  const indexes = bucketIndexCache.get(bucket) ?? {}
  bucketIndexCache.set(bucket, indexes)
  indexes[field] ??= groupBy(Object.values(bucket), (record) => record[field])
  return indexes[field]
}
