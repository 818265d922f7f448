import type { PlanBlock } from '../../generated/api'
import { MAX_NOTES_LENGTH, MIN_BLOCK_MINUTES } from '../limits'
import { NO_BLOCK_DETAILS } from '../meetings/blocks'
import { formatBulletList, joinParagraphs } from '../text'
import { isBlockKind, type ItemContent, type LibraryItem } from './items'

export const SUPPLIES_HEADING = 'Supplies:'

/** Returns the item's text, then the supplies that none of its blocks holds, in script format. */
export function formatItemNotes({ blocks, body, supplies }: ItemContent): string {
  const blockSupplies = blocks.flatMap((block) => block.supplies.map(({ name }) => name))
  const list = formatBulletList(supplies.filter((name) => !blockSupplies.includes(name)))
  return joinParagraphs(body, list && `${SUPPLIES_HEADING}\n${list}`)
}

/** Cuts `notes` to their length limit, without splitting a surrogate pair. */
export function truncateNotes(notes: string): string {
  return notes.slice(0, MAX_NOTES_LENGTH).replace(/[\ud800-\udbff]$/, '')
}

export function convertToBlock(item: LibraryItem): PlanBlock {
  return {
    ...NO_BLOCK_DETAILS,
    type: item.blockType,
    title: item.title,
    minutes: item.minutes ?? MIN_BLOCK_MINUTES,
    notes: truncateNotes(formatItemNotes(item)),
    libraryItemId: item.id,
  }
}

type MeetingCopy = {
  blocks: PlanBlock[]
  notes: string
  /** True if a notes limit cut off the end of the item's text. */
  isTruncated: boolean
}

/** Returns the blocks that `item` adds to a meeting, and the meeting's notes afterwards. */
export function buildMeetingCopy(item: LibraryItem, meetingNotes = ''): MeetingCopy {
  const itemNotes = formatItemNotes(item)
  if (isBlockKind(item.kind)) {
    const isTruncated = itemNotes.length > MAX_NOTES_LENGTH
    return { blocks: [convertToBlock(item)], notes: meetingNotes, isTruncated }
  }
  // A block without an item of its own refers to the plan, so that the summary asks to rate it.
  const blocks = item.blocks.map((block) => ({
    ...block,
    libraryItemId: block.libraryItemId ?? item.id,
  }))
  const notes = joinParagraphs(meetingNotes, itemNotes)
  return { blocks, notes: truncateNotes(notes), isTruncated: notes.length > MAX_NOTES_LENGTH }
}
