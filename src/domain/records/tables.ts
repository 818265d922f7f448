import type { RecordType } from '../../generated/api'
import { concatenateLists, sumBy } from '../collections'
import type { AnyRecord, RecordOf } from './types'

/**
 * An immutable table is split into buckets by id, so that an edit copies, re-indexes and stores
 * one bucket instead of the whole table.
 */
export type Table = Record<string, Bucket>
export type Tables = Partial<Record<RecordType, Table>>
type Bucket = Record<string, AnyRecord>
/** One bucket's records by the value of one field. */
type BucketIndex = Map<unknown, AnyRecord[]>

// Part of the stored format: changing it requires a migration.
export const BUCKET_COUNT = 64

const bucketIndexCache = new WeakMap<Bucket, Record<string, BucketIndex>>()
const bucketListCache = new WeakMap<Bucket, AnyRecord[]>()
const recordListCache = new WeakMap<Table, AnyRecord[]>()
const tableIndexCache = new WeakMap<Table, Record<string, BucketIndex[]>>()
const EMPTY_BUCKET: Bucket = {}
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
  const records =
    recordListCache.get(table) ?? concatenateLists(Object.values(table).map(listBucket))
  recordListCache.set(table, records)
  return records as RecordOf<Type>[]
}

export function countRecords(table: Table): number {
  return sumBy(Object.values(table), (bucket) => listBucket(bucket).length)
}

/** Returns the records of `tables` that `otherTables` lacks or holds in another version. */
export function listDifferingRecords<Type extends RecordType>(
  tables: Tables,
  otherTables: Tables,
  recordType: Type,
): RecordOf<Type>[] {
  const table = tables[recordType] ?? EMPTY_TABLE
  const otherTable = otherTables[recordType] ?? EMPTY_TABLE
  if (table === otherTable) {
    return []
  }
  const records = Object.entries(table)
    .filter(([key, bucket]) => bucket !== otherTable[key])
    .flatMap(([key, bucket]) =>
      listBucket(bucket).filter((record) => record !== otherTable[key]?.[record.id]),
    )
  return records as RecordOf<Type>[]
}

/** Returns the records whose `field` equals or, as a list, contains `value`, in any order. */
export function findRecords<Type extends RecordType>(
  tables: Tables,
  recordType: Type,
  field: string,
  value: unknown,
): RecordOf<Type>[] {
  const matches: AnyRecord[] = []
  listBucketIndexes(tables[recordType] ?? EMPTY_TABLE, field).forEach((index) => {
    const bucketMatches = index.get(value)
    if (bucketMatches) {
      matches.push(...bucketMatches)
    }
  })
  return matches as RecordOf<Type>[]
}

/** Returns `tables` with the writes of `writeRecords`. Each touched bucket is copied once. */
export function updateTables(tables: Tables, writeRecords: (writer: TableWriter) => void): Tables {
  const writer = new TableWriter(tables)
  writeRecords(writer)
  return writer.tables
}

export class TableWriter {
  /** The result so far, for getRecord and findRecords. Later writes may mutate it. */
  tables: Tables
  private readonly copies = new Set<object>()

  constructor(tables: Tables) {
    this.tables = tables
  }

  putRecord(recordType: RecordType, record: AnyRecord): void {
    this.getWritableBucket(recordType, record.id)[record.id] = record
  }

  removeRecord(recordType: RecordType, id: string): void {
    if (getRecord(this.tables, recordType, id)) {
      delete this.getWritableBucket(recordType, id)[id]
    }
  }

  private getWritableBucket(recordType: RecordType, id: string): Bucket {
    const key = getBucketKey(id)
    const table = this.copyOnce(this.tables[recordType] ?? EMPTY_TABLE)
    const bucket = this.copyOnce(table[key] ?? EMPTY_BUCKET)
    table[key] = bucket
    this.tables = this.copyOnce(this.tables)
    this.tables[recordType] = table
    bucketIndexCache.delete(bucket)
    bucketListCache.delete(bucket)
    tableIndexCache.delete(table)
    return bucket
  }

  private copyOnce<Value extends object>(value: Value): Value {
    if (this.copies.has(value)) {
      return value
    }
    const copy = { ...value }
    this.copies.add(copy)
    return copy
  }
}

function getBucketKey(id: string): number {
  return parseInt(id.slice(0, 2), 16) % BUCKET_COUNT
}

function listBucket(bucket: Bucket): AnyRecord[] {
  const records = bucketListCache.get(bucket) ?? Object.values(bucket)
  bucketListCache.set(bucket, records)
  return records
}

function listBucketIndexes(table: Table, field: string): BucketIndex[] {
  const indexes = tableIndexCache.get(table) ?? {}
  tableIndexCache.set(table, indexes)
  indexes[field] ??= Object.values(table).map((bucket) => getBucketIndex(bucket, field))
  return indexes[field]
}

function getBucketIndex(bucket: Bucket, field: string): BucketIndex {
  const indexes = bucketIndexCache.get(bucket) ?? {}
  bucketIndexCache.set(bucket, indexes)
  indexes[field] ??= buildIndex(listBucket(bucket), field)
  return indexes[field]
}

function buildIndex(records: readonly AnyRecord[], field: string): BucketIndex {
  const index = new Map<unknown, AnyRecord[]>()

  function addEntry(key: unknown, record: AnyRecord): void {
    const matches = index.get(key)
    if (matches) {
      matches.push(record)
    } else {
      index.set(key, [record])
    }
  }

  records.forEach((record) => {
    const value = record[field]
    if (Array.isArray(value)) {
      value.forEach((key) => addEntry(key, record))
    } else {
      addEntry(value, record)
    }
  })
  return index
}
