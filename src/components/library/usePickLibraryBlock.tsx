import { convertToBlock, formatItemNotes, truncateNotes } from '../../domain/library/copying'
import type { LibraryItem } from '../../domain/library/items'
import { MAX_NOTES_LENGTH } from '../../domain/limits'
import { joinParagraphs } from '../../domain/text'
import type { BlockType, PlanBlock } from '../../generated/api'
import { useAppStore } from '../../redux/hooks'
import { selectLibraryItem } from '../../redux/library/librarySelectors'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalLibraryPicker from './ModalLibraryPicker'
import { useConfirmTruncation } from './useConfirmTruncation'

const CEREMONY_BLOCK_TYPES: BlockType[] = ['opening', 'ceremony', 'closing']

/** Returns a function that fills `draft` from a picked item, keeping an entered title and notes. */
export function usePickLibraryBlock(): (draft: PlanBlock) => Promise<PlanBlock | undefined> {
  const store = useAppStore()
  const showSheet = useShowSheet()
  const confirmTruncation = useConfirmTruncation()

  /** Leaves out the unedited text of an earlier pick, which the new pick replaces. */
  function getUserText({
    libraryItemId,
    notes,
    title,
  }: PlanBlock): Pick<PlanBlock, 'notes' | 'title'> {
    const earlierItem = libraryItemId && selectLibraryItem(store.getState(), libraryItemId)
    const earlierBlock = earlierItem ? convertToBlock(earlierItem) : undefined
    return {
      notes: notes === earlierBlock?.notes ? '' : notes,
      title: title === earlierBlock?.title ? '' : title.trim(),
    }
  }

  return async (draft) => {
    const initialKind = CEREMONY_BLOCK_TYPES.includes(draft.type) ? 'ceremony' : 'activity'
    const item = await showSheet<LibraryItem>((close) => (
      <ModalLibraryPicker initialKind={initialKind} onClose={close} />
    ))
    if (!item) {
      return undefined
    }
    const userText = getUserText(draft)
    const notes = joinParagraphs(userText.notes, formatItemNotes(item))
    if (notes.length > MAX_NOTES_LENGTH && !(await confirmTruncation())) {
      return undefined
    }
    const { preparation, requirements, supplies } = draft
    return {
      ...convertToBlock(item),
      preparation,
      requirements,
      supplies,
      title: userText.title || item.title,
      notes: truncateNotes(notes),
    }
  }
}
