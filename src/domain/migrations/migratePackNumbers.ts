import { normalizePackNumber } from '../packs/packProfile'
import type { StoredState } from './StoredState'

/** Version 1 stored a number as it was entered, such as "Pack 42". */
export function migratePackNumbers(state: StoredState): StoredState {
  const { packs, settings } = state
  const memberships = packs.memberships.map((membership) => ({
    ...membership,
    pack: convertPackNumber(membership.pack),
  }))
  return {
    ...state,
    packs: { ...packs, memberships },
    settings: { ...settings, localProfile: convertPackNumber(settings.localProfile) },
  }
}

/** A `number` that is not a string is left for the caller's validation. */
export function convertPackNumber<Profile extends { number?: unknown }>(profile: Profile): Profile {
  const { number } = profile
  return typeof number === 'string' ? { ...profile, number: normalizePackNumber(number) } : profile
}
