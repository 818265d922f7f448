import { memoizeFunction } from '../memoizeFunction'
import { collapseWhitespace } from '../text'

export type SheetRow = {
  cells: string[]
  hasInvalidQuotes?: boolean
  /** One-based, as a spreadsheet numbers it. */
  rowNumber: number
}

export const MAX_CELL_LENGTH = 5000
export const COMMA_OUTSIDE_PARENTHESES = /,(?![^()]{0,100}\))/

const BLANK_PATTERN = /^(#?n\/a|none|null|tb[ad]|unknown|[-–—?.]*)$/i
const NO_PATTERN = /^(0|n|no|false|pending|pendiente|not\b.*|☐)$/i
const YES_PATTERN =
  /^(1|x+|y|yes|s[ií]|true|ok|done|earned|completed?|approved|100 ?%|[✓✔☑✅√•*]\ufe0f?)$/i
const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*'
// The second form is a spreadsheet's serial number, or YYYYMMDD.
const DATE_PATTERN = new RegExp(
  `^\\d{1,4}[-/.]\\d\\d?[-/.]\\d|^\\d{5}(\\d{3})?$|\\b${MONTH}\\.?[ -]\\d|\\d[ -]${MONTH}\\b`,
  'i',
)
const NON_NAME_PATTERN = /[\d@:=<>]/
const LETTER_PATTERN = /\p{L}/u
// In uppercase, or in a text without capitals, either letter may be an initial.
const SPANISH_CONJUNCTION_PATTERN = / y (?=\p{Lu})| e (?=[IÍ]|H[IÍií])/gu

/** Returns '' for an undefined `columnIndex`. */
export function getCell({ cells }: SheetRow, columnIndex: number | undefined): string {
  return collapseWhitespace(cells[columnIndex ?? -1] ?? '')
}

export function getLeadingText({ cells }: SheetRow): string {
  return collapseWhitespace(cells.find((cell) => cell.trim() !== '') ?? '')
}

export function countFilledCells({ cells }: SheetRow): number {
  return cells.filter((cell) => cell.trim() !== '').length
}

/** Also true for a placeholder such as "n/a". */
export function isBlank(text: string): boolean {
  return text === 'NA' || BLANK_PATTERN.test(text)
}

export function isNo(text: string): boolean {
  return NO_PATTERN.test(text)
}

export function isYes(text: string): boolean {
  return YES_PATTERN.test(text)
}

/** True for any value, such as a date or initials, that is not blank and does not mean no. */
export function isSet(text: string): boolean {
  return !isBlank(text) && !isNo(text)
}

/** True for a checkmark or a date. "3/5" is neither, since it may count requirements. */
export function isMark(text: string): boolean {
  const [, month, day] = /^(\d\d?)\/(\d\d?)$/.exec(text) ?? []
  return isYes(text) || DATE_PATTERN.test(text) || Number(month) >= Number(day) || Number(day) > 9
}

export function canBeName(text: string): boolean {
  return LETTER_PATTERN.test(text) && !NON_NAME_PATTERN.test(text)
}

/** Returns "Ana and Luis" for "Ana y Luis". */
export function translateConjunctions(text: string): string {
  return text.replace(SPANISH_CONJUNCTION_PATTERN, ' and ')
}

export function isMajority(texts: readonly string[], matches: (text: string) => unknown): boolean {
  return texts.filter(memoizeFunction(matches)).length > texts.length / 2
}
