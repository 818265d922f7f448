import { createScoutDraft } from '../csv/createScoutDraft'
import { CsvError } from '../csv/CsvError'
import { readScoutName } from '../csv/readScoutName'
import { readScoutTable, type TableRow } from '../csv/readScoutTable'
import { MAX_SCOUTS_PER_PACK } from '../limits'
import { getInitial } from './names'
import type { ScoutDraft } from './roster'

/** Returns the scouts in file order, with dens as the file spells them. Throws CsvError. */
export function parseRosterCsv(text: string): ScoutDraft[] {
  const drafts = readScoutTable(text)
    .rows.filter((row) => !isAdult(row))
    .map((row) => createScoutDraft(readScoutName(row), row.getCell('den'), row.rowNumber))
    .filter(({ firstName }) => getInitial(firstName) !== '')
  return checkScoutCount(drafts)
}

/** Returns `drafts`, or throws if there are none or more than a pack may have. */
export function checkScoutCount(drafts: ScoutDraft[]): ScoutDraft[] {
  if (drafts.length === 0) {
    throw new CsvError('noScouts')
  }
  if (drafts.length > MAX_SCOUTS_PER_PACK) {
    throw new CsvError('tooManyScouts', { limit: MAX_SCOUTS_PER_PACK })
  }
  return drafts
}

function isAdult(row: TableRow): boolean {
  const position = row.getCell('position')
  return position
    ? !/^youth/i.test(position)
    : /adult|leader|parent/i.test(row.getCell('memberType'))
}
