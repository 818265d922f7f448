import type { Scout } from '../../generated/api'
import { groupBy, sortBy } from '../collections'
import { sortDens } from '../dens'
import { matchesQuery } from '../text'
import { findDen } from './denNames'
import { collapseWhitespace, formatScoutName, getInitial, getNameKey } from './names'

export type ScoutDraft = Omit<Scout, 'id'>
export type DenGroup = { den: string; scouts: Scout[] }

/** Trims the name, uppercases the initial and reuses the spelling of an entry of `knownDens`. */
export function normalizeScout(draft: ScoutDraft, knownDens: readonly string[]): ScoutDraft {
  const den = collapseWhitespace(draft.den)
  return {
    firstName: collapseWhitespace(draft.firstName),
    lastInitial: getInitial(draft.lastInitial),
    den: findDen(den, knownDens) ?? den,
  }
}

/** Orders dens from youngest to oldest, with the empty den last, and scouts by name. */
export function groupScoutsByDen(scouts: readonly Scout[]): DenGroup[] {
  const scoutsByDen = groupBy(sortScouts(scouts), ({ den }) => den)
  const dens = sortBy(listDens(scouts), (den) => Number(den === ''))
  return dens.map((den) => ({ den, scouts: scoutsByDen.get(den) ?? [] }))
}

export function searchScouts(scouts: readonly Scout[], query: string): Scout[] {
  return scouts.filter((scout) => matchesQuery(`${formatScoutName(scout)} ${scout.den}`, query))
}

export function listDens(scouts: readonly Scout[]): string[] {
  return sortDens(scouts.map(({ den }) => den))
}

function sortScouts(scouts: readonly Scout[]): Scout[] {
  return sortBy(
    scouts.map((scout) => ({ nameKey: getNameKey(scout), scout })),
    ({ nameKey }) => nameKey,
    ({ scout }) => scout.id,
  ).map(({ scout }) => scout)
}
