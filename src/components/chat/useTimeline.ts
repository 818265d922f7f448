import { useMemo, useState } from 'react'

import type { Conversation } from '../../domain/chat/conversation'
import { buildTimeline, type TimelineEntry } from '../../domain/chat/timeline'
import { selectHistory, selectUserId } from '../../redux/chat/chatSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useMarkRead } from './useMarkRead'

/**
 * Returns a conversation's rows, newest first, and marks them read while they are on screen. The
 * unread divider keeps its position until the user replies.
 */
export function useTimeline({ channel, messages }: Conversation): TimelineEntry[] {
  const channelId = channel.id
  const revision = useAppSelector((state) => selectHistory(state, channelId).revision)
  const timeZone = useAppSelector(selectTimeZone)
  const userId = useAppSelector(selectUserId)
  const outgoingMessages = useShallowSelector((state) =>
    state.chat.outgoingMessages.filter((message) => message.channelId === channelId),
  )
  const [initialReadSequence] = useState(channel.readSequence)
  useMarkRead(channel, revision)

  return useMemo(() => {
    const lastOwnMessage = messages.filter(({ sender }) => sender?.id === userId).at(-1)
    const readSequence = Math.max(initialReadSequence, lastOwnMessage?.sequence ?? 0)
    return buildTimeline(messages, outgoingMessages, { readSequence, timeZone, userId }).reverse()
  }, [initialReadSequence, messages, outgoingMessages, timeZone, userId])
}
