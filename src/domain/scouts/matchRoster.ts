import type { DatedDen } from '../dens/denDirectory'
import { areDenNamesCompatible } from '../dens/denNames'
import { NameIndex } from './NameIndex'
import type { ScoutName } from './names'
import { type ImportedScout, needsConfirmation, type RosterScout } from './roster'

export type RosterMatch = {
  draft: ImportedScout
  scout: RosterScout | undefined
  /** With `otherDen` and `similarName`, `draft` may be `scout` or another child. */
  status: 'existing' | 'new' | 'otherDen' | 'similarName'
}

/** `name` replaces the imported name of a scout to add. */
export type RosterChoice = { action: 'add' | 'move' | 'omit'; name?: ScoutName }
export type RosterChoices = ReadonlyMap<RosterMatch, RosterChoice>
export type RosterImportPlan = {
  additions: ImportedScout[]
  moves: { draft: ImportedScout; scout: RosterScout }[]
}

type DenCondition = (left?: DatedDen, right?: DatedDen) => boolean

const DEN_CONDITIONS_BY_PRIORITY: DenCondition[] = [
  (left, right) => left?.id === right?.id,
  areDenNamesCompatible,
  () => true,
]

/** Pairs `drafts` with `scouts` one to one, so two scouts with the same name stay two. */
export function matchRoster(
  drafts: readonly ImportedScout[],
  scouts: readonly RosterScout[],
): RosterMatch[] {
  const index = new NameIndex(scouts)
  const unmatchedScouts = new Set(scouts)
  const scoutByDraft = new Map<ImportedScout, RosterScout>()

  function pairDrafts(
    listCandidates: (draft: ImportedScout) => RosterScout[],
    matchesDen: DenCondition,
  ): void {
    for (const draft of drafts.filter(
      (entry) => !scoutByDraft.has(entry) && entry.ambiguity !== 'repeat',
    )) {
      const scout = listCandidates(draft).find(
        (entry) => unmatchedScouts.has(entry) && matchesDen(entry.den, draft.den),
      )
      if (scout) {
        unmatchedScouts.delete(scout)
        scoutByDraft.set(draft, scout)
      }
    }
  }

  for (const matchesDen of DEN_CONDITIONS_BY_PRIORITY) {
    pairDrafts((draft) => index.listEqualScouts(draft), matchesDen)
  }
  pairDrafts((draft) => index.listSimilarScouts(draft), areDenNamesCompatible)
  return drafts.map((draft) => {
    const scout = scoutByDraft.get(draft)
    if (!scout) {
      return { draft, scout, status: 'new' }
    }
    if (!index.listEqualScouts(draft).includes(scout)) {
      return { draft, scout, status: 'similarName' }
    }
    return { draft, scout, status: isInImportedDen(scout, draft.den) ? 'existing' : 'otherDen' }
  })
}

export function getRosterChoice(match: RosterMatch, choices: RosterChoices): RosterChoice {
  const isAdded = match.status === 'new' && !needsConfirmation(match.draft)
  return choices.get(match) ?? { action: isAdded ? 'add' : 'omit' }
}

export function planRosterImport(
  matches: readonly RosterMatch[],
  choices: RosterChoices,
): RosterImportPlan {
  const entries = matches.map((match) => ({ ...match, ...getRosterChoice(match, choices) }))
  return {
    additions: entries.flatMap(({ action, draft, name }) =>
      action === 'add' ? [{ ...draft, ...name }] : [],
    ),
    moves: entries.flatMap(({ action, draft, scout }) =>
      action === 'move' && scout ? [{ draft, scout }] : [],
    ),
  }
}

/** A file that gives only a rank agrees with every den of that rank. */
function isInImportedDen({ den }: RosterScout, importedDen: DatedDen | undefined): boolean {
  if (!importedDen) {
    return true
  }
  return importedDen.label === '' ? importedDen.rank === den?.rank : importedDen.id === den?.id
}
