import { formatRequirementId, type Requirement } from '../adventures/adventures'
import { sortBy } from '../collections'
import { type Advancement, findAdvancement } from './advancements'

export type AdventureRequirement = Requirement & { adventure: Advancement; id: string }

const requirementCache = new WeakMap<Advancement, AdventureRequirement[]>()

/** Returns the same objects on every call. */
export function listRequirements(adventure: Advancement): readonly AdventureRequirement[] {
  const requirements =
    requirementCache.get(adventure) ??
    adventure.requirements.map((requirement) => ({
      ...requirement,
      adventure,
      id: formatRequirementId(adventure.id, requirement.number),
    }))
  requirementCache.set(adventure, requirements)
  return requirements
}

export function findRequirementAdventure(requirementId: string): Advancement | undefined {
  return findAdvancement(requirementId.slice(0, requirementId.indexOf(':')))
}

/** Returns each known requirement once, ordered by adventure and number. */
export function resolveRequirements(requirementIds: readonly string[]): AdventureRequirement[] {
  const requirements = [...new Set(requirementIds)].flatMap((requirementId) => {
    const adventure = findRequirementAdventure(requirementId)
    return adventure ? listRequirements(adventure).filter(({ id }) => id === requirementId) : []
  })
  return sortBy(
    requirements,
    ({ adventure }) => adventure.id,
    ({ number }) => number,
  )
}

export function listRequirementAdventures(
  requirements: readonly AdventureRequirement[],
): Advancement[] {
  return [...new Set(requirements.map(({ adventure }) => adventure))]
}
