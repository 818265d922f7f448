import { buildScout } from '../../dev/seeding/records'
import { type DenDirectory, findOrBuildDen } from '../../src/domain/dens/denDirectory'
import { parseDenName } from '../../src/domain/dens/denNames'
import {
  listScoutDens,
  resolveScoutRows,
  type RosterScout,
  type ScoutRow,
} from '../../src/domain/scouts/roster'

/** In the program year 2026. */
export const DEN_DATE = '2027-01-15'

export function buildDirectory(dens: DenDirectory['dens'] = []): DenDirectory {
  return { dens, packId: 'pack', yearStartMonth: 6 }
}

/** Returns the den that has `name`, such as "Wolf 3", on DEN_DATE. */
export function buildDatedDen(name: string) {
  return findOrBuildDen(buildDirectory(), parseDenName(name), DEN_DATE)
}

export function buildRosterScout({ den: name = 'Wolf', ...values }: Partial<ScoutRow> = {}) {
  const den = name ? buildDatedDen(name) : undefined
  return { ...buildScout({ ...values, denId: den?.id }), den }
}

/** Resolves `rows` in a pack that has the dens of `scouts`. */
export function resolveRows<Row extends ScoutRow>(rows: Row[], scouts: RosterScout[] = []) {
  return resolveScoutRows(rows, buildDirectory(listScoutDens(scouts)), DEN_DATE)
}
