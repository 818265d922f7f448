import { isCatalogAward } from '../awards/awardNames'
import { sortBy } from '../collections'
import { isInitial } from '../scouts/names'
import { canBeName, isMajority, isNo, isYes } from './cellValues'
import { findDenHeading, findDenName, findExpectedDen, isDenColumn } from './denCells'
import { isStatusValue } from './findHeader'
import { type ColumnRole, type Header, isNameHeader, MAX_SCOUTS_PER_ROW } from './headers'
import { splitAwards } from './splitAwards'
import { listSampleValues, type Table } from './table'

/** The column indexes of one scout of each row. `name` holds a first name or a whole name. */
export type ScoutColumns = { den?: number; lastName?: number; name?: number }

/** `scouts` has the columns of a row's first scout, whose `name` may be unknown, then each sibling's. */
export type RosterLayout = { scouts: ScoutColumns[]; table: Table }

export function detectRosterLayout(table: Table): RosterLayout {
  return { scouts: detectScoutColumns(table), table }
}

/** Adds, changes or, for a sibling without a name column, removes the scout at `scoutIndex`. */
export function updateScoutColumns<Layout extends RosterLayout>(
  layout: Layout,
  scoutIndex: number,
  columns: ScoutColumns,
): Layout {
  const scouts = [...layout.scouts]
  scouts[scoutIndex] = { ...scouts[scoutIndex], ...columns }
  return { ...layout, scouts: scouts.filter(isFirstOrNamed) }
}

function isFirstOrNamed({ name }: ScoutColumns, scoutIndex: number): boolean {
  return scoutIndex === 0 || name !== undefined
}

/** If every label is a den, each column lists that den's scouts. */
function detectScoutColumns(table: Table): ScoutColumns[] {
  const labeledHeaders = table.headers.filter(({ label }) => label !== '')
  if (
    labeledHeaders.length > 1 &&
    labeledHeaders.every(({ label }) => findExpectedDen(label, table.knownDens))
  ) {
    return labeledHeaders.map(({ index }) => ({ name: index }))
  }
  return Array.from({ length: MAX_SCOUTS_PER_ROW }, (_value, scoutIndex) => {
    const name =
      findNameHeader(table, scoutIndex)?.index ??
      (scoutIndex === 0 ? guessNameColumn(table) : undefined)
    return { ...chooseNameColumn(table, name), den: findDenColumn(table, scoutIndex) }
  }).filter(isFirstOrNamed)
}

/** Returns `name` with the last-name column that belongs to it. */
export function chooseNameColumn(table: Table, name: number | undefined): ScoutColumns {
  const header = table.headers[name ?? -1]
  const needsLastName =
    header && (header.role === 'firstName' || hasSingleWords(table, header.index))
  return { lastName: needsLastName ? findLastNameColumn(table, header) : undefined, name }
}

/** Returns the columns without a known label whose values look like people's names. */
function listPossibleNameColumns(table: Table): number[] {
  const isName = (value: string): boolean =>
    isInitial(value) || !(isStatusValue(value) || splitAwards(value).some(isCatalogAward))
  const denColumn = guessDenColumn(table)
  return table.headers
    .filter(({ index, label, role }) => {
      const values = listSampleValues(table, index)
      const otherValues = values.filter((value) => !findDenHeading(value, table.knownDens))
      // A list of names may have a den heading above each of them.
      return (
        !role &&
        index !== denColumn &&
        !isCatalogAward(label) &&
        otherValues.length >= values.length / 2 &&
        isMajority(otherValues, isName)
      )
    })
    .map(({ index }) => index)
}

export function hasSingleWords(table: Table, columnIndex: number): boolean {
  const names = listSampleValues(table, columnIndex).filter(
    (value) => !findDenHeading(value, table.knownDens),
  )
  return !isMajority(names, (name) => /[ ,]/.test(name))
}

export function isGradeColumn({ headers }: Table, index: number | undefined): boolean {
  return /grad[eo]/.test(headers[index ?? -1]?.key ?? '')
}

export function findColumn({ headers }: Table, role: ColumnRole): number | undefined {
  return headers.find((header) => header.role === role)?.index
}

/** A column that says "Scout" takes precedence, unless it holds counts or checkmarks. */
function findNameHeader(table: Table, scoutIndex: number): Header | undefined {
  // A second plain "Name" is a parent's, unless it has its own den, as in two lists side by side.
  const isScoutExpected = scoutIndex === 0 || findDenColumn(table, scoutIndex) !== undefined
  const isFlag = (value: string): boolean => isYes(value) || isNo(value) || /^\d+$/.test(value)
  const headers = table.headers.filter(
    (header) =>
      isNameHeader(header) &&
      header.scoutIndex === scoutIndex &&
      (header.namesScout || isScoutExpected) &&
      !isMajority(listSampleValues(table, header.index), isFlag),
  )
  return sortBy(
    headers,
    ({ namesScout }) => Number(!namesScout),
    ({ priority }) => priority,
  )[0]
}

/** Returns undefined if a wrong guess could store a last name or a parent's name. */
function guessNameColumn(table: Table): number | undefined {
  if (table.shape === 'transposed') {
    return 0
  }
  const [index, ...otherIndexes] = listPossibleNameColumns(table)
  const areOthersInitials = otherIndexes.every((other) =>
    listSampleValues(table, other).every(isInitial),
  )
  return areOthersInitials && table.headers[index ?? -1]?.label === '' ? index : undefined
}

function findLastNameColumn(table: Table, nameHeader: Header): number | undefined {
  if (!nameHeader.role) {
    return listPossibleNameColumns(table).find((index) => Math.abs(index - nameHeader.index) === 1)
  }
  const headers = table.headers.filter(({ scoutIndex }) => scoutIndex === nameHeader.scoutIndex)
  const lastNames = headers.filter(({ role }) => role === 'lastName')
  // Beside another person's "First Name", a plain "Last Name" is that person's.
  const hasOtherPerson = headers.some(
    (header) => header !== nameHeader && header.role === 'firstName',
  )
  const ownHeader = lastNames.find(({ namesScout }) => namesScout === nameHeader.namesScout)
  return (ownHeader ?? (hasOtherPerson ? undefined : lastNames[0]))?.index
}

function findDenColumn(table: Table, scoutIndex: number): number | undefined {
  // In the exports of Scouting's own systems, Rank is the last rank earned.
  const isExport =
    table.isSection ||
    table.headers.some(({ key, role }) => role === 'memberId' || key === 'leftunit')
  const roles: ColumnRole[] = ['den', 'denNumber', 'grade', ...(isExport ? [] : ['rank' as const])]
  const candidates = table.headers
    .filter(
      (header) => header.scoutIndex === scoutIndex && header.role && roles.includes(header.role),
    )
    .map((header) => ({ ...header, values: listSampleValues(table, header.index) }))
    .filter(({ values }) => values.length > 0)
  const [best] = sortBy(
    candidates,
    // A den's number says less than its rank, and is appended to that where needed.
    ({ role, values }) => Number(role !== 'grade' && !values.some(canBeDenName)),
    ({ priority }) => priority,
  )
  return best?.index ?? (scoutIndex === 0 && !isExport ? guessDenColumn(table) : undefined)
}

function canBeDenName(value: string): boolean {
  return canBeName(value.replace(/\d/g, ''))
}

/** A column of "Lobos" may hold last names, so any other column of dens takes precedence. */
function guessDenColumn(table: Table): number | undefined {
  const columns = table.headers
    .filter(({ key, role }) => !role && !/rank|last|previous|earned|apellido/.test(key))
    .map(({ index }) => ({ index, values: listSampleValues(table, index) }))
    .filter(({ values }) => isDenColumn(values, table.knownDens))
  const certainColumn = columns.find(({ values }) =>
    isMajority(values, (value) => findDenName(value, table.knownDens)),
  )
  return (certainColumn ?? columns[0])?.index
}
