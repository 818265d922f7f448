import { v4 as createUuid } from 'uuid'

import starterLists from '../../../content/gearLists.json'
import type { GearItem } from '../../generated/api'
import { groupBy, sortBy } from '../collections'
import { getActiveLanguage } from '../languages/activeLanguage'
import { normalizeText } from '../text'

export type GearDraft = Pick<GearItem, 'assignee' | 'name'>
export type GearProgress = { packedCount: number; totalCount: number; unassignedCount: number }
type StarterListId = keyof typeof starterLists.en

/** `assignee` is '' for unassigned gear. `key` is equal for all capitalizations of a name. */
export type GearGroup = { assignee: string; items: GearItem[]; key: string }

export function listStarterGear(listId: StarterListId): GearDraft[] {
  return starterLists[getActiveLanguage()][listId].map((name) => ({ assignee: '', name }))
}

export function trimGearDraft({ assignee, name }: GearDraft): GearDraft {
  return { assignee: assignee.trim(), name: name.trim() }
}

export function sortGear(items: readonly GearItem[]): GearItem[] {
  return sortBy(
    items,
    ({ order }) => order,
    ({ id }) => id,
  )
}

export function getGearProgress(items: readonly GearItem[]): GearProgress {
  return {
    packedCount: items.filter(({ packed }) => packed).length,
    totalCount: items.length,
    unassignedCount: items.filter(({ assignee }) => assignee === '').length,
  }
}

/** Returns the groups in alphabetical order, with unassigned gear last. */
export function groupGearByAssignee(items: readonly GearItem[]): GearGroup[] {
  const groups = [...groupBy(items, ({ assignee }) => assignee.toLowerCase())].map(
    ([key, groupItems]) => ({ assignee: groupItems[0]?.assignee ?? '', items: groupItems, key }),
  )
  return sortBy(
    groups,
    ({ key }) => Number(key === ''),
    ({ key }) => normalizeText(key),
  )
}

/** Returns the drafts whose name is not in `items`, ignoring case and accents. */
export function excludeListedGear(
  drafts: readonly GearDraft[],
  items: readonly GearItem[],
): GearDraft[] {
  const listedNames = new Set(items.map(({ name }) => normalizeText(name)))
  return drafts.filter(({ name }) => !listedNames.has(normalizeText(name)))
}

/** Creates unpacked records that sort after `existingItems`. */
export function createGearRecords(
  campoutId: string,
  drafts: readonly GearDraft[],
  existingItems: readonly GearItem[],
): GearItem[] {
  const firstOrder = Math.max(-1, ...existingItems.map(({ order }) => order)) + 1
  return drafts.map(({ assignee, name }, index) => ({
    id: createUuid(),
    campoutEventId: campoutId,
    order: firstOrder + index,
    name,
    assignee,
    packed: false,
  }))
}
