import { isAdventure, isCatalogAward } from '../awards/awardNames'
import { collapseWhitespace } from '../text'
import { getCell, getLeadingText, type SheetRow } from './cellValues'
import { findDenHeading } from './denCells'
import { findFirstTableIndex, findNamedHeader, isStatusValue } from './findHeader'
import { parseHeaders } from './headers'
import { splitAwards } from './splitAwards'

const MAX_LIST_ROW_COUNT = 1000
const MAX_LINE_LENGTH = 1000
const LIST_MARKER = /^\s*(\d+[.)]|[-–•*]+) /
const HEADING_SUFFIX = /( \(\d+\))?:?$/
const LABELED_LINE = /^(.+?)(?::| [-–—]) (.+)/
// A pack's own awards are not in the catalog.
const OWN_AWARD_PATTERN =
  /^((best|most|top) |[^,]*\b(attendance|award|badge|certificate|chip|derby|loop|medal|patch|pin|seller|trophy)\b)[^,]*$/i
const TITLE_PATTERN = /\b(awards|advancements?|meeting|night|pack \d+|20\d\d)\b/i

/** An item has a bullet or an indent, or follows a label on its line. */
type ListLine = SheetRow & { isItem: boolean; kind: 'award' | 'den' | 'other' }

/**
 * Rewrites lists of scouts under awards, or of awards under scouts, as rows that each have both.
 * Returns undefined if `rows` are no such lists.
 */
export function readAwardLists(
  rows: SheetRow[],
  knownDens: readonly string[],
): SheetRow[] | undefined {
  const canBeList =
    rows.length <= MAX_LIST_ROW_COUNT &&
    rows.every((row) => !row.hasInvalidQuotes && row.cells.join().length <= MAX_LINE_LENGTH)
  if (!canBeList) {
    return undefined
  }
  const headerIndex = findNamedHeader(rows)?.index ?? -1
  const header = rows[headerIndex]
  if (!header) {
    return readColumnLists(rows.slice(findFirstTableIndex(rows))) ?? readOutline(rows, knownDens, 1)
  }
  if (
    parseHeaders(header.cells).some(({ label, role }) => role === 'award' || isAdventure(label))
  ) {
    return undefined
  }
  const dataRows = readOutline(rows.slice(headerIndex + 1), knownDens, header.cells.length)
  return dataRows && [{ ...header, cells: [...header.cells, ''] }, ...dataRows]
}

/** Reads columns that each have an award above its scouts. */
function readColumnLists([labelRow, ...rows]: SheetRow[]): SheetRow[] | undefined {
  const entries = rows.flatMap(({ cells, rowNumber }) =>
    cells
      .map((name, index) => ({ award: getCell(labelRow!, index), name: name.trim(), rowNumber }))
      .filter(({ name }) => name !== ''),
  )
  const awards = [...new Set(entries.map(({ award }) => award))]
  const isList =
    awards.length > 1 &&
    awards.every(isAward) &&
    awards.some(isAdventure) &&
    entries.every(({ name }) => !isStatusValue(name) && !hasAdventure(name))
  return isList
    ? entries.map(({ award, name, rowNumber }) => ({ cells: [name, award], rowNumber }))
    : undefined
}

/** The award becomes a last column, with an index of at least `minAwardIndex`. */
function readOutline(
  rows: SheetRow[],
  knownDens: readonly string[],
  minAwardIndex: number,
): SheetRow[] | undefined {
  const allLines = rows.flatMap((row) => splitLine(joinSentence(row, knownDens), knownDens))
  const lines = allLines.slice(allLines.findIndex((line) => !isTitle(line)))
  const entries = lines.filter(({ kind }) => kind !== 'den')
  const hasItems = !entries[0]?.isItem && entries.some(({ isItem }) => isItem)
  const hasAwardHeadings = hasItems
    ? entries.some((line) => !line.isItem && hasAdventure(getLeadingText(line)))
    : entries[0]?.kind === 'award'
  const isHeading = ({ isItem, kind }: ListLine): boolean =>
    hasItems ? !isItem : (kind === 'award') === hasAwardHeadings
  const adventureLines = entries.filter(({ cells }) => cells.some(hasAdventure))
  const isOutline =
    adventureLines.length > 0 &&
    adventureLines.every(
      (line) => isHeading(line) === hasAwardHeadings && (line.isItem || line.kind === 'award'),
    ) &&
    (hasItems || (!isHeading(entries.at(-1)!) && !hasUnknownHeading(lines, isHeading)))
  if (!isOutline) {
    return undefined
  }
  const awardIndex = Math.max(minAwardIndex, ...lines.map(({ cells }) => cells.length))
  let heading = entries[0]!
  return lines.flatMap((line): SheetRow[] => {
    if (line.kind === 'den') {
      return [line]
    }
    if (isHeading(line)) {
      heading = line
      return []
    }
    const [awardLine, scoutLine] = hasAwardHeadings ? [heading, line] : [line, heading]
    const cells = Array.from({ length: awardIndex }, (_cell, index) => scoutLine.cells[index] ?? '')
    return [{ cells: [...cells, getLeadingText(awardLine)], rowNumber: line.rowNumber }]
  })
}

/** True if a blank row ends one list, and the next has a first line that is not a known heading. */
function hasUnknownHeading(lines: ListLine[], isHeading: (line: ListLine) => boolean): boolean {
  const isEntry = (line: ListLine | undefined): line is ListLine =>
    line !== undefined && line.kind !== 'den' && !isHeading(line)
  return lines.some((line, index) => {
    const previous = lines[index - 1]
    return (
      isEntry(line) &&
      isEntry(previous) &&
      previous.rowNumber < line.rowNumber - 1 &&
      lines[index + 1]?.rowNumber === line.rowNumber + 1
    )
  })
}

/** Restores a line such as "Bobcat: Ava R, Ben K", whose commas were read as delimiters. */
function joinSentence(row: SheetRow, knownDens: readonly string[]): SheetRow {
  const isSentence = row.cells
    .slice(1)
    .every((cell) => cell.startsWith(' ') && !findDenHeading(cell.trim(), knownDens))
  return isSentence ? { ...row, cells: [row.cells.join()] } : row
}

/** "Bobcat: Ava R" is two lines, of which the second is an item. */
function splitLine(row: SheetRow, knownDens: readonly string[]): ListLine[] {
  const buildLine = (cells: string[], isItem: boolean): ListLine => ({
    cells,
    isItem,
    kind: getLineKind(cells, knownDens),
    rowNumber: row.rowNumber,
  })
  const cells = row.cells.map((cell) => cell.replace(LIST_MARKER, '').replace(HEADING_SUFFIX, ''))
  const [, label, items] = (cells.length === 1 && LABELED_LINE.exec(cells[0]!.trim())) || []
  if (label && items && getLineKind(cells, knownDens) !== 'den' && !isCatalogAward(cells[0]!)) {
    return [buildLine([label], false), buildLine([items], true)]
  }
  return [buildLine(cells, getCell(row, 0) === '' || LIST_MARKER.test(row.cells[0]!))]
}

function getLineKind(cells: string[], knownDens: readonly string[]): ListLine['kind'] {
  const [text = '', ...otherTexts] = cells.map(collapseWhitespace).filter(Boolean)
  if (otherTexts.length === 0 && findDenHeading(text, knownDens)) {
    return 'den'
  }
  if (otherTexts.length === 0 && splitAwards(text).every(isAward)) {
    return 'award'
  }
  return 'other'
}

function isTitle({ cells }: ListLine): boolean {
  return TITLE_PATTERN.test(cells[0]!) && !cells.some(hasAdventure)
}

function isAward(text: string): boolean {
  return isCatalogAward(text) || OWN_AWARD_PATTERN.test(text)
}

function hasAdventure(text: string): boolean {
  return splitAwards(text).some(isAdventure)
}
