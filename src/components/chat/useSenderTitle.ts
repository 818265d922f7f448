import type { Message } from '../../generated/api'
import { selectChatOverview } from '../../redux/chat/chatSelectors'
import { useAppSelector } from '../../redux/hooks'
import { formatRole } from './chatDisplay'

/** The sender's current title, such as "Cubmaster", or else their role when they sent `message`. */
export function useSenderTitle(message: Message | undefined): string | undefined {
  const title = useAppSelector(
    (state) =>
      selectChatOverview(state).senders.find(({ id }) => id === message?.sender?.id)?.title,
  )
  return title || (message && formatRole(message.senderRole))
}
