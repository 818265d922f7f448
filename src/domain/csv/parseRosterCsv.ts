import { MAX_SCOUTS_PER_PACK } from '../limits'
import type { ScoutRow, SheetScout } from '../scouts/roster'
import { getCell } from './cellValues'
import { CsvError } from './CsvError'
import { haveCompatibleDens, identifyScouts } from './identifyScouts'
import { listDataRows } from './listDataRows'
import { createNonScoutTest, isOmittedGroup } from './memberFilter'
import { createScoutReader, fillDens, markSingleNames, type ScoutEntry } from './readScouts'
import { readRosterSheet } from './readSheet'
import { detectRosterLayout, type RosterLayout } from './scoutColumns'
import { buildTable } from './table'

type ParsedRoster = {
  /** Adults, den chiefs and former members. */
  nonScoutCount: number
  scouts: SheetScout[]
  /** The rows whose name cells have text that is not a scout's name. */
  unreadableRowNumbers: number[]
}

/** Returns each scout once, in file order, with dens as the file spells them. Throws CsvError. */
export function parseRosterCsv(text: string): ScoutRow[] {
  const { scouts } = readRoster(detectRosterLayout(buildTable(readRosterSheet(text))))
  return scouts
    .filter(({ ambiguity }) => ambiguity !== 'repeat' && ambiguity !== 'extraLine')
    .map(({ den, firstName, lastInitial }) => ({ firstName, lastInitial, den }))
}

/** Like parseRosterCsv, with chosen columns, and with what a leader should review. */
export function readRoster({ scouts: scoutColumns, table }: RosterLayout): ParsedRoster {
  const [columns = {}] = scoutColumns
  const isNonScout = createNonScoutTest(table, columns)
  const allRows = fillDens(listDataRows(table, columns), columns)
  const rows = allRows.filter((row) => !isOmittedGroup(row.heading) && !isNonScout(row))
  const readScouts = createScoutReader(table, scoutColumns, rows)
  const entries: ScoutEntry[] = []
  const unreadableRowNumbers: number[] = []
  for (const row of rows) {
    const rowEntries = readScouts(row)
    if (
      rowEntries.length === 0 &&
      getCell(row, columns.name) + getCell(row, columns.lastName) !== ''
    ) {
      unreadableRowNumbers.push(row.rowNumber)
    }
    entries.push(...rowEntries)
    if (entries.length > MAX_SCOUTS_PER_PACK) {
      throw new CsvError('tooManyScouts', { limit: MAX_SCOUTS_PER_PACK })
    }
  }
  if (entries.length === 0) {
    throw new CsvError('noScouts')
  }
  return {
    nonScoutCount: allRows.length - rows.length,
    scouts: markRepeats(markSingleNames(entries)),
    unreadableRowNumbers,
  }
}

/** Two rows with one first name and initial are two scouts, unless a last name shows otherwise. */
function markRepeats(entries: ScoutEntry[]): SheetScout[] {
  const identities = identifyScouts(entries)
  const firstEntries = new Map<number, ScoutEntry>()
  return entries.map((entry, entryIndex) => {
    const { hasLastName, index, isAmbiguous } = identities[entryIndex]!
    const firstEntry = firstEntries.get(index) ?? entry
    firstEntries.set(index, firstEntry)
    if (
      isAmbiguous ||
      (hasLastName && firstEntry !== entry && haveCompatibleDens(firstEntry, entry))
    ) {
      return { ...entry.scout, ambiguity: 'repeat' }
    }
    return entry.scout
  })
}
