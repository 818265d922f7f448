import { MAX_SCOUTS_PER_PACK } from '../limits'
import { getInitial } from '../scouts/names'
import type { ScoutRow } from '../scouts/roster'
import { createScoutRow } from './createScoutRow'
import { CsvError } from './CsvError'
import { readScoutName } from './readScoutName'
import { readScoutTable, type TableRow } from './readScoutTable'

/** Returns the scouts in file order, with dens as the file spells them. Throws CsvError. */
export function parseRosterCsv(text: string): ScoutRow[] {
  const scouts = readScoutTable(text)
    .rows.filter((row) => !isAdult(row))
    .map((row) => createScoutRow(readScoutName(row), row.getCell('den'), row.rowNumber))
    .filter(({ firstName }) => getInitial(firstName) !== '')
  return checkScoutCount(scouts)
}

/** Returns `scouts`, or throws if there are none or more than a pack may have. */
export function checkScoutCount(scouts: ScoutRow[]): ScoutRow[] {
  if (scouts.length === 0) {
    throw new CsvError('noScouts')
  }
  if (scouts.length > MAX_SCOUTS_PER_PACK) {
    throw new CsvError('tooManyScouts', { limit: MAX_SCOUTS_PER_PACK })
  }
  return scouts
}

function isAdult(row: TableRow): boolean {
  const position = row.getCell('position')
  return position
    ? !/^youth/i.test(position)
    : /adult|leader|parent/i.test(row.getCell('memberType'))
}
