import type { Message, Poll } from '../../generated/api'
import type { Conversation } from '../chat/conversation'
import { isPollOpen } from '../chat/polls'
import { addDays, convertToLocal, type LocalDate } from '../time/localTime'

const MAX_CONVERSATION_COUNT = 3

export type OpenPoll = { message: Message; poll: Poll }

type MessageSource = {
  /** Most recent first. */
  conversations: readonly Conversation[]
  polls: readonly Poll[]
  timeZone: string
  today: LocalDate
}

type LeaderMessages = {
  /** Set while its last message is unread or at most a day old, and is not in `openPolls`. */
  announcements: Conversation | undefined
  /** The polls in which the household has not voted. */
  openPolls: OpenPoll[]
  /** The `lastMessage` of each is its latest unread message from a leader or co-leader. */
  unreadConversations: Conversation[]
}

/** The part of chat that Parent home shows. */
export function summarizeLeaderMessages(source: MessageSource): LeaderMessages {
  const announcements = source.conversations.find(({ channel }) => channel.kind === 'announcements')
  const openPolls = listOpenPolls(announcements?.messages ?? [], source)
  const isShown =
    announcements !== undefined &&
    isUnreadOrRecent(announcements, source) &&
    !openPolls.some(({ message }) => message === announcements.lastMessage)
  return {
    announcements: isShown ? announcements : undefined,
    openPolls,
    unreadConversations: listUnreadConversations(source).slice(0, MAX_CONVERSATION_COUNT),
  }
}

function listOpenPolls(messages: readonly Message[], { polls, today }: MessageSource): OpenPoll[] {
  return polls
    .filter((poll) => isPollOpen(poll, today) && poll.ownOptionIndexes.length === 0)
    .flatMap((poll) => {
      const message = messages.find(({ id }) => id === poll.messageId)
      return message ? { message, poll } : []
    })
}

function isUnreadOrRecent(
  { lastMessage, unreadCount }: Conversation,
  { timeZone, today }: MessageSource,
): boolean {
  return (
    lastMessage !== undefined &&
    (unreadCount > 0 || convertToLocal(lastMessage.sentAt, timeZone).date >= addDays(today, -1))
  )
}

function listUnreadConversations({ conversations }: MessageSource): Conversation[] {
  return conversations
    .filter(
      ({ channel }) => channel.kind !== 'announcements' && channel.notificationLevel !== 'none',
    )
    .flatMap((conversation) => {
      const lastMessage = conversation.messages
        .filter(({ sequence }) => sequence > conversation.channel.readSequence)
        .filter(({ sender, senderRole }) => sender !== null && senderRole !== 'parent')
        .at(-1)
      return lastMessage ? { ...conversation, lastMessage } : []
    })
}
