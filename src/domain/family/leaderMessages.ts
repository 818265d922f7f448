import type { Message, Poll } from '../../generated/api'
import { type Conversation, listUnreadMessages } from '../chat/conversation'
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
  /** Its `lastMessage` is the latest outside `openPolls`. Set while that is unread or recent. */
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
  return {
    announcements: announcements && previewAnnouncements(announcements, openPolls, source),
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

function previewAnnouncements(
  conversation: Conversation,
  openPolls: readonly OpenPoll[],
  { timeZone, today }: MessageSource,
): Conversation | undefined {
  const lastMessage = conversation.messages
    .filter(
      ({ id, sender }) => sender !== null && !openPolls.some(({ message }) => message.id === id),
    )
    .at(-1)
  if (!lastMessage) {
    return undefined
  }
  const isUnread = lastMessage.sequence > conversation.channel.readSequence
  const isRecent = convertToLocal(lastMessage.sentAt, timeZone).date >= addDays(today, -1)
  return isUnread || isRecent ? { ...conversation, lastMessage } : undefined
}

function listUnreadConversations({ conversations }: MessageSource): Conversation[] {
  return conversations
    .filter(
      ({ channel }) => channel.kind !== 'announcements' && channel.notificationLevel !== 'none',
    )
    .flatMap((conversation) => {
      const { channel, messages } = conversation
      const lastMessage = listUnreadMessages(messages, channel.readSequence, undefined)
        .filter(({ senderRole }) => senderRole !== 'parent')
        .at(-1)
      return lastMessage ? { ...conversation, lastMessage } : []
    })
}
