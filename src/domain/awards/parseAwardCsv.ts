import { createScoutRow } from '../csv/createScoutRow'
import { checkCellLength, CsvError } from '../csv/CsvError'
import { readScoutName } from '../csv/readScoutName'
import { readScoutTable, type TableRow } from '../csv/readScoutTable'
import { areDenNamesCompatible, type DenName, parseDenName } from '../dens/denNames'
import { MAX_AWARDS_PER_MEETING, MAX_TITLE_LENGTH } from '../limits'
import { type FullName, isInitial } from '../scouts/names'
import type { ScoutRow } from '../scouts/roster'
import { normalizeText } from '../text'

const TRUE_VALUE = /^(1|true|x|y|yes)$/i

export type AwardRow = ScoutRow & {
  award: string
  /** Equal for the rows of one scout. It separates two "Liam T" without keeping a last name. */
  recipientIndex: number
}

/** What distinguishes the scouts of one file. `nameKey` holds a last name, so it is not returned. */
type Identity = { den: DenName | undefined; nameKey: string }

/**
 * Returns the awards to give in file order, with dens and awards as the file spells them.
 * `onIncompleteRow` is called for each row that lacks a name or an award. Throws CsvError.
 */
export function parseAwardCsv(
  text: string,
  onIncompleteRow?: (rowNumber: number) => void,
): AwardRow[] {
  const { columns, rows } = readScoutTable(text)
  if (!('award' in columns)) {
    throw new CsvError('noAwardColumn')
  }
  const identities: Identity[] = []
  const awardRows: AwardRow[] = []
  for (const row of 'advancementType' in columns ? rows.filter(isPendingAdvancement) : rows) {
    const name = readScoutName(row)
    const award = checkCellLength(row.getCell('award'), MAX_TITLE_LENGTH, row.rowNumber)
    if (name.firstName === '' || award === '') {
      onIncompleteRow?.(row.rowNumber)
      continue
    }
    if (awardRows.length === MAX_AWARDS_PER_MEETING) {
      throw new CsvError('tooManyAwards', { limit: MAX_AWARDS_PER_MEETING })
    }
    const recipientIndex = findOrAddIdentity(identities, readIdentity(row, name))
    const draft = createScoutRow(name, row.getCell('den'), row.rowNumber)
    awardRows.push({ ...draft, award, recipientIndex })
  }
  if (awardRows.length === 0) {
    throw new CsvError('noAwards')
  }
  return awardRows
}

/** An advancement export is a full history, with single requirements and awards already given. */
function isPendingAdvancement(row: TableRow): boolean {
  return (
    !/requirement/i.test(row.getCell('advancementType')) &&
    TRUE_VALUE.test(row.getCell('approved')) &&
    !TRUE_VALUE.test(row.getCell('awarded'))
  )
}

/** Without a full last name, only the den distinguishes two scouts with the same first name. */
function readIdentity(row: TableRow, { firstName, lastName }: FullName): Identity {
  const nameParts = [row.getCell('memberId'), firstName, lastName.replace('.', '')]
  return {
    den: lastName === '' || isInitial(lastName) ? parseDenName(row.getCell('den')) : undefined,
    nameKey: normalizeText(nameParts.join('|')),
  }
}

/** Returns the index of `identity` in `identities`, after appending it if it is new. */
function findOrAddIdentity(identities: Identity[], identity: Identity): number {
  const index = identities.findIndex(
    ({ den, nameKey }) => nameKey === identity.nameKey && areDenNamesCompatible(den, identity.den),
  )
  return index === -1 ? identities.push(identity) - 1 : index
}
