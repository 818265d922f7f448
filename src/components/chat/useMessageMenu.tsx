import Ban from 'lucide-react-native/icons/ban'
import Flag from 'lucide-react-native/icons/flag'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'

import type { Message, MessageReportInputReasonEnum } from '../../generated/api'
import {
  selectBlockedUsers,
  selectCanDeleteMessage,
  selectUserId,
} from '../../redux/chat/chatSelectors'
import { deleteMessage, reportMessage } from '../../redux/chat/chatThunks'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { formatUserName } from '../members/memberDisplay'
import type { SheetAction } from '../sheets/ModalActions'
import ModalReport from '../sheets/ModalReport'
import { useConfirm } from '../sheets/useConfirm'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'
import { useConfirmBlock } from './useConfirmBlock'
import { useCopyAction } from './useCopyAction'

const REPORT_REASONS: MessageReportInputReasonEnum[] = [
  'child_safety',
  'harassment',
  'offensive',
  'spam',
]

/** Returns a function that opens the actions of a sent message. */
export function useMessageMenu(message: Message, leadingActions: SheetAction[] = []): () => void {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const confirm = useConfirm()
  const confirmBlock = useConfirmBlock()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const copyAction = useCopyAction(message.body)

  function openReport(): void {
    showSheet((close) => (
      <ModalReport
        getReasonLabel={(reason) => t(`chat.report.reasons.${reason}`)}
        message={t('chat.report.message')}
        onClose={close}
        onSubmit={(reason) => dispatch(reportMessage(message.id, { reason }))}
        reasons={REPORT_REASONS}
        title={t('chat.report.action')}
      />
    ))
  }

  function confirmDeletion(): void {
    confirm({
      ...t('chat.message.deletion', { returnObjects: true }),
      icon: Trash,
      isDestructive: true,
      onConfirm: () => dispatch(deleteMessage(message)),
    })
  }

  return () => {
    const { sender } = message
    const state = store.getState()
    const isDisabled = selectIsOffline(state)
    const isReceived = sender !== null && sender.id !== selectUserId(state)
    const isBlocked = selectBlockedUsers(state).some(({ id }) => id === sender?.id)
    showActions(t('chat.message.menu'), [
      ...leadingActions,
      copyAction,
      isReceived && { icon: Flag, isDisabled, label: t('chat.report.action'), onPress: openReport },
      isReceived &&
        !isBlocked && {
          icon: Ban,
          isDisabled,
          label: t('chat.block.action', { name: formatUserName(sender) }),
          onPress: () => confirmBlock(sender),
        },
      selectCanDeleteMessage(state, message) && {
        icon: Trash,
        isDisabled,
        label: t('common.delete'),
        onPress: confirmDeletion,
        tone: 'danger',
      },
    ])
  }
}
