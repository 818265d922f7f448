import type { Den, Scout } from '../../generated/api'
import { hasLabel } from '../dens/denNames'
import { findRecords, getRecord, listRecords, type Tables } from '../records/tables'
import { getNameKey } from '../scouts/names'

/** The pack's record for the id of each den and scout that both the phone and the pack entered. */
export type PackMatches = ReadonlyMap<string, Den | Scout>

/** Omits a record that the pack has under the same id, which is merged field by field instead. */
export function matchPackRecords(localTables: Tables, packTables: Tables): PackMatches {
  const matches = new Map<string, Den | Scout>()
  for (const den of listRecords(localTables, 'den')) {
    const packDen = findPackDen(localTables, packTables, den)
    if (packDen) {
      matches.set(den.id, packDen)
    }
  }
  for (const scout of listRecords(localTables, 'scout')) {
    const denId = scout.denId && (matches.get(scout.denId)?.id ?? scout.denId)
    const [packScout, ...otherPackScouts] = listNamesakes(packTables, { ...scout, denId })
    const isUnique = otherPackScouts.length === 0 && listNamesakes(localTables, scout).length === 1
    if (packScout && isUnique && !getRecord(packTables, 'scout', scout.id)) {
      matches.set(scout.id, packScout)
    }
  }
  return matches
}

/**
 * Returns the pack's den with the name of `den` and another id, or the one that it was merged into.
 * As in an import, a rank without a label denotes the only den of that rank.
 */
export function findPackDen(localTables: Tables, packTables: Tables, den: Den): Den | undefined {
  if (den.mergedIntoId || getRecord(packTables, 'den', den.id)) {
    return undefined
  }
  const packDens = listRankDens(packTables, den)
  const unmergedDens = packDens.filter(({ mergedIntoId }) => !mergedIntoId)
  const namesake = [...unmergedDens, ...packDens].find((other) => hasLabel(other, den.label))
  if (namesake) {
    return getRecord(packTables, 'den', namesake.mergedIntoId ?? namesake.id)
  }
  const isOnlyDen = unmergedDens.length === 1 && listRankDens(localTables, den).length === 1
  return den.label === '' && isOnlyDen ? unmergedDens[0] : undefined
}

function listRankDens(tables: Tables, { kindergartenYear }: Den): Den[] {
  return findRecords(tables, 'den', 'kindergartenYear', kindergartenYear)
}

function listNamesakes(tables: Tables, scout: Scout): Scout[] {
  const nameKey = getNameKey(scout)
  return findRecords(tables, 'scout', 'denId', scout.denId).filter(
    (other) => getNameKey(other) === nameKey,
  )
}
