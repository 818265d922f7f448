import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { buildConversation, type Conversation } from '../../domain/chat/conversation'
import { EMPTY_HISTORY, type History } from '../../domain/chat/history'
import { sortBy, sumBy } from '../../domain/collections'
import type { ChatUser, Message } from '../../generated/api'
import { selectActivePackId, selectLeadsPack } from '../packs/packSelectors'
import { selectUser } from '../session/sessionSlice'
import { selectIsOffline } from '../status/statusSlice'
import type { RootState } from '../types'

const getConversation = weakMapMemoize(buildConversation)

export function selectUserId(state: RootState): string | undefined {
  return selectUser(state)?.id
}

export function selectBlockedUsers(state: RootState): ChatUser[] {
  return state.chat.blockedUsers
}

export function selectHistory(state: RootState, channelId: string): History {
  return state.chat.histories[channelId] ?? EMPTY_HISTORY
}

export function selectConversation(state: RootState, channelId: string): Conversation | undefined {
  const channel = state.chat.channels[channelId]
  const history = selectHistory(state, channelId)
  return (
    channel && getConversation(channel, history, selectBlockedUsers(state), selectUserId(state))
  )
}

/** The active pack's conversations, most recent first. */
export const selectConversations = createSelector(
  [
    (state: RootState) => state.chat.channels,
    (state: RootState) => state.chat.histories,
    selectBlockedUsers,
    selectUserId,
    selectActivePackId,
  ],
  (channels, histories, blockedUsers, userId, packId) => {
    const conversations = Object.values(channels)
      .filter((channel) => channel.packId === packId)
      .map((channel) =>
        getConversation(channel, histories[channel.id] ?? EMPTY_HISTORY, blockedUsers, userId),
      )
    return sortBy(conversations, ({ lastMessage }) => lastMessage?.sentAt ?? '').reverse()
  },
)

/** Muted channels keep their own count, but do not contribute to the badges. */
export const selectUnreadConversations = createSelector([selectConversations], (conversations) =>
  conversations.filter(({ channel, unreadCount }) => unreadCount > 0 && !channel.isMuted),
)

export function selectUnreadMessageCount(state: RootState): number {
  return sumBy(selectUnreadConversations(state), ({ unreadCount }) => unreadCount)
}

export function selectCanSend(state: RootState): boolean {
  return state.status.isSocketConnected && !selectIsOffline(state)
}

/** Leaves out direct channels in which nothing has been written. */
export function selectListedConversations(state: RootState): Conversation[] {
  const { drafts, outgoingMessages } = state.chat
  return selectConversations(state).filter(
    ({ channel, messages }) =>
      channel.kind !== 'direct' ||
      messages.length > 0 ||
      drafts[channel.id] ||
      outgoingMessages.some(({ channelId }) => channelId === channel.id),
  )
}

/** Anyone deletes their own message. Leaders also delete others', except in direct channels. */
export function selectCanDeleteMessage(state: RootState, { channelId, sender }: Message): boolean {
  const channel = state.chat.channels[channelId]
  return (
    sender?.id === selectUserId(state) ||
    (channel !== undefined && channel.kind !== 'direct' && selectLeadsPack(state, channel.packId))
  )
}
