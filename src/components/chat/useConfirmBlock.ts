import Ban from 'lucide-react-native/icons/ban'
import { useTranslation } from 'react-i18next'

import type { ChatUser } from '../../generated/api'
import { setUserBlocked } from '../../redux/chat/chatThunks'
import { useAppDispatch } from '../../redux/hooks'
import { formatUserName } from '../members/memberDisplay'
import { useConfirm } from '../sheets/useConfirm'

export function useConfirmBlock(): (user: ChatUser) => void {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  return (user) =>
    confirm({
      confirmLabel: t('chat.block.confirm'),
      icon: Ban,
      isDestructive: true,
      message: t('chat.block.message'),
      onConfirm: () => dispatch(setUserBlocked(user.id, true)),
      title: t('chat.block.title', { name: formatUserName(user) }),
    })
}
