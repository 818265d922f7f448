import { useIsFocused } from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'

import type { Conversation } from '../../domain/chat/conversation'
import { buildTimeline, type TimelineEntry } from '../../domain/chat/timeline'
import { selectHistory, selectUserId } from '../../redux/chat/chatSelectors'
import { channelRead } from '../../redux/chat/chatSlice'
import { useAppDispatch, useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'

/**
 * Returns a conversation's rows, newest first, and marks them read while they are on screen. The
 * unread divider keeps its position until the user replies.
 */
export function useTimeline({ channel, messages }: Conversation): TimelineEntry[] {
  const channelId = channel.id
  const dispatch = useAppDispatch()
  const isFocused = useIsFocused()
  const isForeground = useAppSelector((state) => state.status.isForeground)
  const revision = useAppSelector((state) => selectHistory(state, channelId).revision)
  const timeZone = useAppSelector(selectTimeZone)
  const userId = useAppSelector(selectUserId)
  const outgoingMessages = useShallowSelector((state) =>
    state.chat.outgoingMessages.filter((message) => message.channelId === channelId),
  )
  const [initialReadSequence] = useState(channel.readSequence)

  useEffect(() => {
    if (isFocused && isForeground && revision > channel.readSequence) {
      dispatch(channelRead({ channelId, sequence: revision }))
    }
  }, [channel.readSequence, channelId, dispatch, isFocused, isForeground, revision])

  return useMemo(() => {
    const lastOwnMessage = messages.filter(({ sender }) => sender?.id === userId).at(-1)
    const readSequence = Math.max(initialReadSequence, lastOwnMessage?.sequence ?? 0)
    return buildTimeline(messages, outgoingMessages, { readSequence, timeZone, userId }).reverse()
  }, [initialReadSequence, messages, outgoingMessages, timeZone, userId])
}
