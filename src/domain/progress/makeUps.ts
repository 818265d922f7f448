import type { Scout } from '../../generated/api'
import type { Advancement } from './advancements'
import type { DenYear } from './denYear'
import { type AdventureRequirement, listRequirements, resolveRequirements } from './requirements'
import { hasRequirement, type ScoutProgress } from './scoutProgress'

/** What the den finished and one scout lacks, with that scout's open at-home requirements. */
export type MakeUp = {
  atHome: AdventureRequirement[]
  missed: AdventureRequirement[]
  scout: Scout
}

export type OpenWork = {
  /** The at-home requirements that at least one scout lacks. */
  atHome: AdventureRequirement[]
  makeUps: MakeUp[]
}

/** `adventures` are those whose at-home requirements are due. */
export function listOpenWork(
  scouts: readonly ScoutProgress[],
  finishedRequirements: readonly AdventureRequirement[],
  adventures: readonly Advancement[],
): OpenWork {
  const atHome = adventures.flatMap(listRequirements).filter(({ isAtHome }) => isAtHome)
  const entries = scouts.map((progress) => ({
    atHome: listLackedRequirements(progress, atHome),
    missed: listLackedRequirements(progress, finishedRequirements),
    scout: progress.scout,
  }))
  return {
    atHome: atHome.filter((requirement) =>
      entries.some((entry) => entry.atHome.includes(requirement)),
    ),
    makeUps: entries.filter(({ missed }) => missed.length > 0),
  }
}

/** At-home requirements are due once the den has begun their adventure, or if it has no others. */
export function listDenOpenWork({ adventures, scouts }: DenYear): OpenWork {
  const begunAdventures = adventures.filter(
    ({ adventure, finishedRequirementIds }) =>
      finishedRequirementIds.length > 0 || adventure.requirements.every(({ isAtHome }) => isAtHome),
  )
  return listOpenWork(
    scouts,
    resolveRequirements(adventures.flatMap(({ finishedRequirementIds }) => finishedRequirementIds)),
    begunAdventures.map(({ adventure }) => adventure),
  )
}

/** Returns what the den finished and no scout has, as when the roster was entered afterward. */
export function listUncreditedRequirements(denYear: DenYear): AdventureRequirement[] {
  const { adventures, formerScouts, scouts } = denYear
  const finishedIds = adventures.flatMap(({ finishedRequirementIds }) => finishedRequirementIds)
  return resolveRequirements(scouts.length > 0 ? finishedIds : []).filter(
    (requirement) =>
      ![...scouts, ...formerScouts].some((progress) => hasRequirement(progress, requirement)),
  )
}

function listLackedRequirements(
  progress: ScoutProgress,
  requirements: readonly AdventureRequirement[],
): AdventureRequirement[] {
  return requirements.filter(
    (requirement) =>
      requirement.adventure.rank === progress.rank && !hasRequirement(progress, requirement),
  )
}
