// Metro inlines the require of a named import, so the parser loads on first use.
import { parse } from 'papaparse'

import { groupBy, sortBy } from '../collections'
import { collapseWhitespace } from '../scouts/names'
import { type ColumnIndexes, type ColumnName, findColumnIndexes, hasNameColumn } from './columns'
import { CsvError } from './CsvError'

// Tab is first, so that a one-column file is not split at the comma of "Last, First".
const DELIMITERS = ['\t', ',', ';', '|']
const HEADER_SEARCH_ROW_COUNT = 50
const HEADER_SEARCH_LENGTH = 20_000
const SECTION_MARKER = /^\W*(adult|youth|den chief)\s+members\W*$/i
const TOTAL_LABEL = /^(grand |sub)?totals?\b/i

export type TableRow = {
  /** One-based, as a spreadsheet numbers it. */
  rowNumber: number
  /** Returns '' if the table has no such column. */
  getCell: (columnName: ColumnName) => string
}

type ScoutTable = { columns: ColumnIndexes; rows: TableRow[] }
type RawRow = { cells: string[]; hasInvalidQuotes: boolean; rowNumber: number }
type Header = RawRow & { columns: ColumnIndexes; matchCount: number }

/** Returns the data rows of a table with a name column. Throws CsvError if `text` has none. */
export function readScoutTable(text: string): ScoutTable {
  if (text.includes('\0') || text.includes('\ufffd')) {
    throw new CsvError('encoding')
  }
  if (text.trim() === '') {
    throw new CsvError('empty')
  }
  const delimiter = findDelimiter(text)
  if (!delimiter) {
    throw new CsvError('noNameColumn')
  }
  const allRows = splitRows(text, delimiter)
  const youthRows = findYouthSection(allRows)
  const rows = youthRows ?? allRows
  const header = findHeader(rows)
  if (!header) {
    throw new CsvError('noScouts')
  }
  const dataRows = rows.filter((row) => isDataRow(row, header))
  // A youth section repeats its guardian columns past the end of the header.
  dataRows.forEach((row) => checkRow(row, youthRows ? Infinity : header.cells.length))
  return {
    columns: header.columns,
    rows: appendDenNumbers(dataRows.map((row) => createTableRow(row, header))),
  }
}

/**
 * Returns the delimiter that yields the best header, or undefined if none yields a header.
 * Papa Parse's own guess reads ten rows, which may all be title rows.
 */
export function findDelimiter(text: string): string | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const header = findHeader(splitRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter))
    return header ? [{ delimiter, header }] : []
  })
  return sortBy(
    candidates,
    ({ header }) => -header.matchCount,
    ({ header }) => -header.cells.length,
  )[0]?.delimiter
}

/** Returns the rows that are not blank. */
function splitRows(text: string, delimiter: string): RawRow[] {
  const { data, errors } = parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    newline: '\n',
  })
  const invalidIndexes = new Set(errors.map(({ row }) => row))
  return data
    .map((cells, index) => ({
      cells,
      hasInvalidQuotes: invalidIndexes.has(index),
      rowNumber: index + 1,
    }))
    .filter((row) => getLeadingText(row) !== '')
}

/** Returns undefined unless `rows` are a roster report with section markers. */
function findYouthSection(rows: RawRow[]): RawRow[] | undefined {
  const markers = rows.map((row) => SECTION_MARKER.exec(getLeadingText(row))?.[1]?.toLowerCase())
  if (!markers.includes('youth')) {
    return markers.some(Boolean) ? [] : undefined
  }
  const startIndex = markers.indexOf('youth') + 1
  const endIndex = markers.findIndex((marker, index) => index >= startIndex && marker)
  return rows.slice(startIndex, endIndex === -1 ? undefined : endIndex)
}

function findHeader(rows: RawRow[]): Header | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).flatMap((row) => {
    const columns = findColumnIndexes(row.cells)
    const matchCount = Object.keys(columns).length
    return hasNameColumn(columns) ? [{ ...row, columns, matchCount }] : []
  })
  return sortBy(candidates, ({ matchCount }) => -matchCount)[0]
}

function isDataRow(row: RawRow, header: Header): boolean {
  const repeatsHeader = header.cells.every((cell, index) => cell === row.cells[index])
  return (
    row.rowNumber > header.rowNumber && !repeatsHeader && !TOTAL_LABEL.test(getLeadingText(row))
  )
}

/** Rejects a row whose cells may have shifted, which could put a last name in any column. */
function checkRow({ cells, hasInvalidQuotes, rowNumber }: RawRow, maxCellCount: number): void {
  if (hasInvalidQuotes) {
    throw new CsvError('invalidQuotes', { rowNumber })
  }
  if (cells.slice(maxCellCount).some((cell) => cell.trim() !== '')) {
    throw new CsvError('extraCells', { rowNumber })
  }
}

function createTableRow({ cells, rowNumber }: RawRow, { columns }: Header): TableRow {
  return {
    rowNumber,
    getCell: (columnName) => collapseWhitespace(cells[columns[columnName] ?? -1] ?? ''),
  }
}

/** Appends the den number to a den name that has several, which would otherwise be one den. */
function appendDenNumbers(rows: TableRow[]): TableRow[] {
  const numberedRows = rows.filter((row) => row.getCell('den') && row.getCell('denNumber'))
  const ambiguousRows = new Set(
    [...groupBy(numberedRows, (row) => row.getCell('den').toLowerCase()).values()]
      .filter((denRows) => new Set(denRows.map((row) => row.getCell('denNumber'))).size > 1)
      .flat(),
  )
  return rows.map((row) => {
    const den = `${row.getCell('den')} ${row.getCell('denNumber')}`
    return ambiguousRows.has(row)
      ? { ...row, getCell: (columnName) => (columnName === 'den' ? den : row.getCell(columnName)) }
      : row
  })
}

function getLeadingText({ cells }: RawRow): string {
  return cells.find((cell) => cell.trim() !== '')?.trim() ?? ''
}
