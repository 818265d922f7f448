import { type FullName, splitFullName } from '../scouts/names'
import type { TableRow } from './readScoutTable'

/** Reads a row's name from its first-name and last-name cells, or from a single name cell. */
export function readScoutName(row: TableRow): FullName {
  const name = row.getCell('firstName') || row.getCell('fullName')
  const lastName = row.getCell('lastName')
  const hasSeparateCells = row.getCell('firstName') !== '' && lastName !== ''
  if (hasSeparateCells && !name.toLowerCase().endsWith(` ${lastName.toLowerCase()}`)) {
    return { firstName: name, lastName }
  }
  const splitName = splitFullName(name)
  return { firstName: splitName.firstName, lastName: lastName || splitName.lastName }
}
