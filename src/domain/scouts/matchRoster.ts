import { groupBy } from '../collections'
import type { DatedDen } from '../dens/denDirectory'
import { areDenNamesCompatible } from '../dens/denNames'
import { getNameKey } from './names'
import type { ImportedScout, RosterScout } from './roster'

export type RosterMatch = {
  draft: ImportedScout
  scout: RosterScout | undefined
  /** `otherDen` is ambiguous: either `scout` changed dens, or `draft` is another child. */
  status: 'existing' | 'new' | 'otherDen'
}

const DEN_CONDITIONS_BY_PRIORITY: ((left?: DatedDen, right?: DatedDen) => boolean)[] = [
  (left, right) => left?.id === right?.id,
  areDenNamesCompatible,
  () => true,
]

/** Pairs `drafts` with `scouts` one to one, so two scouts with the same name stay two. */
export function matchRoster(
  drafts: readonly ImportedScout[],
  scouts: readonly RosterScout[],
): RosterMatch[] {
  const unmatchedByName = groupBy(scouts, getNameKey)
  const scoutByDraft = new Map<ImportedScout, RosterScout | undefined>()
  for (const matchesDen of DEN_CONDITIONS_BY_PRIORITY) {
    for (const draft of drafts.filter((entry) => !scoutByDraft.has(entry))) {
      const candidates = unmatchedByName.get(getNameKey(draft)) ?? []
      const index = candidates.findIndex(({ den }) => matchesDen(den, draft.den))
      if (index !== -1) {
        scoutByDraft.set(draft, candidates.splice(index, 1)[0])
      }
    }
  }
  return drafts.map((draft) => {
    const scout = scoutByDraft.get(draft)
    if (!scout) {
      return { draft, scout, status: 'new' }
    }
    return { draft, scout, status: isInImportedDen(scout, draft.den) ? 'existing' : 'otherDen' }
  })
}

/** A file that gives only a rank agrees with every den of that rank. */
function isInImportedDen({ den }: RosterScout, importedDen: DatedDen | undefined): boolean {
  if (!importedDen) {
    return true
  }
  return importedDen.label === '' ? importedDen.rank === den?.rank : importedDen.id === den?.id
}
