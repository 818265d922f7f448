import { useNavigation } from '@react-navigation/native'
import Copy from 'lucide-react-native/icons/copy'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash2 from 'lucide-react-native/icons/trash-2'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'

import type { LibraryItem } from '../../domain/library/items'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsOwnItem, selectIsSharedByUser } from '../../redux/library/librarySelectors'
import { deleteOwnItem, withdrawItem } from '../../redux/library/libraryThunks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import type { SheetAction } from '../sheets/ModalActions'
import { useConfirm } from '../sheets/useConfirm'
import { useShowActions } from '../sheets/useShowActions'
import { useItemAuthoring } from './useItemAuthoring'
import { useModerationActions } from './useModerationActions'

/** Returns a function that opens the item page's More menu. */
export function useItemMenu(item: LibraryItem): () => void {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const showActions = useShowActions()
  const { createItem, editItem, previewSharing } = useItemAuthoring()
  const moderationActions = useModerationActions(item)
  const isOwn = useAppSelector((state) => selectIsOwnItem(state, item.id))
  const isShared = useAppSelector((state) => selectIsSharedByUser(state, item.id))
  const isOffline = useAppSelector(selectIsOffline)

  async function editOwnItem(): Promise<void> {
    if ((await editItem(item)) && isShared) {
      await previewSharing(item)
    }
  }

  function confirmWithdrawal(): void {
    confirm({
      confirmLabel: t('library.withdraw.confirm'),
      icon: Undo2,
      isDestructive: true,
      message: t('library.withdraw.message'),
      onConfirm: () => dispatch(withdrawItem(item)),
      title: t('library.withdraw.title'),
    })
  }

  function deleteItem(): void {
    navigation.goBack()
    dispatch(deleteOwnItem(item))
  }

  const removalAction: SheetAction = isShared
    ? {
        icon: Undo2,
        isDisabled: isOffline,
        label: t('library.withdraw.action'),
        onPress: confirmWithdrawal,
      }
    : { icon: Trash2, label: t('common.delete'), onPress: deleteItem }
  const ownActions: SheetAction[] = [
    { icon: Pencil, label: t('library.menu.edit'), onPress: editOwnItem },
    { icon: Copy, label: t('common.duplicate'), onPress: () => createItem(item) },
    { ...removalAction, tone: 'danger' },
  ]
  const readerActions: SheetAction[] = [
    { icon: Copy, label: t('library.menu.adapt'), onPress: () => createItem(item) },
    ...moderationActions,
  ]
  return () => showActions(item.title, isOwn ? ownActions : readerActions)
}
