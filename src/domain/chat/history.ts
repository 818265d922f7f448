import type { Message, MessagePage } from '../../generated/api'
import { sortBy } from '../collections'

export const CACHED_MESSAGE_COUNT = 100

/** A channel's newest messages, oldest first and without gaps, as of `revision`. */
export type History = { messages: Message[]; revision: number }

export const EMPTY_HISTORY: History = { messages: [], revision: 0 }

/** Deleted messages remain as tombstones, so a complete history starts at sequence 1. */
export function hasOlderMessages(history: History): boolean {
  return getFirstSequence(history) > 1
}

export function getFirstSequence({ messages }: History): number {
  return messages[0]?.sequence ?? 1
}

/** Merges a delta, or replaces `history` with a full page. A long history does not grow further. */
export function applyPage(history: History, page: MessagePage): History {
  if (!page.isDelta) {
    return { messages: page.messages, revision: page.revision }
  }
  const firstSequence = getFirstSequence(history)
  const changes = page.messages.filter(
    ({ revision, sequence }) => revision > history.revision && sequence >= firstSequence,
  )
  const messagesById = new Map([...history.messages, ...changes].map((entry) => [entry.id, entry]))
  const maxCount = Math.max(history.messages.length, CACHED_MESSAGE_COUNT)
  return {
    messages: sortBy([...messagesById.values()], ({ sequence }) => sequence).slice(-maxCount),
    revision: Math.max(history.revision, page.revision),
  }
}

/** Gives each sender the name in `namesByUserId`. Returns `history` itself if no name differs. */
export function renameSenders(
  history: History,
  namesByUserId: ReadonlyMap<string, string>,
): History {
  const messages = history.messages.map((message) => {
    const { sender } = message
    const displayName = sender && namesByUserId.get(sender.id)
    return sender && displayName && displayName !== sender.displayName
      ? { ...message, sender: { ...sender, displayName } }
      : message
  })
  const isChanged = messages.some((message, index) => message !== history.messages[index])
  return isChanged ? { ...history, messages } : history
}
