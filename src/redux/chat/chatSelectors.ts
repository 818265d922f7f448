import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import {
  buildConversation,
  type Conversation,
  isArchivedChannel,
  listUnreadMessages,
} from '../../domain/chat/conversation'
import { EMPTY_HISTORY, type History } from '../../domain/chat/history'
import { sortBy, sumBy } from '../../domain/collections'
import type { Channel, ChatUser, Message } from '../../generated/api'
import { selectActivePackId, selectLeadsPack } from '../packs/packSelectors'
import { selectUser } from '../session/sessionSlice'
import { selectIsOffline } from '../status/statusSlice'
import type { RootState } from '../types'
import { EMPTY_OVERVIEW, type PackOverview } from './chatSlice'

const getConversation = weakMapMemoize(buildConversation)

export function selectUserId(state: RootState): string | undefined {
  return selectUser(state)?.id
}

export function selectBlockedUsers(state: RootState): ChatUser[] {
  return state.chat.blockedUsers
}

/** The active pack's overview. */
export function selectChatOverview(state: RootState): PackOverview {
  return state.chat.overviews[selectActivePackId(state) ?? ''] ?? EMPTY_OVERVIEW
}

export function selectHistory(state: RootState, channelId: string): History {
  return state.chat.histories[channelId] ?? EMPTY_HISTORY
}

export function selectConversation(state: RootState, channelId: string): Conversation | undefined {
  const channel = state.chat.channels[channelId]
  const history = selectHistory(state, channelId)
  return (
    channel &&
    getConversation(
      channel,
      history,
      selectBlockedUsers(state),
      state.chat.discardedMessageIds,
      selectUserId(state),
    )
  )
}

/** The active pack's conversations, most recent first. */
export const selectConversations = createSelector(
  [
    (state: RootState) => state.chat.channels,
    (state: RootState) => state.chat.histories,
    selectBlockedUsers,
    (state: RootState) => state.chat.discardedMessageIds,
    selectUserId,
    selectActivePackId,
  ],
  (channels, histories, blockedUsers, discardedIds, userId, packId) => {
    const conversations = Object.values(channels)
      .filter((channel) => channel.packId === packId)
      .map((channel) =>
        getConversation(
          channel,
          histories[channel.id] ?? EMPTY_HISTORY,
          blockedUsers,
          discardedIds,
          userId,
        ),
      )
    return sortBy(conversations, ({ lastMessage }) => lastMessage?.sentAt ?? '').reverse()
  },
)

export function selectAnnouncementsChannel(state: RootState): Channel | undefined {
  return selectConversations(state).find(({ channel }) => channel.kind === 'announcements')?.channel
}

/** The user's den channels, without those of ended and merged dens. */
export const selectOpenDenChannels = createSelector([selectConversations], (conversations) =>
  conversations
    .map(({ channel }) => channel)
    .filter((channel) => channel.kind === 'den' && !isArchivedChannel(channel)),
)

/**
 * The `lastMessage` of each is its latest unread message. Muted channels keep their own count, but
 * do not contribute to the badges.
 */
export const selectUnreadConversations = createSelector(
  [selectConversations, selectUserId],
  (conversations, userId) =>
    conversations
      .filter(({ channel, unreadCount }) => unreadCount > 0 && channel.notificationLevel !== 'none')
      .map((conversation) => {
        const { channel, messages } = conversation
        const lastMessage = listUnreadMessages(messages, channel.readSequence, userId).at(-1)
        return { ...conversation, lastMessage }
      }),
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
