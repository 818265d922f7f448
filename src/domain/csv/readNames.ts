import {
  combineNameCells,
  type FullName,
  isInitial,
  listOtherReadings,
  splitFullName,
  startsWithParticle,
} from '../scouts/names'
import type { SheetScout } from '../scouts/roster'
import { collapseWhitespace } from '../text'
import {
  canBeName,
  getCell,
  isBlank,
  MAX_CELL_LENGTH,
  type SheetRow,
  translateConjunctions,
} from './cellValues'
import { checkCell } from './CsvError'
import { findDenHeading, splitDens } from './denCells'
import { isPluralHeader } from './headers'
import { isAdultName } from './memberFilter'
import type { ScoutColumns } from './scoutColumns'
import { detectCommaStyle, insertNameComma, listNameLines, splitNames } from './splitNames'
import type { Table } from './table'

export type ParsedName = FullName & {
  ambiguity?: SheetScout['ambiguity']
  den: string | undefined
  nickname: string | undefined
  otherReadings: FullName[]
}

const MAX_NAME_WORD_COUNT = 6
const MAX_LOWERCASE_WORD_COUNT = 2
// A list's number or bullet, or a footnote's asterisk.
const MARKER_PATTERN = /^(\d+[.)]|[-–•]) |[*†]/g
// A nickname or a den: in quotation marks, in parentheses, or after a dash.
const NOTE_PATTERN = /["“(]([^"“”()]*)["”)]| [-–—] (.*)/g
const TRAILING_PART_PATTERN = /^([^ ,]+ [^,]+), ?([^,]{2,})$/
const NON_NAME_WORD_PATTERN =
  /(^| )(absent|all|average|(head)?count|ditto|entire|every(body|one)|lista|present|roster|same|thanks?|tod[ao]s|totals?|whole)([ !]|$)/i

/** Returns a function that reads the names in one row's name cell. It throws CsvError. */
export function createNameReader(
  table: Table,
  columns: ScoutColumns,
): (row: SheetRow) => ParsedName[] {
  const { den: denColumn = -1, lastName: lastNameColumn, name: nameColumn = -1 } = columns
  const header = table.headers[nameColumn]
  const commaStyle = detectCommaStyle(table, nameColumn)

  function readLine(line: string, lastName: string): ParsedName[] {
    const orderedLine = lastName ? line : insertNameComma(line, header?.label ?? '')
    const lineStyle = orderedLine === line ? commaStyle : 'lastFirst'
    const texts = splitNames(orderedLine, lastName ? 'list' : lineStyle)
    const names = texts.flatMap((text) => parseName(text, lastName, table) ?? [])
    return lineStyle === 'likelyList' && !lastName ? setAmbiguity(names, 'singleName') : names
  }

  return (row) => {
    const cell = translateConjunctions(
      checkCell(row.cells[nameColumn] ?? '', MAX_CELL_LENGTH, row.rowNumber),
    )
    const lastNameCell = checkCell(getCell(row, lastNameColumn), MAX_CELL_LENGTH, row.rowNumber)
    const text = collapseWhitespace(cell)
    if (isBlank(text) || /^no$/i.test(text)) {
      return []
    }
    const lastName = text === lastNameCell ? '' : lastNameCell.replace(/^the /i, '')
    const names = listNameLines(cell).flatMap((line, index) => {
      const lineNames = readLine(encloseDen(line, table), lastName)
      // A later line may name a parent, unless the sheet shows that the cell has several scouts.
      const isScoutLine =
        index === 0 ||
        isPluralHeader(header) ||
        splitDens(row.cells[denColumn] ?? '').length > index
      return isScoutLine ? lineNames : setAmbiguity(lineNames, 'extraLine')
    })
    return /&| and /i.test(text) ? shareLastName(names) : names
  }
}

/** Returns undefined for text that is not a scout's name, such as a note below the table. */
function parseName(text: string, lastName: string, { knownDens }: Table): ParsedName | undefined {
  const notes = [...text.matchAll(NOTE_PATTERN)].map(
    ([, enclosed, trailing]) => enclosed ?? trailing ?? '',
  )
  const name = collapseWhitespace(text.replace(MARKER_PATTERN, '').replace(NOTE_PATTERN, ' '))
  if (!canBeName(name) || isPhrase(name) || isAdultName(text)) {
    return undefined
  }
  return {
    ...(lastName ? combineNameCells(name, lastName) : splitFullName(name)),
    den: notes.map((note) => findDenHeading(note, knownDens)).find(Boolean),
    nickname: notes.find((note) => !findDenHeading(note, knownDens)),
    otherReadings: lastName ? [] : listOtherReadings(name),
  }
}

/** Rewrites "Ava Rookwood, Wolf" as "Ava Rookwood (Wolf)", so that it is not read as "Last, First". */
function encloseDen(line: string, { knownDens }: Table): string {
  const [, name = '', den = ''] = TRAILING_PART_PATTERN.exec(line) ?? []
  return den && findDenHeading(den, knownDens) && !startsWithParticle(name)
    ? `${name} (${den})`
    : line
}

/** True for "All Wolves" and "Please send corrections to Dana". */
function isPhrase(text: string): boolean {
  const words = text.split(' ')
  const lowercaseWords = words.filter(
    (word) => /^\p{Ll}/u.test(word) && !startsWithParticle(`${word} `),
  )
  return (
    words.length > MAX_NAME_WORD_COUNT ||
    lowercaseWords.length > MAX_LOWERCASE_WORD_COUNT + Number(text === text.toLowerCase()) ||
    NON_NAME_WORD_PATTERN.test(text)
  )
}

function setAmbiguity(names: ParsedName[], ambiguity: ParsedName['ambiguity']): ParsedName[] {
  return names.map((name) => ({ ...name, ambiguity }))
}

/** "Tobin and Milo Farrow" have one last name. */
function shareLastName(names: ParsedName[]): ParsedName[] {
  const [lastName, ...otherLastNames] = names.map((name) => name.lastName).filter(Boolean)
  return lastName && !isInitial(lastName) && otherLastNames.length === 0
    ? names.map((name) => ({ ...name, lastName }))
    : names
}
