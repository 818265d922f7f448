import type { Message } from '../../generated/api'
import { convertToLocal, type LocalDate, MINUTE_MS } from '../time/localTime'
import { listUnreadMessages, type OutgoingMessage } from './conversation'

const MAX_GROUPING_INTERVAL_MS = 5 * MINUTE_MS

export type TimelineEntry = { key: string } & (
  | { type: 'day'; date: LocalDate }
  | { type: 'unread'; count: number }
  | { type: 'message'; message: Message; hasHeader: boolean }
  | { type: 'outgoing'; message: OutgoingMessage }
)

type Options = { readSequence: number; timeZone: string; userId: string | undefined }

/** Lists a channel's rows, oldest first: messages, day separators and the unread divider. */
export function buildTimeline(
  messages: readonly Message[],
  outgoingMessages: readonly OutgoingMessage[],
  { readSequence, timeZone, userId }: Options,
): TimelineEntry[] {
  const unreadMessages = listUnreadMessages(messages, readSequence, userId)
  const entries: TimelineEntry[] = []
  let previousDate: LocalDate | undefined
  for (const message of messages) {
    const { date } = convertToLocal(message.sentAt, timeZone)
    if (date !== previousDate) {
      entries.push({ key: date, type: 'day', date })
      previousDate = date
    }
    if (message === unreadMessages[0]) {
      entries.push({ key: 'unread', type: 'unread', count: unreadMessages.length })
    }
    const hasHeader = !continuesEntry(message, entries.at(-1))
    entries.push({ key: message.id, type: 'message', message, hasHeader })
  }
  for (const message of outgoingMessages) {
    entries.push({ key: message.id, type: 'outgoing', message })
  }
  return entries
}

function continuesEntry({ sender, sentAt }: Message, entry: TimelineEntry | undefined): boolean {
  return (
    entry?.type === 'message' &&
    entry.message.sender?.id === sender?.id &&
    Date.parse(sentAt) - Date.parse(entry.message.sentAt) <= MAX_GROUPING_INTERVAL_MS
  )
}
