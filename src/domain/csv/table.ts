import { isCatalogAward } from '../awards/awardNames'
import { findRank } from '../dens/denNames'
import { collapseWhitespace } from '../text'
import { countFilledCells, getCell, isBlank, isMajority, type SheetRow } from './cellValues'
import {
  countHeaderMatches,
  findFirstTableIndex,
  findNamedHeader,
  findOtherHeaderIndex,
  isStatusValue,
} from './findHeader'
import { type Header, isNameHeader, parseHeaders } from './headers'
import { MAX_COLUMN_COUNT, type Sheet } from './readSheet'

/** With `transposed`, each scout is a column, and the first column holds the labels. */
export type SheetShape = 'header' | 'noHeader' | 'transposed'

/** A sheet with one header per column. Labels are empty if it has no header row. */
export type Table = Sheet & {
  /** True if the header has a space after its delimiters, so that such a space means nothing. */
  hasPaddedCells: boolean
  headers: Header[]
  shape: SheetShape
  /** The row above the header, which may name the den of the first rows. */
  titleRow: SheetRow | undefined
}

const SAMPLE_ROW_COUNT = 200
const SAMPLE_VALUE_LENGTH = 200
const ADULT_GROUP_PATTERN = /^(parent|guardian|adult|mother|father)/i
const SCOUT_GROUP_PATTERN = /^(cub scout|scout|cub|child|youth|student|sibling)s?( #?\d)?/i

export function listShapes({ rows }: Sheet): SheetShape[] {
  return rows.length > MAX_COLUMN_COUNT
    ? ['header', 'noHeader']
    : ['header', 'noHeader', 'transposed']
}

function detectShape(sheet: Sheet): SheetShape {
  const matchCount = findNamedHeader(sheet.rows)?.matchCount ?? 0
  if (matchCount < 2 && listShapes(sheet).includes('transposed') && hasLabelColumn(sheet.rows)) {
    return 'transposed'
  }
  return matchCount > 0 || findOtherHeaderIndex(sheet.rows) !== undefined ? 'header' : 'noHeader'
}

export function buildTable(sheet: Sheet, shape: SheetShape = detectShape(sheet)): Table {
  if (shape === 'noHeader') {
    const headers = parseHeaders(Array(countColumns(sheet.rows)).fill(''))
    return { ...sheet, hasPaddedCells: false, headers, shape, titleRow: undefined }
  }
  const firstIndex = findFirstTableIndex(sheet.rows)
  const rows = shape === 'transposed' ? transposeRows(sheet.rows.slice(firstIndex)) : sheet.rows
  const headerIndex = shape === 'transposed' ? 0 : (findNamedHeader(rows)?.index ?? firstIndex)
  const titleRow = rows[headerIndex - 1]
  const labels = rows[headerIndex]?.cells ?? []
  const hasPaddedCells = labels.slice(1).some((label) => /^ +\S/.test(label))
  const headers = parseHeaders(addGroupLabels(labels.map(collapseWhitespace), titleRow))
  return { ...sheet, hasPaddedCells, headers, rows: rows.slice(headerIndex + 1), shape, titleRow }
}

/** Returns the first values of a column that are not blank. */
export function listSampleValues({ rows }: Table, columnIndex: number): string[] {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map((row) => getCell(row, columnIndex).slice(0, SAMPLE_VALUE_LENGTH))
    .filter((value) => !isBlank(value))
}

/** True if the first column has a roster's labels, or has awards beside a grid of marks. */
function hasLabelColumn(rows: readonly SheetRow[]): boolean {
  const wideRows = rows.filter((row) => countFilledCells(row) > 1)
  const marks = wideRows
    .filter((row) => isCatalogAward(getCell(row, 0)) && !findRank(getCell(row, 0)))
    .flatMap(({ cells }) => cells.slice(1).map(collapseWhitespace).filter(Boolean))
  const labels = new Set(wideRows.map((row) => getCell(row, 0)))
  return countHeaderMatches(parseHeaders([...labels])) > 1 || isMajority(marks, isStatusValue)
}

function transposeRows(rows: readonly SheetRow[]): SheetRow[] {
  const hasInvalidQuotes = rows.some((row) => row.hasInvalidQuotes)
  return Array.from({ length: countColumns(rows) }, (_value, index) => ({
    cells: rows.map(({ cells }) => cells[index] ?? ''),
    hasInvalidQuotes,
    rowNumber: index + 1,
  })).filter((row) => countFilledCells(row) > 0)
}

function countColumns(rows: readonly SheetRow[]): number {
  return rows.reduce((count, { cells }) => Math.max(count, cells.length), 0)
}

/** Under a row such as "Parent,,Scout,", a name label takes the group's label as a prefix. */
function addGroupLabels(labels: string[], groupRow: SheetRow | undefined): string[] {
  const groups = groupRow?.cells.map(collapseWhitespace) ?? []
  const hasGroup = (pattern: RegExp): boolean => groups.some((group) => pattern.test(group))
  if (!hasGroup(SCOUT_GROUP_PATTERN) || !hasGroup(ADULT_GROUP_PATTERN)) {
    return labels
  }
  let group = ''
  return parseHeaders(labels).map((header) => {
    group = groups[header.index] || group
    const prefix = SCOUT_GROUP_PATTERN.exec(group)?.[0] ?? group
    return isNameHeader(header) || header.role === 'lastName'
      ? `${prefix} ${header.label}`.trim()
      : header.label
  })
}
