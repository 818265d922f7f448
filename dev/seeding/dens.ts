import { groupBy } from '../../src/domain/collections'
import { findOrBuildDen } from '../../src/domain/dens/denDirectory'
import { parseDenName } from '../../src/domain/dens/denNames'
import { DEFAULT_YEAR_START_MONTH, getProgramYear } from '../../src/domain/dens/programYear'
import { buildRecord } from '../../src/domain/records/buildRecord'
import { buildCreate, type Change } from '../../src/domain/records/changes'
import { convertToLocal } from '../../src/domain/time/localTime'
import type { Den, HouseholdDen, Pack } from '../../src/generated/api'

type DenPack = Pick<Pack, 'id' | 'timeZone'>

/** For records that no server receives. */
const LOCAL_PACK: DenPack = { id: 'local', timeZone: 'America/Chicago' }

/** Returns the den that a picker would create today for `name`, such as "Wolf" or "Wolf 3". */
export function buildDen(name: string, pack = LOCAL_PACK): Den {
  const directory = { dens: [], packId: pack.id, yearStartMonth: DEFAULT_YEAR_START_MONTH }
  const today = convertToLocal(Date.now(), pack.timeZone).date
  return buildRecord('den', findOrBuildDen(directory, parseDenName(name), today))
}

/** Returns today's program year. */
export function getCurrentYear(pack = LOCAL_PACK): number {
  return getProgramYear(convertToLocal(Date.now(), pack.timeZone).date, DEFAULT_YEAR_START_MONTH)
}

export function buildDenCreates(names: readonly string[], pack?: DenPack): Change[] {
  return names.map((name) => buildCreate('den', buildDen(name, pack)))
}

export function listDenIds(names: readonly string[], pack?: DenPack): string[] {
  return names.map((name) => buildDen(name, pack).id)
}

/** `names` has one entry for each scout. */
export function buildHouseholdDens(names: readonly string[], pack?: DenPack): HouseholdDen[] {
  return [...groupBy(listDenIds(names, pack), (denId) => denId)].map(([denId, entries]) => ({
    denId,
    scoutCount: entries.length,
  }))
}
