import { BUCKET_COUNT, countRecords, type Table } from '../../domain/records/tables'
import type { StorageEntry } from './AtomicStorage'
import {
  OUTBOX_PATH_PATTERN,
  PAGE_PREFIX,
  ROOT_PATH,
  SPLIT_PATH_PATTERN,
  TABLE_PATH_PATTERN,
} from './storageLayout'

const CHANGES_PER_PAGE = 50
const OUTBOX_PAGE_KEY_LENGTH = 6
const RECORDS_PER_PAGE = 64

/** Returns the JSON to store at each path that differs, with null for a removed path. */
export function diffState(previous: unknown, next: unknown, path = ROOT_PATH): StorageEntry[] {
  if (previous === next) {
    return []
  }
  if (TABLE_PATH_PATTERN.test(path)) {
    return diffTable(previous as Table | undefined, next as Table | undefined, path)
  }
  if (OUTBOX_PATH_PATTERN.test(path)) {
    const entries = diffOutbox((previous ?? []) as unknown[], (next ?? []) as unknown[], path)
    return previous && next ? entries : [[path, next ? '[]' : null], ...entries]
  }
  if (!SPLIT_PATH_PATTERN.test(path)) {
    return [[path, next === undefined ? null : JSON.stringify(next)]]
  }
  const previousNode = (previous ?? {}) as Record<string, unknown>
  const nextNode = (next ?? {}) as Record<string, unknown>
  const entries = listChangedKeys(previousNode, nextNode).flatMap((key) =>
    diffState(previousNode[key], nextNode[key], `${path}/${key}`),
  )
  return previous && next ? entries : [[path, next ? '{}' : null], ...entries]
}

function listChangedKeys(previous: Record<string, unknown>, next: typeof previous): string[] {
  const removedKeys = Object.keys(previous).filter((key) => !(key in next))
  return [...removedKeys, ...Object.keys(next).filter((key) => previous[key] !== next[key])]
}

/** An outbox is stored in pages, so that queuing a change rewrites only the last page. */
function diffOutbox(previous: unknown[], next: unknown[], path: string): StorageEntry[] {
  let equalCount = 0
  while (equalCount < next.length && previous[equalCount] === next[equalCount]) {
    equalCount += 1
  }
  const pageCount = Math.ceil(Math.max(previous.length, next.length) / CHANGES_PER_PAGE)
  const entries: StorageEntry[] = []
  for (let index = Math.floor(equalCount / CHANGES_PER_PAGE); index < pageCount; index += 1) {
    const page = next.slice(index * CHANGES_PER_PAGE, (index + 1) * CHANGES_PER_PAGE)
    // The padding makes the keys sort in page order.
    const key = String(index).padStart(OUTBOX_PAGE_KEY_LENGTH, '0')
    entries.push([`${path}/${key}`, page.length > 0 ? JSON.stringify(page) : null])
  }
  return entries
}

/** A table's buckets share pages, so that a small table has one key and an edit writes one page. */
function diffTable(
  previous: Table | undefined,
  next: Table | undefined,
  path: string,
): StorageEntry[] {
  const previousPageCount = countTablePages(previous)
  const pageCount = countTablePages(next)
  const pageIndexes =
    previous && next && pageCount === previousPageCount
      ? new Set(listChangedKeys(previous, next).map((bucketKey) => Number(bucketKey) % pageCount))
      : Array(Math.max(previousPageCount, pageCount)).keys()
  return Array.from(pageIndexes, (index) => [
    index === 0 ? path : `${path}/${PAGE_PREFIX}${index}`,
    next && index < pageCount ? JSON.stringify(buildTablePage(next, index, pageCount)) : null,
  ])
}

/** The count doubles as the table grows, until each bucket has its own page. */
function countTablePages(table: Table | undefined): number {
  if (!table) {
    return 0
  }
  const recordCount = countRecords(table)
  let pageCount = 1
  while (pageCount < BUCKET_COUNT && pageCount * RECORDS_PER_PAGE < recordCount) {
    pageCount *= 2
  }
  return pageCount
}

function buildTablePage(table: Table, pageIndex: number, pageCount: number): Partial<Table> {
  const page: Partial<Table> = {}
  for (let bucketKey = pageIndex; bucketKey < BUCKET_COUNT; bucketKey += pageCount) {
    page[bucketKey] = table[bucketKey]
  }
  return page
}
