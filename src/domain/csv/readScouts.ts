import { groupBy } from '../collections'
import { MAX_DEN_LENGTH, MAX_FIRST_NAME_LENGTH } from '../limits'
import {
  collapseWhitespace,
  combineNameCells,
  type FullName,
  getInitial,
  isInitial,
  listOtherReadings,
  type ScoutName,
  splitFullName,
} from '../scouts/names'
import type { SheetScout } from '../scouts/roster'
import { canBeName, getCell, isBlank } from './cellValues'
import { checkCell } from './CsvError'
import { findDenName, readDenCell } from './denCells'
import { type DataRow, fillDown } from './listDataRows'
import { findColumn, isGradeColumn, type ScoutColumns } from './scoutColumns'
import { detectCommaStyle, splitNames } from './splitNames'
import { listSampleValues, type Table } from './table'

/** A scout of one row. `fullName` and `memberId` tell scouts apart, and are never returned. */
export type ScoutEntry = { fullName: FullName; memberId: string; scout: SheetScout }

type ParsedName = FullName & {
  den: string | undefined
  nickname: string | undefined
  otherReadings: FullName[]
}

export const MAX_CELL_LENGTH = 5000

const MAX_NAME_WORD_COUNT = 6
// A list's number or bullet, or a footnote's asterisk.
const MARKER_PATTERN = /^(\d+[.)]|[-–•]) |[*†]/g
// A nickname or a den: in quotation marks, in parentheses, or after a dash.
const NOTE_PATTERN = /["“(]([^"“”()]*)["”)]| [-–—] (.*)/g

/** Fills in a den that is written once, to the left of its scouts. */
export function fillDens(rows: DataRow[], { den, name = 0 }: ScoutColumns): DataRow[] {
  return den !== undefined && den < name ? fillDown(rows, [den]) : rows
}

/** Returns a function that reads the scouts of one of `rows`. It throws CsvError. */
export function createScoutReader(
  table: Table,
  scoutColumns: readonly ScoutColumns[],
  rows: readonly DataRow[],
): (row: DataRow) => ScoutEntry[] {
  const memberIdColumn = findColumn(table, 'memberId')
  const nicknameColumn = findColumn(table, 'nickname')
  const areSiblings = scoutColumns.slice(1).some((columns) => !findColumnDen(table, columns))
  const readers = scoutColumns.map((columns) => ({
    nameColumn: columns.name,
    readDens: createDenReader(table, columns, rows),
    readNames: createNameReader({ ...table, rows: [...rows] }, columns),
  }))
  return (row) => {
    const names = readers.flatMap(({ nameColumn, readDens, readNames }) => {
      const cellNames = readNames(row)
      const dens = cellNames.length > 0 ? readDens(row, cellNames.length) : []
      return cellNames.map((name, index) => ({
        ...name,
        den: name.den ?? dens[index] ?? '',
        nameColumn,
      }))
    })
    const [firstScout] = names
    return names.map((name) => {
      const lastName = name.lastName || (areSiblings ? firstScout!.lastName : '')
      const nickname = name.nickname ?? (name === firstScout ? getCell(row, nicknameColumn) : '')
      return {
        fullName: { firstName: name.firstName, lastName },
        memberId: getCell(row, memberIdColumn),
        scout: {
          ...reduceName({ ...name, lastName, nickname }, row.rowNumber),
          nameColumn: name.nameColumn,
        },
      }
    })
  }
}

/** Reduces an imported name to what the roster may store. */
function reduceName(name: ParsedName, rowNumber: number): SheetScout {
  const { den = '', firstName, lastName, nickname, otherReadings } = name
  const nicknames = nickname && canBeName(nickname) ? [{ firstName: nickname, lastName }] : []
  return {
    firstName: checkCell(firstName, MAX_FIRST_NAME_LENGTH, rowNumber),
    lastInitial: getInitial(lastName),
    den: checkCell(den, MAX_DEN_LENGTH, rowNumber),
    ambiguity: otherReadings.length > 0 ? 'wordCount' : undefined,
    otherNames: [...otherReadings, ...nicknames]
      .filter((other) => other.firstName.length <= MAX_FIRST_NAME_LENGTH)
      .map((other): ScoutName => ({
        firstName: other.firstName,
        lastInitial: getInitial(other.lastName),
      })),
  }
}

function createNameReader(table: Table, columns: ScoutColumns): (row: DataRow) => ParsedName[] {
  const { lastName: lastNameColumn, name: nameColumn = -1 } = columns
  const commaStyle = detectCommaStyle(listSampleValues(table, nameColumn))
  return (row) => {
    const cell = checkCell(row.cells[nameColumn] ?? '', MAX_CELL_LENGTH, row.rowNumber)
    const lastNameCell = checkCell(getCell(row, lastNameColumn), MAX_CELL_LENGTH, row.rowNumber)
    const text = collapseWhitespace(cell)
    if (isBlank(text) || /^no$/i.test(text)) {
      return []
    }
    const lastName = text === lastNameCell ? '' : lastNameCell
    const names = splitNames(cell, lastName ? 'list' : commaStyle).flatMap(
      (nameText) => parseName(nameText, lastName, table) ?? [],
    )
    return /&| and /i.test(text) ? shareLastName(names) : names
  }
}

/** Returns undefined for text that is not a name, such as a note below the table. */
function parseName(text: string, lastName: string, { knownDens }: Table): ParsedName | undefined {
  const notes = [...text.matchAll(NOTE_PATTERN)].map(
    ([, enclosed, trailing]) => enclosed ?? trailing ?? '',
  )
  const name = collapseWhitespace(text.replace(MARKER_PATTERN, '').replace(NOTE_PATTERN, ' '))
  if (!canBeName(name) || name.split(' ').length > MAX_NAME_WORD_COUNT) {
    return undefined
  }
  return {
    ...(lastName ? combineNameCells(name, lastName) : splitFullName(name)),
    den: notes.map((note) => findDenName(note, knownDens)).find(Boolean),
    nickname: notes.find((note) => !findDenName(note, knownDens)),
    otherReadings: lastName ? [] : listOtherReadings(name),
  }
}

/** "Tobin and Milo Farrow" have one last name. */
function shareLastName(names: ParsedName[]): ParsedName[] {
  const [lastName, ...otherLastNames] = names.map((name) => name.lastName).filter(Boolean)
  return lastName && !isInitial(lastName) && otherLastNames.length === 0
    ? names.map((name) => ({ ...name, lastName }))
    : names
}

/** Returns the den that labels a name column. */
function findColumnDen(
  { headers, knownDens }: Table,
  { name = -1 }: ScoutColumns,
): string | undefined {
  return findDenName(headers[name]?.label ?? '', knownDens)
}

/** The reader returns one den for each scout of a cell. */
function createDenReader(
  table: Table,
  columns: ScoutColumns,
  rows: readonly DataRow[],
): (row: DataRow, scoutCount: number) => string[] {
  const hasGrades = isGradeColumn(table, columns.den)
  const hasRanks = table.headers[columns.den ?? -1]?.role === 'rank'
  const readDen = (text: string): string =>
    hasRanks ? (findDenName(text, table.knownDens) ?? '') : readDenCell(text, hasGrades)
  const columnDen = findColumnDen(table, columns)
  const appendNumber = createNumberAppender(table, columns, rows)
  return (row, scoutCount) => {
    const cell = checkCell(getCell(row, columns.den), MAX_CELL_LENGTH, row.rowNumber)
    const parts = cell.split(/ ?[,;&+/] ?| and /i)
    const texts = parts.length === scoutCount ? parts : Array<string>(scoutCount).fill(cell)
    return texts.map((text) => appendNumber(readDen(text), row) || row.heading || (columnDen ?? ''))
  }
}

/** The appender adds the den number to a den name that has several, which would otherwise be one den. */
function createNumberAppender(
  table: Table,
  { den: denColumn }: ScoutColumns,
  rows: readonly DataRow[],
): (den: string, row: DataRow) => string {
  const numberColumn = table.headers.find(
    ({ index, role, scoutIndex }) =>
      (role === 'denNumber' || role === 'den') &&
      index !== denColumn &&
      scoutIndex === table.headers[denColumn ?? -1]?.scoutIndex,
  )?.index
  const getNumber = (row: DataRow): string =>
    /^#?(\d+)$/.exec(getCell(row, numberColumn))?.[1] ?? ''
  const getDenKey = (row: DataRow): string => getCell(row, denColumn).toLowerCase()
  const ambiguousKeys = new Set(
    [...groupBy(rows.filter(getNumber), getDenKey)]
      .filter(([, denRows]) => new Set(denRows.map(getNumber)).size > 1)
      .map(([key]) => key),
  )
  return (den, row) =>
    den && ambiguousKeys.has(getDenKey(row)) ? `${den} ${getNumber(row)}`.trim() : den
}
