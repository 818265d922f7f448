import { isCatalogAward } from '../awards/awardNames'
import type { AwardRow } from '../awards/matchRecipients'
import { MAX_TITLE_LENGTH } from '../limits'
import { getMaxCount } from '../records/rules'
import { type AwardColumns, type AwardLayout, detectAwardLayout } from './awardColumns'
import { getCell, isBlank, isMark, isNo, isSet, MAX_CELL_LENGTH } from './cellValues'
import { checkCell, CsvError } from './CsvError'
import { findDenHeading } from './denCells'
import { isPluralHeader } from './headers'
import { identifyScouts } from './identifyScouts'
import { type DataRow, fillDown, isDirectlyBelow, listDataRows } from './listDataRows'
import { type ColumnTest, createRowTest, isNonScoutDen } from './memberFilter'
import { createScoutReader, fillDens, markSingleNames, type ScoutEntry } from './readScouts'
import { readAwardSheet } from './readSheet'
import { findColumn, type ScoutColumns } from './scoutColumns'
import { splitAwards } from './splitAwards'
import { buildTable, type Table } from './table'

export type ParsedAwards = {
  /** The rows that lack a scout or an award, or that have a grid cell that is not a mark. */
  incompleteRowNumbers: number[]
  rows: AwardRow[]
  /** The rows that are already given, not approved, or single requirements. */
  settledRowCount: number
}

const GIVEN_PATTERN = /^(already )?(awarded|given|presented|handed out)\b/i

const SETTLED_TESTS: ColumnTest[] = [
  [/^(advancement|item|award)?type$/, (value) => /requirement/i.test(value)],
  [/^(date|already)?(awarded|given(out)?|presented|handedout|delivered)(date|on)?$/, isSet],
  [/^(entregad[ao]|fechaentrega)$/, isSet],
  [
    /^(award)?status$/,
    (value) => GIVEN_PATTERN.test(value) || /progress|started|incomplete/i.test(value),
  ],
  [/^approved$/, isNo],
]

/** Returns the awards to give in file order, as the file spells them. Throws CsvError. */
export function parseAwardCsv(text: string): AwardRow[] {
  return readAwards(detectAwardLayout(buildTable(readAwardSheet(text)))).rows
}

/** Like parseAwardCsv, with chosen columns, and with what a leader should review. */
export function readAwards({
  awards: awardColumns,
  scouts: scoutColumns,
  table,
}: AwardLayout): ParsedAwards {
  const allRows = listAwardRows(table, scoutColumns[0] ?? {}, awardColumns)
  const isSettled = createSettledTest(table)
  const pendingRows = allRows.filter((row) => !isSettled(row))
  const readScouts = createScoutReader(table, scoutColumns, pendingRows)
  const entries: (ScoutEntry & { award: string })[] = []
  const incompleteRowNumbers: number[] = []
  for (const row of pendingRows) {
    // A den's name in place of a scout does not say which scouts earned the award.
    const scouts = readScouts(row).filter(
      ({ fullName, scout }) =>
        !isNonScoutDen(scout.den) &&
        !findDenHeading(`${fullName.firstName} ${fullName.lastName}`.trim(), table.knownDens),
    )
    const { awards, isComplete } = readAwardCells(table, row, awardColumns)
    if (!isComplete || (scouts.length === 0 && awards.length > 0)) {
      incompleteRowNumbers.push(row.rowNumber)
    }
    const limit = getMaxCount('awardItem')
    if (entries.length + scouts.length * awards.length > limit) {
      throw new CsvError('tooManyAwards', { limit })
    }
    entries.push(...scouts.flatMap((entry) => awards.map((award) => ({ ...entry, award }))))
  }
  if (entries.length === 0) {
    throw new CsvError('noAwards')
  }
  const markedEntries = markSingleNames(entries)
  const rows = identifyScouts(entries).map(({ index, isAmbiguous }, entryIndex): AwardRow => {
    const { award, scout } = markedEntries[entryIndex]!
    return {
      ...scout,
      ambiguity: isAmbiguous ? 'repeat' : scout.ambiguity,
      award,
      recipientIndex: index,
    }
  })
  return { incompleteRowNumbers, rows, settledRowCount: allRows.length - pendingRows.length }
}

/** A scout or an award may be written on the first of its rows only. */
function listAwardRows(
  table: Table,
  columns: ScoutColumns,
  { indexes, isGrid }: AwardColumns,
): DataRow[] {
  const [awardColumn] = indexes
  const rows = fillDens(listDataRows(table, columns, isGrid ? undefined : awardColumn), columns)
  if (awardColumn === undefined) {
    throw new CsvError('noAwardColumn')
  }
  // A purchase order has rows for supplies, which belong to no scout.
  if (isGrid || table.headers.some(({ key }) => key === 'sku' || key === 'itemname')) {
    return rows
  }
  const nameIndexes = [columns.name, columns.lastName, findColumn(table, 'memberId')]
  const lacksAward = (row: DataRow): boolean => getCell(row, awardColumn) === ''
  const hasCatalogAward = (row: DataRow): boolean => isCatalogAward(getCell(row, awardColumn))
  if (columns.name! < awardColumn) {
    // Other text below a blank row may be a note.
    return fillDown(
      rows,
      nameIndexes,
      (row, previous) =>
        isDirectlyBelow(row, previous) || lacksAward(previous) || hasCatalogAward(row),
    )
  }
  if (rows.some(lacksAward)) {
    return fillDown(rows, indexes, () => true)
  }
  // Under "Scouts", a blank cell means that nobody earned the award.
  return isPluralHeader(table.headers[columns.name!])
    ? rows
    : fillDown(rows, nameIndexes, hasCatalogAward)
}

function createSettledTest(table: Table): (row: DataRow) => boolean {
  const hasColumn = (pattern: RegExp): boolean => table.headers.some(({ key }) => pattern.test(key))
  const tests = [...SETTLED_TESTS]
  // An advancement export is a full history, in which a blank Approved cell means no.
  if (hasColumn(/^advancementtype$/)) {
    tests.push([/^approved$/, isBlank])
  }
  // Beside these columns, Received means that the pack has the award, not the scout.
  if (!hasColumn(/order|purchase|bought|awarded|given|presented/)) {
    tests.push([/^(date)?received(date)?$/, isSet])
  }
  return createRowTest(table, tests)
}

function readAwardCells(
  { headers }: Table,
  row: DataRow,
  { indexes, isGrid }: AwardColumns,
): { awards: string[]; isComplete: boolean } {
  const checkAward = (award: string): string => checkCell(award, MAX_TITLE_LENGTH, row.rowNumber)
  const cells = indexes.map((index) =>
    checkCell(row.cells[index] ?? '', MAX_CELL_LENGTH, row.rowNumber),
  )
  if (!isGrid) {
    const awards = cells.flatMap(splitAwards).filter((award) => !isBlank(award))
    return { awards: awards.map(checkAward), isComplete: awards.length > 0 }
  }
  const values = indexes.map((index) => getCell(row, index))
  return {
    awards: indexes
      .filter((index) => isMark(getCell(row, index)))
      .map((index) => checkAward(headers[index]!.label)),
    isComplete: values.every(
      (value) => !isSet(value) || isMark(value) || GIVEN_PATTERN.test(value),
    ),
  }
}
