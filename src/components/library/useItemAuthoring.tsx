import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { v4 as createUuid } from 'uuid'

import { type ItemContent, type LibraryItem, pickContent } from '../../domain/library/items'
import { replacePlanBlocks } from '../../domain/library/ownItems'
import { buildPlanContent } from '../../domain/library/sharing'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectMeetingPlanItem } from '../../redux/library/librarySelectors'
import { selectMeetingBlocks } from '../../redux/meetings/meetingSelectors'
import { toastShown } from '../../redux/toast/toastSlice'
import { useAccountGate } from '../account/useAccountGate'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalItemForm from './ModalItemForm'
import ModalItemPreview from './ModalItemPreview'

type ItemAuthoring = {
  /** Opens the form on a new item with `content`, then the saved item's page. */
  createItem: (content: ItemContent) => Promise<void>
  /** Opens the form, and resolves to true if the item was saved. */
  editItem: (item: LibraryItem, submitLabel?: string) => Promise<boolean | undefined>
  /** Opens the age gate, then the preview that shares the item. */
  previewSharing: (item: LibraryItem) => Promise<void>
  shareMeeting: (meeting: ResolvedMeeting) => Promise<void>
}

export function useItemAuthoring(): ItemAuthoring {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const navigation = useNavigation()
  const showSheet = useShowSheet()
  const { requireAdult } = useAccountGate()

  function editItem(item: LibraryItem, submitLabel?: string): Promise<boolean | undefined> {
    return showSheet<boolean>((close) => (
      <ModalItemForm item={item} onClose={close} submitLabel={submitLabel} />
    ))
  }

  /** Resolves to true if the item was saved. */
  async function editAndOpenItem(item: LibraryItem, submitLabel?: string): Promise<boolean> {
    const isSaved = (await editItem(item, submitLabel)) ?? false
    if (isSaved) {
      navigation.dispatch(StackActions.push('LibraryItemDetail', { itemId: item.id }))
    }
    return isSaved
  }

  async function createItem(content: ItemContent): Promise<void> {
    await editAndOpenItem(buildNewItem(content))
  }

  async function previewSharing(item: LibraryItem): Promise<void> {
    if (await requireAdult()) {
      await showSheet((close) => <ModalItemPreview initialItem={item} onClose={close} />)
    }
  }

  async function shareMeeting(meeting: ResolvedMeeting): Promise<void> {
    const blocks = selectMeetingBlocks(store.getState(), meeting.id)
    if (blocks.length === 0) {
      dispatch(toastShown(t('library.share.needsBlocks')))
      return
    }
    const content = buildPlanContent(meeting, blocks)
    const existingPlan = selectMeetingPlanItem(store.getState(), meeting.id)
    const plan = existingPlan
      ? replacePlanBlocks(existingPlan, content)
      : { ...buildNewItem(content), meetingId: meeting.id }
    if (await editAndOpenItem(plan, t('library.share.preview'))) {
      await previewSharing(plan)
    }
  }

  return { createItem, editItem, previewSharing, shareMeeting }
}

function buildNewItem(content: ItemContent): LibraryItem {
  return { ...pickContent(content), id: createUuid(), createdAt: new Date().toISOString() }
}
