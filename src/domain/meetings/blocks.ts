import type { Block, BlockType, TemplateBlock } from '../../generated/api'
import { groupBy, sortBy } from '../collections'
import { MAX_BLOCK_MINUTES, MIN_BLOCK_MINUTES } from '../limits'

/** What a block completes and needs. Each requirement is ADVENTURE_ID:NUMBER. */
export type BlockDetails = Pick<Block, 'preparation' | 'requirements' | 'supplies'>

/** The content of a block that is not in a meeting yet. */
export type BlockDraft = TemplateBlock & { presenter?: string }

export const NO_BLOCK_DETAILS: BlockDetails = { preparation: [], requirements: [], supplies: [] }

export const BLOCK_TYPES: readonly BlockType[] = [
  'gathering',
  'opening',
  'ceremony',
  'activity',
  'announcements',
  'closing',
  'other',
]

export function sortBlocks(blocks: readonly Block[]): Block[] {
  return sortBy(
    blocks,
    (block) => block.order,
    (block) => block.id,
  )
}

export function isValidBlockMinutes(minutes: number): boolean {
  return Number.isInteger(minutes) && minutes >= MIN_BLOCK_MINUTES && minutes <= MAX_BLOCK_MINUTES
}

/** Keeps the fields that are independent of a particular meeting. */
export function convertToTemplateBlock(block: TemplateBlock): TemplateBlock {
  const { libraryItemId, minutes, notes, preparation, requirements, supplies, title, type } = block
  return { libraryItemId, minutes, notes, preparation, requirements, supplies, title, type }
}

/** Returns the key under which "Dave" and "dave " are one presenter. */
export function getPresenterKey(presenter: string): string {
  return presenter.trim().replace(/\s+/g, ' ').toLowerCase()
}

/** Returns each presenter once, in their first spelling, the most frequent first. */
export function listPresenters(blocks: readonly Pick<Block, 'presenter'>[]): string[] {
  const names = blocks.map((block) => block.presenter.trim()).filter(Boolean)
  const groups = [...groupBy(names, getPresenterKey).values()]
  return sortBy(groups, (spellings) => -spellings.length).flatMap((spellings) =>
    spellings.slice(0, 1),
  )
}
