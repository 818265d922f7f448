import type { Channel, ChatUser, Message, MessageInputRequest } from '../../generated/api'
import type { History } from './history'

/** A message that the server has not confirmed. It has failed if `errorCode` is set. */
export type OutgoingMessage = MessageInputRequest & { errorCode?: string }

/** A channel with the messages that the user sees in it. */
export type Conversation = {
  channel: Channel
  messages: Message[]
  lastMessage: Message | undefined
  unreadCount: number
}

/** Leaves out the messages of `blockedUsers`, except in announcements. */
export function buildConversation(
  channel: Channel,
  history: History,
  blockedUsers: readonly ChatUser[],
  userId: string | undefined,
): Conversation {
  const messages = history.messages.filter(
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
