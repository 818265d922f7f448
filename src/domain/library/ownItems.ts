import type { OwnItem, PlanBlock } from '../../generated/api'
import { deriveId } from '../records/deriveId'
import { type ItemContent, type LibraryItem, pickContent } from './items'

/** `ownerId` is the id of the pack, or of the local profile. */
export function createItemRecord(ownerId: string, item: LibraryItem): OwnItem {
  const { createdAt, id: itemId, meetingId = null } = item
  const id = deriveId(ownerId, 'libraryItem', itemId)
  return { ...pickContent(item), createdAt, id, itemId, meetingId }
}

export function convertToItem(record: OwnItem): LibraryItem {
  const { createdAt, itemId, meetingId } = record
  return { ...pickContent(record), createdAt, id: itemId, meetingId: meetingId ?? undefined }
}

/** Gives `plan` the blocks of `content`, and keeps the instructions written for those that remain. */
export function replacePlanBlocks(plan: LibraryItem, content: ItemContent): LibraryItem {
  const titles = new Set(content.blocks.map(({ title }) => title))

  function findPreviousBlock({ title, type }: PlanBlock, index: number): PlanBlock | undefined {
    const blockAtIndex = plan.blocks[index]
    const isRenamed = blockAtIndex?.type === type && !titles.has(blockAtIndex.title)
    const blockWithTitle = [blockAtIndex, ...plan.blocks].find((block) => block?.title === title)
    return blockWithTitle ?? (isRenamed ? blockAtIndex : undefined)
  }

  const blocks = content.blocks.map((block, index) => {
    const previousBlock = findPreviousBlock(block, index)
    return previousBlock?.libraryItemId === block.libraryItemId
      ? { ...block, notes: previousBlock.notes }
      : block
  })
  return { ...plan, blocks, minutes: content.minutes }
}
