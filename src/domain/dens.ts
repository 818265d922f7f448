import { sortBy } from './collections'

export const RANK_DENS = ['Lion', 'Tiger', 'Wolf', 'Bear', 'Webelos', 'Arrow of Light']

/** Returns the distinct dens: ranks from youngest to oldest, then other names alphabetically. */
export function sortDens(dens: readonly string[]): string[] {
  return sortBy(
    [...new Set(dens)],
    (den) => (RANK_DENS.includes(den) ? RANK_DENS.indexOf(den) : RANK_DENS.length),
    (den) => den.toLowerCase(),
  )
}

/** An empty list stands for every den. */
export function hasDenOverlap(left: readonly string[], right: readonly string[]): boolean {
  return left.length === 0 || right.length === 0 || left.some((den) => right.includes(den))
}
