import { isCatalogAward } from '../awards/awardNames'
import { sortBy } from '../collections'
import { findRank } from '../dens/denNames'
import { memoizeFunction } from '../memoizeFunction'
import { canBeName, countFilledCells, getCell, isMajority, type SheetRow } from './cellValues'
import { findDenHeading, findDenName, isDenColumn } from './denCells'
import { type Header, isNameHeader, parseHeader, parseHeaders } from './headers'

const HEADER_SEARCH_ROW_COUNT = 50
const STATUS_PATTERN = /^(x|y|yes|true|false|done|completed?|approved|awarded)$/i

type NamedHeader = { index: number; matchCount: number }

// Several steps of an import search the same rows.
const namedHeaderCache = new WeakMap<readonly SheetRow[], NamedHeader | undefined>()

/** Finds the row with a name column and the most known columns. */
export function findNamedHeader(rows: readonly SheetRow[]): NamedHeader | undefined {
  if (!namedHeaderCache.has(rows)) {
    namedHeaderCache.set(rows, searchNamedHeader(rows))
  }
  return namedHeaderCache.get(rows)
}

function searchNamedHeader(rows: readonly SheetRow[]): NamedHeader | undefined {
  // The data rows below a header repeat most of their values.
  const parseLabel = memoizeFunction(parseHeader)
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, index) => ({
    index,
    isTitle: countFilledCells(row) === 1,
    matchCount: countHeaderMatches(row.cells.map(parseLabel)),
  }))
  return sortBy(
    candidates.filter(({ matchCount }) => matchCount > 0),
    ({ matchCount }) => -matchCount,
    ({ isTitle }) => Number(isTitle),
  )[0]
}

/** Returns 0 unless `headers` have a name column. "Den 3" is not counted, since data also has it. */
export function countHeaderMatches(headers: readonly Header[]): number {
  const matches = headers.filter(({ key, role }) => role && !/^den\d/.test(key))
  return matches.some(isNameHeader) ? matches.length : 0
}

/** Returns the index of the first row below the titles, which have one cell. */
export function findFirstTableIndex(rows: readonly SheetRow[]): number {
  return Math.max(
    0,
    rows.findIndex((row) => countFilledCells(row) > 1 || getCell(row, 0) === ''),
  )
}

/** Finds a header without a known name column: the first row, if it differs in kind from the rest. */
export function findOtherHeaderIndex(rows: readonly SheetRow[]): number | undefined {
  const index = findFirstTableIndex(rows)
  const [firstRow, ...dataRows] = rows.slice(index, index + HEADER_SEARCH_ROW_COUNT)
  const labels = firstRow?.cells.map((_cell, columnIndex) => getCell(firstRow, columnIndex)) ?? []
  const isHeader =
    (labels.length > 1 && labels.every(isCatalogAward)) ||
    hasColumnPerDen(labels, dataRows) ||
    parseHeaders(labels).some(({ index: columnIndex, label, role }) => {
      const values = listValues(dataRows, columnIndex)
      const isGridLabel =
        isCatalogAward(label) && !findRank(label) && isMajority(values, isStatusValue)
      return (
        isGridLabel || (label !== '' && !isDataValue(label) && (role || isNonTextColumn(values)))
      )
    })
  return isHeader ? index : undefined
}

/** "Ana,Lobos,Osos" also names two ranks, but the rows below it have dens too. */
function hasColumnPerDen(labels: readonly string[], dataRows: readonly SheetRow[]): boolean {
  const ranks = new Set(labels.flatMap((label) => findRank(findDenHeading(label, []) ?? '') ?? []))
  return (
    ranks.size > 1 &&
    dataRows.length > 0 &&
    !labels.some((_label, index) => isDenColumn(listValues(dataRows, index), []))
  )
}

function listValues(rows: readonly SheetRow[], columnIndex: number): string[] {
  return rows.map((row) => getCell(row, columnIndex)).filter(Boolean)
}

/** Names and dens vary too much to tell a label from a value, but numbers and addresses do not. */
function isNonTextColumn(values: string[]): boolean {
  return isMajority(values, (value) => !canBeName(value) && !findDenName(value, []))
}

function isDataValue(text: string): boolean {
  return isStatusValue(text) || isCatalogAward(text) || findRank(text) !== undefined
}

/** True for a cell of a grid, as opposed to a name. */
export function isStatusValue(text: string): boolean {
  return !canBeName(text) || STATUS_PATTERN.test(text)
}
