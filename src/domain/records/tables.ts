import type { RecordType } from '../../generated/api'
import { concatenateLists, sumBy } from '../collections'
import { type AnyRecord, RECORD_TYPES, type RecordOf } from './types'

/**
 * An immutable table is split into buckets by id, so that an edit copies, re-indexes and stores
 * one bucket instead of the whole table.
 */
export type Table = Record<string, Bucket>
export type Tables = Partial<Record<RecordType, Table>>
type Bucket = Record<string, AnyRecord>
/** Records by the value of one field. */
type FieldIndex = Map<unknown, AnyRecord[]>
/** `lookups` has the values that were looked up, each with its records from all buckets. */
type TableIndex = { bucketIndexes: FieldIndex[]; lookups: FieldIndex }

// Part of the stored format: changing it requires a migration.
export const BUCKET_COUNT = 64

const bucketIndexCache = new WeakMap<Bucket, Record<string, FieldIndex>>()
const bucketListCache = new WeakMap<Bucket, AnyRecord[]>()
const differenceCache = new WeakMap<Table, WeakMap<Table, AnyRecord[]>>()
const recordListCache = new WeakMap<Table, AnyRecord[]>()
const tableIndexCache = new WeakMap<Table, Record<string, TableIndex>>()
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
): readonly RecordOf<Type>[] {
  const table = tables[recordType] ?? EMPTY_TABLE
  const otherTable = otherTables[recordType] ?? EMPTY_TABLE
  if (table === otherTable) {
    return []
  }
  const differences = differenceCache.get(table) ?? new WeakMap<Table, AnyRecord[]>()
  const records = differences.get(otherTable) ?? subtractTable(table, otherTable)
  differenceCache.set(table, differences.set(otherTable, records))
  return records as RecordOf<Type>[]
}

/** Returns true if a record of any type with one of `ids` differs between the two. */
export function hasDifferingRecord(
  tables: Tables,
  otherTables: Tables,
  ids: readonly string[],
): boolean {
  if (tables === otherTables) {
    return false
  }
  const recordTypes = RECORD_TYPES.filter((type) => tables[type] !== otherTables[type])
  return ids.some((id) => {
    const key = getBucketKey(id)
    return recordTypes.some((type) => tables[type]?.[key]?.[id] !== otherTables[type]?.[key]?.[id])
  })
}

/** Returns the records whose `field` equals or, as a list, contains `value`, in any order. */
export function findRecords<Type extends RecordType>(
  tables: Tables,
  recordType: Type,
  field: string,
  value: unknown,
): RecordOf<Type>[] {
  const { bucketIndexes, lookups } = getTableIndex(tables[recordType] ?? EMPTY_TABLE, field)
  const matches = lookups.get(value) ?? searchBuckets(bucketIndexes, value)
  lookups.set(value, matches)
  return matches.slice() as RecordOf<Type>[]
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

function subtractTable(table: Table, otherTable: Table): AnyRecord[] {
  const changedKeys = Object.keys(table).filter((key) => table[key] !== otherTable[key])
  return changedKeys.flatMap((key) => {
    const otherBucket = otherTable[key] ?? EMPTY_BUCKET
    return listBucket(table[key]!).filter((record) => record !== otherBucket[record.id])
  })
}

function getTableIndex(table: Table, field: string): TableIndex {
  const indexes = tableIndexCache.get(table) ?? {}
  tableIndexCache.set(table, indexes)
  indexes[field] ??= {
    bucketIndexes: Object.values(table).map((bucket) => getBucketIndex(bucket, field)),
    lookups: new Map(),
  }
  return indexes[field]
}

function searchBuckets(bucketIndexes: readonly FieldIndex[], value: unknown): AnyRecord[] {
  const matches: AnyRecord[] = []
  bucketIndexes.forEach((index) => {
    const bucketMatches = index.get(value)
    if (bucketMatches) {
      matches.push(...bucketMatches)
    }
  })
  return matches
}

function getBucketIndex(bucket: Bucket, field: string): FieldIndex {
  const indexes = bucketIndexCache.get(bucket) ?? {}
  bucketIndexCache.set(bucket, indexes)
  indexes[field] ??= buildIndex(listBucket(bucket), field)
  return indexes[field]
}

function buildIndex(records: readonly AnyRecord[], field: string): FieldIndex {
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
