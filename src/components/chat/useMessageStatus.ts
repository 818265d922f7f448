import { useTranslation } from 'react-i18next'

import type { Conversation } from '../../domain/chat/conversation'
import type { Message } from '../../generated/api'
import { selectUserId } from '../../redux/chat/chatSelectors'
import { useAppSelector } from '../../redux/hooks'

/** Returns a function that gives the line below a message: "Seen by…", "Sent" or none. */
export function useMessageStatus({
  channel,
  lastMessage,
}: Conversation): (message: Message) => string | undefined {
  const { t } = useTranslation()
  const userId = useAppSelector(selectUserId)
  const readSequences = useAppSelector((state) => state.chat.familyReadSequences[channel.packId])
  return (message) => {
    if (channel.kind === 'announcements' && readSequences?.length) {
      const seenCount = readSequences.filter((sequence) => sequence >= message.sequence).length
      return t('chat.message.seenBy', { count: readSequences.length, seenCount })
    }
    return message === lastMessage && message.sender?.id === userId
      ? t('chat.message.sent')
      : undefined
  }
}
