import type { Channel, ChatUser, Message, MessageInputRequest } from '../../generated/api'
import type { History } from './history'

/** A message that the server has not confirmed. It has failed if `errorCode` is set. */
export type OutgoingMessage = MessageInputRequest & { errorCode?: string }

/** True if no response arrived, so the server may have stored the message. */
export function isUnconfirmed({ errorCode }: OutgoingMessage): boolean {
  return errorCode === 'network' || errorCode === 'timeout'
}

/** True for the read-only channel of a den that has ended or was merged. */
export function isArchivedChannel({ postingRestriction }: Channel): boolean {
  return postingRestriction === 'den_ended' || postingRestriction === 'den_merged'
}

/** A channel with the messages that the user sees in it. */
export type Conversation = {
  channel: Channel
  messages: Message[]
  lastMessage: Message | undefined
  unreadCount: number
}

/** Leaves out discarded messages, and those of `blockedUsers` except in announcements. */
export function buildConversation(
  channel: Channel,
  history: History,
  blockedUsers: readonly ChatUser[],
  discardedMessageIds: readonly string[],
  userId: string | undefined,
): Conversation {
  const messages = history.messages
    .filter(({ id }) => !discardedMessageIds.includes(id))
    .filter(
      ({ sender }) =>
        channel.kind === 'announcements' || !blockedUsers.some(({ id }) => id === sender?.id),
    )
  return {
    channel,
    messages,
    lastMessage: messages.filter(({ sender }) => sender !== null).at(-1),
    unreadCount: listUnreadMessages(messages, channel.readSequence, userId).length,
  }
}

export function listUnreadMessages(
  messages: readonly Message[],
  readSequence: number,
  userId: string | undefined,
): Message[] {
  return messages.filter(
    ({ sender, sequence }) => sequence > readSequence && sender !== null && sender.id !== userId,
  )
}
