import { groupBy } from '../collections'
import { findRank } from '../dens/denNames'
import { MAX_DEN_LENGTH, MAX_FIRST_NAME_LENGTH } from '../limits'
import { memoizeFunction } from '../memoizeFunction'
import { type FullName, getInitial, type ScoutName } from '../scouts/names'
import type { SheetScout } from '../scouts/roster'
import { canBeName, getCell, MAX_CELL_LENGTH } from './cellValues'
import { checkCell } from './CsvError'
import { findDenName, findExpectedDen, readDenCell, splitDens, translateRank } from './denCells'
import { type DataRow, fillDown } from './listDataRows'
import { createNameReader, type ParsedName } from './readNames'
import { findColumn, isGradeColumn, type ScoutColumns } from './scoutColumns'
import type { Table } from './table'

/** A scout of one row. `fullName` and `memberId` tell scouts apart, and are never returned. */
export type ScoutEntry = { fullName: FullName; memberId: string; scout: SheetScout }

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

/** Marks each lone name in a sheet of whole names, since it may be a last name. */
export function markSingleNames<Entry extends ScoutEntry>(entries: Entry[]): Entry[] {
  const expectsInitials =
    entries.filter(({ scout }) => scout.lastInitial).length >= entries.length / 2
  return entries.map((entry) =>
    expectsInitials && entry.scout.lastInitial === '' && !entry.scout.ambiguity
      ? { ...entry, scout: { ...entry.scout, ambiguity: 'singleName' } }
      : entry,
  )
}

/** Reduces an imported name to what the roster may store. */
function reduceName(name: ParsedName, rowNumber: number): SheetScout {
  const { ambiguity, den = '', firstName, lastName, nickname, otherReadings } = name
  const nicknames = nickname && canBeName(nickname) ? [{ firstName: nickname, lastName }] : []
  return {
    firstName: checkCell(firstName, MAX_FIRST_NAME_LENGTH, rowNumber),
    lastInitial: getInitial(lastName),
    den: checkCell(den, MAX_DEN_LENGTH, rowNumber),
    ambiguity: ambiguity ?? (otherReadings.length > 0 ? 'wordCount' : undefined),
    otherNames: [...otherReadings, ...nicknames]
      .filter((other) => other.firstName.length <= MAX_FIRST_NAME_LENGTH)
      .map((other): ScoutName => ({
        firstName: other.firstName,
        lastInitial: getInitial(other.lastName),
      })),
  }
}

/** Returns the den that labels a name column. "First" is a grade only beside another den's label. */
function findColumnDen(
  { headers, knownDens }: Table,
  { name = -1 }: ScoutColumns,
): string | undefined {
  const dens = headers.map(({ label }) => findExpectedDen(label, knownDens))
  const hasDenLabel = headers.some(({ index, role }) => !role && dens[index])
  return headers[name]?.role === 'firstName' && !hasDenLabel ? undefined : dens[name]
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
    const parts = splitDens(row.cells[columns.den ?? -1] ?? '')
    const texts = parts.length === scoutCount ? parts : Array<string>(scoutCount).fill(cell)
    return texts
      .map(translateRank)
      .map((text) => appendNumber(readDen(text), row) || row.heading || (columnDen ?? ''))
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
  const normalizeDen = memoizeFunction(
    (cell: string) => findRank(translateRank(cell)) ?? cell.toLowerCase(),
  )
  const getNumber = (row: DataRow): string =>
    /^#?(\d+)$/.exec(getCell(row, numberColumn))?.[1] ?? ''
  const getDenKey = (row: DataRow): string => normalizeDen(getCell(row, denColumn))
  const ambiguousKeys = new Set(
    [...groupBy(rows.filter(getNumber), getDenKey)]
      .filter(([, denRows]) => new Set(denRows.map(getNumber)).size > 1)
      .map(([key]) => key),
  )
  return (den, row) =>
    den && ambiguousKeys.has(getDenKey(row)) ? `${den} ${getNumber(row)}`.trim() : den
}
