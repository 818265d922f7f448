// Metro inlines the require of a named import, so the parser loads on first use.
import { parse } from 'papaparse'

import { sortBy } from '../collections'
import { getLeadingText, type SheetRow } from './cellValues'
import { CsvError } from './CsvError'
import { findNamedHeader, findOtherHeaderIndex } from './findHeader'
import { readAwardLists } from './readAwardLists'
import { readListRows } from './readListRows'

export const MAX_COLUMN_COUNT = 1000

// Tab is first, so that a one-column file is not split at the comma of "Last, First".
const DELIMITERS = ['\t', ';', '|', ',']
const SAMPLE_LENGTH = 20_000
const SECTION_MARKER = /^\W*(adult|youth|den chief)\s+members\W*$/i

/** The cells of a file or of pasted text. They hold personal data, so they are never stored. */
export type Sheet = {
  /** True for a section of a roster report, whose rows run past the end of its header. */
  isSection: boolean
  /** The names of the pack's dens, which may appear as headings. */
  knownDens: readonly string[]
  /** Blank rows are omitted. */
  rows: SheetRow[]
}

/** Throws CsvError if `text` is not delimited text. */
function readSheet(text: string, knownDens: readonly string[] = []): Sheet {
  if (text.includes('\0')) {
    throw new CsvError('encoding')
  }
  const rows = splitRows(text, findDelimiter(text.slice(0, SAMPLE_LENGTH)))
  if (rows.length === 0) {
    throw new CsvError('empty')
  }
  if (rows.some(({ cells }) => cells.length > MAX_COLUMN_COUNT)) {
    throw new CsvError('tooManyColumns', { limit: MAX_COLUMN_COUNT })
  }
  const youthRows = findYouthSection(rows)
  return { isSection: youthRows !== undefined, knownDens, rows: youthRows ?? rows }
}

/** Like readSheet, but text without a header may also be a list with one scout on each line. */
export function readRosterSheet(text: string, knownDens: readonly string[] = []): Sheet {
  const sheet = readSheet(text, knownDens)
  const hasHeader = findNamedHeader(sheet.rows) || findOtherHeaderIndex(sheet.rows) !== undefined
  return hasHeader ? sheet : { ...sheet, rows: readListRows(text, knownDens) ?? sheet.rows }
}

/** Like readSheet, but awards or scouts may also be headings, each with a list of the other. */
export function readAwardSheet(text: string, knownDens: readonly string[] = []): Sheet {
  const sheet = readSheet(text, knownDens)
  return { ...sheet, rows: readAwardLists(sheet.rows, knownDens) ?? sheet.rows }
}

/**
 * Returns the delimiter that yields the best header, or else the first that splits most rows. Papa
 * Parse's own guess reads ten rows, which may all be title rows.
 */
function findDelimiter(sample: string): string {
  // All delimiters that the sample lacks give the same rows, so only the first is tried.
  const absentDelimiter = DELIMITERS.find((delimiter) => !sample.includes(delimiter))
  const delimiters = DELIMITERS.filter(
    (delimiter) => delimiter === absentDelimiter || sample.includes(delimiter),
  )
  const candidates = delimiters.map((delimiter) => {
    const rows = splitRows(sample, delimiter)
    const header = findNamedHeader(rows)
    const splitFraction = rows.filter(({ cells }) => cells.length > 1).length / rows.length
    return {
      delimiter,
      matchCount: header?.matchCount ?? 0,
      width: header ? rows[header.index]!.cells.length : Math.min(splitFraction || 0, 0.5),
    }
  })
  return sortBy(
    candidates,
    ({ matchCount }) => -matchCount,
    ({ width }) => -width,
  )[0]!.delimiter
}

function splitRows(text: string, delimiter: string): SheetRow[] {
  // Papa Parse reads a quotation mark as text unless it directly follows the delimiter.
  const paddedQuotePattern = new RegExp(
    `(^|[${delimiter}]) +(?="([^"\\n]|""){0,1000}" *([${delimiter}]|$))`,
    'gm',
  )
  const normalizedText = text.replace(/\r\n?/g, '\n')
  const unpaddedText = text.includes(' "')
    ? normalizedText.replace(paddedQuotePattern, '$1')
    : normalizedText
  const { data, errors } = parse<string[]>(unpaddedText, { delimiter, newline: '\n' })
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
function findYouthSection(rows: SheetRow[]): SheetRow[] | undefined {
  const markers = rows.map((row) => SECTION_MARKER.exec(getLeadingText(row))?.[1]?.toLowerCase())
  if (!markers.some(Boolean)) {
    return undefined
  }
  if (!markers.includes('youth')) {
    throw new CsvError('noScouts')
  }
  const startIndex = markers.indexOf('youth') + 1
  const endIndex = markers.findIndex((marker, index) => index >= startIndex && marker)
  return rows.slice(startIndex, endIndex === -1 ? undefined : endIndex)
}
