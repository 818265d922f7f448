import { MAX_DEN_LENGTH, MAX_FIRST_NAME_LENGTH } from '../limits'
import { type FullName, getInitial } from '../scouts/names'
import type { ScoutRow } from '../scouts/roster'
import { checkCellLength } from './CsvError'

/** Reduces an imported name to what the roster may store. */
export function createScoutRow(name: FullName, den: string, rowNumber: number): ScoutRow {
  return {
    firstName: checkCellLength(name.firstName, MAX_FIRST_NAME_LENGTH, rowNumber),
    lastInitial: getInitial(name.lastName),
    den: checkCellLength(den, MAX_DEN_LENGTH, rowNumber),
  }
}
