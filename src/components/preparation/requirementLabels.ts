import { groupBy } from '../../domain/collections'
import type { Advancement } from '../../domain/progress/advancements'
import { resolveRequirements } from '../../domain/progress/requirements'

/** Returns one label for each adventure, such as "Council Fire 3, 4". */
export function listRequirementLabels(
  requirementIds: readonly string[],
): { adventure: Advancement; label: string }[] {
  const groups = groupBy(resolveRequirements(requirementIds), ({ adventure }) => adventure)
  return [...groups].map(([adventure, requirements]) => ({
    adventure,
    label: `${adventure.name} ${requirements.map(({ number }) => number).join(', ')}`,
  }))
}
