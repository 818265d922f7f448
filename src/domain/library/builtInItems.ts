/**
 * Metro's inline requires evaluate this module, and its content, when one of its exports is first
 * read. Read them only inside functions, so that start-up does not load the library.
 */
import activities from '../../../content/library/activities.json'
import campfire from '../../../content/library/campfire.json'
import ceremonies from '../../../content/library/ceremonies.json'
import plans from '../../../content/library/plans.json'
import runbooks from '../../../content/library/runbooks.json'
import type { BlockType, PlanBlock } from '../../generated/api'
import { NO_BLOCK_DETAILS } from '../meetings/blocks'
import { calculateTotalMinutes } from '../meetings/schedule'
import { listAdventurePlanItems } from './adventurePlanItems'
import { convertToBlock } from './copying'
import type { LibraryItem } from './items'

/** A block as the content files write it: a reference to an item, or its own text. */
export type BlockEntry =
  { itemSlug: string; minutes?: number } | Pick<PlanBlock, 'minutes' | 'notes' | 'title' | 'type'>

type ItemEntry = Omit<LibraryItem, 'blocks' | 'blockType' | 'body' | 'createdAt'> & {
  slug: string
  blockType: BlockType | null
  body: string[]
  blocks?: BlockEntry[]
}

const ENTRIES = [...ceremonies, ...activities, ...campfire, ...runbooks, ...plans] as ItemEntry[]

export const BUILT_IN_ITEMS: readonly LibraryItem[] = [
  ...ENTRIES.map(convertToItem),
  ...listAdventurePlanItems(),
]

export function findBuiltInItem(id: string | null): LibraryItem | undefined {
  return BUILT_IN_ITEMS.find((item) => item.id === id)
}

export function resolveBlock(block: BlockEntry): PlanBlock {
  if (!('itemSlug' in block)) {
    return { ...NO_BLOCK_DETAILS, ...block, libraryItemId: null }
  }
  const entry = ENTRIES.find(({ slug }) => slug === block.itemSlug)
  if (!entry) {
    throw new Error(`No built-in item has the slug ${block.itemSlug}.`)
  }
  return convertToBlock({ ...convertToItem(entry), minutes: block.minutes ?? entry.minutes })
}

function convertToItem(entry: ItemEntry): LibraryItem {
  const blocks = entry.blocks?.map(resolveBlock) ?? []
  return {
    ...entry,
    author: null,
    createdAt: new Date(0).toISOString(),
    blockType: entry.blockType ?? 'other',
    body: entry.body.join('\n'),
    blocks,
    minutes: entry.kind === 'plan' ? calculateTotalMinutes(blocks) : entry.minutes,
  }
}
