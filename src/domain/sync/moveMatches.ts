import type { Den, Event, Pack, Scout } from '../../generated/api'
import { convertToLocalTimes } from '../calendar/eventTimes'
import { groupBy } from '../collections'
import { hasLabel } from '../dens/denNames'
import { findRecords, getRecord, listRecords, type Tables } from '../records/tables'
import { getNameKey } from '../scouts/names'
import { deriveMovedId } from './moveIds'

/** The pack's record for the id of each den, scout and event that the phone also entered. */
export type PackMatches = ReadonlyMap<string, Den | Event | Scout>

/** Omits a record that the pack has under the same id, which is merged field by field instead. */
export function matchPackRecords(
  localTables: Tables,
  packTables: Tables,
  pack: Pick<Pack, 'id' | 'timeZone'>,
): PackMatches {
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
  return new Map<string, Den | Event | Scout>([
    ...matches,
    ...matchEvents(localTables, packTables, pack, matches),
  ])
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

/**
 * Matches the only event of a type that some dens have on a date, so that families see it once.
 * The pack's title, times and location take precedence. The phone's other text is merged into it.
 */
function matchEvents(
  localTables: Tables,
  packTables: Tables,
  pack: Pick<Pack, 'id' | 'timeZone'>,
  denMatches: PackMatches,
): [string, Event][] {
  function getEventKey(event: Event): string {
    const { denIds, isAllDay, title, type } = event
    const { startDate } = convertToLocalTimes(event, pack.timeZone)
    const packDenIds = denIds.map((id) => denMatches.get(id)?.id ?? id).sort()
    return JSON.stringify([type, startDate, isAllDay, packDenIds, type === 'other' && title])
  }

  const packGroups = groupBy(listRecords(packTables, 'event'), getEventKey)
  const localGroups = groupBy(listRecords(localTables, 'event'), getEventKey)
  return [...localGroups].flatMap(([key, [event, ...otherEvents]]) => {
    const [packEvent, ...otherPackEvents] = packGroups.get(key) ?? []
    const isUnique = otherEvents.length === 0 && otherPackEvents.length === 0
    if (!event || !packEvent || !isUnique || hasOriginal(packTables, pack.id, event)) {
      return []
    }
    const { familyDetails, notes, packingList, question } = event
    const location = packEvent.location || event.location
    return [[event.id, { ...packEvent, familyDetails, location, notes, packingList, question }]]
  })
}

/** True if the pack has `event` itself: through an export, an earlier move or the same import. */
function hasOriginal(packTables: Tables, packId: string, { id, sourceUid }: Event): boolean {
  return (
    [id, deriveMovedId(packId, id)].some((packEventId) =>
      getRecord(packTables, 'event', packEventId),
    ) ||
    (sourceUid !== '' && findRecords(packTables, 'event', 'sourceUid', sourceUid).length > 0)
  )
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
