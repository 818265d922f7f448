import type {
  BlockType,
  ItemKind,
  ItemRating,
  LibraryAuthor,
  LibraryContentRequest,
} from '../../generated/api'
import { ENGLISH_RANK_NAMES } from '../dens/ranks'

export type ItemContent = LibraryContentRequest

/** `author` is null for a built-in item, and absent for a pack's or this phone's own. */
export type LibraryItem = ItemContent & {
  id: string
  author?: LibraryAuthor | null
  createdAt: string
  /** The meeting that an own plan was made from. */
  meetingId?: string
  rating?: ItemRating
}

/** The part of an item that a list shows. */
export type Listing = Omit<LibraryItem, 'blocks' | 'body' | 'prepMinutes'>

export const ITEM_KINDS: readonly ItemKind[] = ['ceremony', 'activity', 'runbook', 'plan']

const MEETING_TAGS = ['Pack night', 'Den meeting']

export const TAGS_BY_KIND: Record<ItemKind, readonly string[]> = {
  ceremony: [
    'Opening',
    'Closing',
    'Flag',
    'Rank',
    'Awards',
    'Crossover',
    'Welcome',
    'Thanks',
    ...MEETING_TAGS,
  ],
  activity: [
    'Gathering',
    'Game',
    'Craft',
    'Skill',
    'Skit',
    'Song',
    'Cheer',
    'Outdoor',
    'Indoor',
    ...MEETING_TAGS,
  ],
  runbook: ['Indoor', 'Outdoor'],
  plan: [...MEETING_TAGS, ...Object.values(ENGLISH_RANK_NAMES)],
}

const BLOCK_TYPES_BY_TAG = new Map<string, BlockType>([
  ['Gathering', 'gathering'],
  ['Opening', 'opening'],
  ['Closing', 'closing'],
])

/** Returns true for the kinds that become one block of a meeting. */
export function isBlockKind(kind: ItemKind): kind is 'activity' | 'ceremony' {
  return kind === 'ceremony' || kind === 'activity'
}

export function inferBlockType(kind: ItemKind, tags: readonly string[]): BlockType {
  if (!isBlockKind(kind)) {
    return 'other'
  }
  return tags.map((tag) => BLOCK_TYPES_BY_TAG.get(tag)).find(Boolean) ?? kind
}

export function buildEmptyContent(kind: ItemKind): ItemContent {
  return {
    kind,
    title: '',
    summary: '',
    minutes: isBlockKind(kind) ? 10 : null,
    prepMinutes: null,
    blockType: inferBlockType(kind, []),
    tags: [],
    supplies: [],
    body: '',
    blocks: [],
  }
}

/** Keeps exactly the fields that sharing sends. */
export function pickContent(item: ItemContent): ItemContent {
  const { blocks, blockType, body, kind, minutes, prepMinutes, summary, supplies, tags, title } =
    item
  return { blocks, blockType, body, kind, minutes, prepMinutes, summary, supplies, tags, title }
}

/** Returns the average to one decimal place, or undefined without a rating. */
export function formatAverageRating(rating: ItemRating | undefined): string | undefined {
  return rating?.count ? (rating.sum / rating.count).toFixed(1) : undefined
}
