import { isCatalogAward } from '../awards/awardNames'
import { removeSuffix, startsWithParticle } from '../scouts/names'
import { canBeName, countFilledCells, getCell, getLeadingText, type SheetRow } from './cellValues'
import { CsvError } from './CsvError'
import { findDenHeading, findDenName, findExpectedDen, isJointHeading } from './denCells'
import { isOmittedGroup } from './memberFilter'
import type { ScoutColumns } from './scoutColumns'
import type { Table } from './table'

/** `heading` is the den or group that the nearest heading row above names, or ''. */
export type DataRow = SheetRow & { heading: string }

const TOTAL_LABEL = /^(grand |sub)?totals?\b/i
const DITTO_PATTERN = /^(same( as above)?|ditto|["“”〃^]|'')$/i
const SINGULAR_SPANISH_HEADING = /^(tigre|lobo|oso)$/i
const SCOUTS_HEADING =
  /^(cub |active |current |new )?(scouts|cubs|youth):?$|^(unassigned|no den|sin den|sin asignar):?$/i

/** Omits headings, repeated headers and totals. Throws CsvError for a row that may have shifted. */
export function listDataRows(table: Table, columns: ScoutColumns, awardColumn?: number): DataRow[] {
  const nameHeader = table.headers[columns.name ?? -1]
  if (!nameHeader) {
    throw new CsvError('noNameColumn')
  }
  const nameLabel = nameHeader.label.toLowerCase()
  const repeatsHeader = (row: SheetRow): boolean =>
    nameLabel !== '' && getCell(row, columns.name).toLowerCase() === nameLabel

  /** A heading has a den or a group in its first filled cell, and no scout or award in another. */
  function readHeading(row: SheetRow): string | undefined {
    const index = row.cells.findIndex((cell) => cell.trim() !== '')
    const hasOtherData = [columns.name, columns.lastName, awardColumn].some(
      (other) => other !== undefined && other !== index && row.cells[other]?.trim(),
    )
    const isHeadingColumn =
      index === columns.name ||
      index === columns.lastName ||
      (countFilledCells(row) === 1 && (index === 0 || index !== awardColumn))
    return isHeadingColumn && !hasOtherData ? parseHeading(table, row, index, columns) : undefined
  }

  const rows: DataRow[] = []
  let heading =
    (table.titleRow && countFilledCells(table.titleRow) === 1 && readHeading(table.titleRow)) || ''
  let scoutHeading = heading
  for (const row of table.rows) {
    if (row.hasInvalidQuotes) {
      throw new CsvError('invalidQuotes', { rowNumber: row.rowNumber })
    }
    const rowHeading = readHeading(row)
    if (rowHeading !== undefined) {
      heading = rowHeading
      scoutHeading = isOmittedGroup(heading) ? scoutHeading : heading
    } else if (repeatsHeader(row)) {
      // "Scout name" ends a table that began with a header such as "Leader name".
      heading = nameHeader.namesScout && /name/i.test(heading) ? scoutHeading : heading
    } else if (!TOTAL_LABEL.test(getLeadingText(row))) {
      const cells =
        table.shape === 'header'
          ? alignCells(table, row, columns, awardColumn)
          : joinAwardList(row, columns, awardColumn)
      rows.push({ cells, heading, rowNumber: row.rowNumber })
    }
  }
  return rows
}

/**
 * Copies each value of `columnIndexes` into the blank rows that continue its row, as merged cells
 * need. A sheet that repeats a value in consecutive rows does not rely on that, and is unchanged.
 */
export function fillDown(
  rows: DataRow[],
  columnIndexes: (number | undefined)[],
  continuesRow = isDirectlyBelow,
): DataRow[] {
  const indexes = columnIndexes.filter((index) => index !== undefined)
  const getKey = (row: DataRow): string =>
    indexes.map((index) => row.cells[index]?.trim().replace(DITTO_PATTERN, '') ?? '').join('')
  if (
    rows.some(
      (row, index) => index > 0 && getKey(row) !== '' && getKey(row) === getKey(rows[index - 1]!),
    )
  ) {
    return rows
  }
  const filledRows: DataRow[] = []
  for (const row of rows) {
    const previous = filledRows.at(-1)
    const cells = [...row.cells]
    if (getKey(row) === '' && previous?.heading === row.heading && continuesRow(row, previous)) {
      indexes.forEach((index) => (cells[index] = previous.cells[index] ?? ''))
    }
    filledRows.push({ ...row, cells })
  }
  return filledRows
}

export function isDirectlyBelow(row: DataRow, previous: DataRow): boolean {
  return row.rowNumber === previous.rowNumber + 1
}

function parseHeading(
  table: Table,
  row: SheetRow,
  index: number,
  { den, lastName }: ScoutColumns,
): string | undefined {
  const text = getCell(row, index)
  const isAlone = countFilledCells(row) === 1
  if (SCOUTS_HEADING.test(text) || (isAlone && isJointHeading(text, table.knownDens))) {
    return ''
  }
  if (isOmittedGroup(text)) {
    return text
  }
  const canBeLastName =
    index === lastName ? index > 0 || !isAlone : !isAlone && getCell(row, den) !== ''
  if (canBeLastName) {
    return findDenName(text, table.knownDens)
  }
  return isAlone && isHeadingExpected(table, row)
    ? findExpectedDen(text, table.knownDens)
    : findDenHeading(text, table.knownDens)
}

/** "León" is a den above the header, or in the first row before scouts and a heading like "Tigre". */
function isHeadingExpected({ rows, titleRow }: Table, row: SheetRow): boolean {
  const isSingularHeading = (other: SheetRow): boolean =>
    countFilledCells(other) === 1 && SINGULAR_SPANISH_HEADING.test(getLeadingText(other))
  return row === titleRow || (row === rows[0] && rows.findIndex(isSingularHeading) > 1)
}

/** Joins the cells of an unquoted "Last, First", and of an unquoted award in the last column. */
function alignCells(
  table: Table,
  row: SheetRow,
  columns: ScoutColumns,
  awardColumn?: number,
): string[] {
  const columnCount = table.headers.length
  let { cells } = row
  const startsWithSpace = (index: number): boolean => /^ \S/.test(cells[index] ?? '')
  if (hasSplitName(table, row, columns, awardColumn)) {
    // With a space after every comma, "Ava, Rookwood" may as well be first name first.
    if (!startsWithSpace(columns.name! + 1) || startsWithSpace(columns.name! + 2)) {
      throw new CsvError('extraCells', { rowNumber: row.rowNumber })
    }
    cells = joinCells(cells, columns.name!, columns.name! + 2)
  }
  if (awardColumn === columnCount - 1 && startsWithSpace(columnCount)) {
    cells = joinCells(cells, awardColumn, cells.length)
  }
  if (!table.isSection && cells.slice(columnCount).some((cell) => cell.trim() !== '')) {
    throw new CsvError('extraCells', { rowNumber: row.rowNumber })
  }
  return cells
}

/** Without a header, everything after the name in "Ava R, Ready, Set, Grow" is one award cell. */
function joinAwardList(
  { cells }: SheetRow,
  { den = 0, name = 0 }: ScoutColumns,
  awardColumn = -1,
): string[] {
  const isList = awardColumn > Math.max(den, name) && cells[awardColumn + 1]?.startsWith(' ')
  return isList && cells.slice(awardColumn + 1).every(canBeName)
    ? joinCells(cells, awardColumn, cells.length)
    : cells
}

/** True if a whole-name column has half of a name, and the next column seems to have the rest. */
function hasSplitName(
  table: Table,
  row: SheetRow,
  { lastName, name = 0 }: ScoutColumns,
  awardColumn?: number,
): boolean {
  if (lastName !== undefined || table.headers[name]?.role === 'firstName') {
    return false
  }
  const text = removeSuffix(getCell(row, name))
  if (text === '' || text.includes(',') || (text.includes(' ') && !startsWithParticle(text))) {
    return false
  }
  const isKnownValue = (value: string): boolean =>
    isCatalogAward(value) || findDenHeading(value, table.knownDens) !== undefined
  const nextText = getCell(row, name + 1)
  const followingText = getCell(row, name + 2)
  if (
    !canBeName(nextText) ||
    isKnownValue(nextText) ||
    (awardColumn === name + 1 && !followingText)
  ) {
    return false
  }
  const isShifted =
    ['award', 'den'].includes(table.headers[name + 1]?.role ?? '') &&
    !['award', 'den', 'grade', 'rank'].includes(table.headers[name + 2]?.role ?? '') &&
    isKnownValue(followingText)
  return isShifted || (!table.hasPaddedCells && row.cells[name + 1]!.startsWith(' '))
}

function joinCells(cells: string[], startIndex: number, endIndex: number): string[] {
  return [
    ...cells.slice(0, startIndex),
    cells.slice(startIndex, endIndex).join(','),
    ...cells.slice(endIndex),
  ]
}
