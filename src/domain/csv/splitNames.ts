import { isInitial, removeSuffix, startsWithParticle } from '../scouts/names'
import { collapseWhitespace } from '../text'
import { canBeName, COMMA_OUTSIDE_PARENTHESES, isMajority } from './cellValues'
import { isPluralHeader } from './headers'
import { listSampleValues, type Table } from './table'

/**
 * What one comma means in a column: "Last, First", two scouts, or whichever each cell suggests.
 * With `likelyList`, the cells could also be "Last, First".
 */
type CommaStyle = 'lastFirst' | 'likelyList' | 'list' | 'unknown'

const SEPARATOR = /(?:[;&+/]| and )(?![^()]{0,100}\))/i
const LAST_FIRST_LABEL = /(?:last(?: name)?|apellidos?(?: y)?)( ?\/ ?| )(?:first|nombre)/i
const UPPERCASE_LAST_NAME = /^((?:[\p{Lu}'’-]{2,} )*[\p{Lu}'’-]{3,}) (\p{Lu}\p{Ll}[^,]*)$/u

export function detectCommaStyle(table: Table, nameColumn: number): CommaStyle {
  const values = listSampleValues(table, nameColumn)
  const partLists = values.map(splitAtCommas)
  const hasLongList = partLists.some((parts) => parts.length > 2 && parts.every(isSingleName))
  if (isMajority(values, (value) => /^[^ ,]+ ?,[^,]+$/.test(value))) {
    return hasOneRowPerAward(table, nameColumn) && partLists.flat().every(isSingleName)
      ? 'likelyList'
      : 'lastFirst'
  }
  return hasLongList || isMajority(values, (value) => !/[ ,]/.test(value)) ? 'list' : 'unknown'
}

/** Returns the lines of a name cell that may hold scouts, with a wrapped name as one line. */
export function listNameLines(cell: string): string[] {
  const [firstLine = '', ...otherLines] = cell.split('\n').map(collapseWhitespace).filter(Boolean)
  const isNote = (line: string): boolean =>
    !canBeName(line.replace(/^\d+[.)] |\([^()]*\)/g, '') || line) ||
    (startsInLowercase(line) && !startsInLowercase(firstLine) && !startsWithParticle(line))
  const lines = [firstLine, ...otherLines.filter((line) => !isNote(line.replace(/^and /, '')))]
  return lines.length === 2 && !lines.every(hasSeveralWords) ? [lines.join(' ')] : lines
}

/** Adds the comma of "Last, First" where the column's `label`, or "ROOKWOOD Ava", shows that order. */
export function insertNameComma(line: string, label: string): string {
  const separator = LAST_FIRST_LABEL.exec(label)?.[1]
  if (separator === undefined || line.includes(',')) {
    return line.replace(UPPERCASE_LAST_NAME, '$1, $2')
  }
  return line.replace(separator === ' ' ? / (?=\S\S+( \p{L}\.?)?$)/u : / ?\/ ?/, ', ')
}

/** Returns the text of each scout in one line of a cell. */
export function splitNames(line: string, style: CommaStyle): string[] {
  // "Ava, Ben and Isla" is a list.
  const lineStyle = style === 'unknown' && / and /i.test(line) ? 'list' : style
  return line.split(SEPARATOR).flatMap((entry) => {
    const parts = splitAtCommas(collapseWhitespace(entry))
    return isLastCommaFirst(parts, lineStyle) ? [parts.join(', ')] : parts
  })
}

/** True for a sheet such as "Award, Scouts" in which no award repeats. */
function hasOneRowPerAward(table: Table, nameColumn: number): boolean {
  const awardHeader = table.headers.slice(0, nameColumn).find(({ role }) => role === 'award')
  const awards = awardHeader && listSampleValues(table, awardHeader.index)
  return isPluralHeader(table.headers[nameColumn]) && new Set(awards).size === table.rows.length
}

function isLastCommaFirst(parts: string[], style: CommaStyle): boolean {
  const [firstPart = '', secondPart = ''] = parts
  if (parts.length !== 2 || style !== 'unknown') {
    return style === 'lastFirst' && (parts.length === 2 || isInitial(parts[2] ?? ''))
  }
  const endsWithInitial = isInitial(firstPart.split(' ').at(-1)!)
  return (
    !endsWithInitial &&
    (startsWithParticle(firstPart) || !hasSeveralWords(firstPart) || !hasSeveralWords(secondPart))
  )
}

function splitAtCommas(text: string): string[] {
  return removeSuffix(text).split(COMMA_OUTSIDE_PARENTHESES).map(collapseWhitespace).filter(Boolean)
}

function isSingleName(text: string): boolean {
  return !hasSeveralWords(text) && !isInitial(text)
}

function hasSeveralWords(text: string): boolean {
  return text.includes(' ')
}

function startsInLowercase(text: string): boolean {
  return /^\p{Ll}/u.test(text)
}
