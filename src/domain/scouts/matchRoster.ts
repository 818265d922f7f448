import type { Scout } from '../../generated/api'
import { groupBy } from '../collections'
import { areDensCompatible, normalizeDens } from './denNames'
import { getNameKey } from './names'
import { listDens, type ScoutDraft } from './roster'

export type RosterMatch = {
  draft: ScoutDraft
  scout: Scout | undefined
  /** `otherDen` is ambiguous: either `scout` changed dens, or `draft` is another child. */
  status: 'existing' | 'new' | 'otherDen'
}

const DEN_CONDITIONS_BY_PRIORITY: ((left: string, right: string) => boolean)[] = [
  (left, right) => left === right,
  areDensCompatible,
  () => true,
]

/** Pairs `drafts` with `scouts` one to one, so two scouts with the same name stay two. */
export function matchRoster(
  drafts: readonly ScoutDraft[],
  scouts: readonly Scout[],
): RosterMatch[] {
  const normalizedDrafts = normalizeDens(drafts, listDens(scouts))
  const unmatchedByName = groupBy(scouts, getNameKey)
  const scoutByDraft = new Map<ScoutDraft, Scout | undefined>()
  for (const matchesDen of DEN_CONDITIONS_BY_PRIORITY) {
    for (const draft of normalizedDrafts.filter((entry) => !scoutByDraft.has(entry))) {
      const candidates = unmatchedByName.get(getNameKey(draft)) ?? []
      const index = candidates.findIndex(({ den }) => matchesDen(den, draft.den))
      if (index !== -1) {
        scoutByDraft.set(draft, candidates.splice(index, 1)[0])
      }
    }
  }
  return normalizedDrafts.map((draft) => {
    const scout = scoutByDraft.get(draft)
    if (!scout) {
      return { draft, scout, status: 'new' }
    }
    const isSameDen = scout.den ? areDensCompatible(scout.den, draft.den) : draft.den === ''
    return { draft, scout, status: isSameDen ? 'existing' : 'otherDen' }
  })
}
