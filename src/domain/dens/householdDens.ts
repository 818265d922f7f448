import type { HouseholdDen } from '../../generated/api'
import { MAX_HOUSEHOLD_SCOUTS_PER_DEN } from '../limits'

/** A household's scout count for each of its dens. Null until it has chosen them. */
export type HouseholdDens = readonly HouseholdDen[] | null

export function listHouseholdDenIds(dens: HouseholdDens): string[] {
  return (dens ?? []).map(({ denId }) => denId)
}

export function isScoutCountValid({ scoutCount }: HouseholdDen): boolean {
  return scoutCount >= 1 && scoutCount <= MAX_HOUSEHOLD_SCOUTS_PER_DEN
}
