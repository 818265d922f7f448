import { findRank } from '../dens/denNames'
import { collapseWhitespace, type FullName, isInitial, splitFullName } from '../scouts/names'
import type { ScoutRow } from '../scouts/roster'
import { normalizeText } from '../text'
import { createScoutRow } from './createScoutRow'
import { CsvError } from './CsvError'
import { checkScoutCount, parseRosterCsv } from './parseRosterCsv'
import { findDelimiter } from './readScoutTable'

const LIST_MARKER = /^\s*(\d+[.)]|[-–•*]+)/
const PART_SEPARATOR = /[;\t()]|,(?! ?(?:jr|sr|ii|iii|iv)\b)| [-–—] /i
const LAST_COMMA_FIRST = /^\s*[^\s,]+, /
const NON_NAME_CHARACTER = /[\d@:/]/

/**
 * Parses pasted text: a table with a header, or one scout per line with an optional den after the
 * name. A line that holds only a den applies to the lines below it. Throws CsvError.
 */
export function parseRosterList(text: string, knownDens: readonly string[]): ScoutRow[] {
  if (findDelimiter(text)) {
    return parseRosterCsv(text)
  }
  const rows: ScoutRow[] = []
  let headingDen = ''
  for (const [index, markedLine] of text.split(/\r\n?|\n/).entries()) {
    const line = markedLine.replace(LIST_MARKER, '')
    const parts = line.split(PART_SEPARATOR).map(collapseWhitespace).filter(Boolean)
    const den = parseDen(parts.at(-1) ?? '', knownDens)
    const nameParts = den ? parts.slice(0, -1) : parts
    if (nameParts.length > 0) {
      const name = parseName(nameParts, line, index + 1)
      rows.push(createScoutRow(name, den ?? headingDen, index + 1))
    } else if (den) {
      headingDen = den
    }
  }
  return checkScoutCount(rows)
}

function parseDen(part: string, knownDens: readonly string[]): string | undefined {
  const text = part.replace(/:$/, '')
  const isDen =
    findRank(text) ||
    /^den\b|\b(den|patrol)$/i.test(text) ||
    knownDens.some((name) => normalizeText(name) === normalizeText(text))
  return isDen ? text : undefined
}

/** Throws if the order of `parts` is ambiguous, because a guess could store a last name. */
function parseName(parts: string[], line: string, rowNumber: number): FullName {
  const [firstPart = '', secondPart = ''] = parts
  if (parts.length <= 2 && !NON_NAME_CHARACTER.test(firstPart + secondPart)) {
    if (isInitial(secondPart)) {
      return { firstName: firstPart, lastName: secondPart }
    }
    if (parts.length === 1 || LAST_COMMA_FIRST.test(line)) {
      return splitFullName(parts.join(', '))
    }
  }
  throw new CsvError('unrecognizedLine', { rowNumber })
}
