import type { Meeting, PlanBlock, PreparationStep } from '../../generated/api'
import { groupBy, sortBy } from '../collections'
import { formatItemNotes } from '../library/copying'
import type { ItemContent } from '../library/items'
import { hashIdParts } from '../records/deriveId'
import { normalizeText } from '../text'
import { type MergedSupply, mergeSupplies, type SupplySource } from './supplies'

/** `key` is what `Meeting.readinessChecks` stores. It depends only on the item's text. */
type Checkable = { isChecked: boolean; key: string }

type ChecklistSupply = Checkable & MergedSupply
export type ChecklistStep = Checkable & PreparationStep
export type Checklist = { steps: ChecklistStep[]; supplies: ChecklistSupply[] }

export function buildChecklist(
  { notes, readinessChecks }: Pick<Meeting, 'notes' | 'readinessChecks'>,
  blocks: readonly PlanBlock[],
): Checklist {
  function getCheckState(kind: 'step' | 'supply', text: string): Checkable {
    const key = hashIdParts([kind, normalizeText(text)])
    return { isChecked: readinessChecks.includes(key), key }
  }

  return {
    steps: mergeSteps(blocks).map((step) => ({ ...step, ...getCheckState('step', step.text) })),
    supplies: mergeSupplies(listSupplySources(notes, blocks)).map((supply) => ({
      ...supply,
      ...getCheckState('supply', supply.name),
    })),
  }
}

/** A library plan lists the supplies that belong to no block in the meeting's notes. */
export function listSupplySources(
  meetingNotes: string,
  blocks: readonly PlanBlock[],
): SupplySource[] {
  return [...blocks, { notes: meetingNotes, supplies: [], title: '' }]
}

/** Returns what a meeting made from `item` would list. */
export function listItemSupplies(item: ItemContent): MergedSupply[] {
  return mergeSupplies(listSupplySources(formatItemNotes(item), item.blocks))
}

/** Returns each step once, the earliest first. */
export function mergeSteps(blocks: readonly PlanBlock[]): PreparationStep[] {
  const steps = sortBy(
    blocks.flatMap(({ preparation }) => preparation),
    ({ daysAhead }) => -daysAhead,
  )
  const groups = groupBy(steps, ({ text }) => normalizeText(text))
  return [...groups.values()].flatMap((group) => group.slice(0, 1))
}

export function countUnchecked(items: readonly Checkable[]): number {
  return items.filter(({ isChecked }) => !isChecked).length
}
