import { useTranslation } from 'react-i18next'

import type { Message } from '../../generated/api'
import { selectChatOverview } from '../../redux/chat/chatSelectors'
import { useAppSelector } from '../../redux/hooks'
import { formatRole } from './chatDisplay'

/** The sender's current position, such as "Cubmaster", or else their role when they sent `message`. */
export function useSenderTitle(message: Message | undefined): string | undefined {
  const { t } = useTranslation()
  const profile = useAppSelector((state) =>
    selectChatOverview(state).senders.find(({ id }) => id === message?.sender?.id),
  )
  if (profile?.title) {
    return profile.title
  }
  return profile?.isDenLeader ? t('chat.den.leader') : message && formatRole(message.senderRole)
}
