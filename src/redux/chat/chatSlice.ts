import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit'

import { getChatOverview } from '../../api/chat'
import type { OutgoingMessage } from '../../domain/chat/conversation'
import {
  applyPage,
  CACHED_MESSAGE_COUNT,
  EMPTY_HISTORY,
  type History,
  renameSenders,
} from '../../domain/chat/history'
import type {
  Channel,
  ChatOverview,
  ChatUser,
  MessageInputRequest,
  MessagePage,
} from '../../generated/api'
import { appStarted, signedOut } from '../appActions'
import { membershipsReceived } from '../packs/packsSlice'
import { createPackResource, type PackResource } from '../resources/createPackResource'
import { socketConnectionChanged } from '../status/statusSlice'

const MAX_DISCARDED_ID_COUNT = 100

export type PackOverview = Omit<ChatOverview, 'blockedUsers' | 'channels'>

export const EMPTY_OVERVIEW: PackOverview = {
  leaderlessGroups: [],
  pendingAdmissions: [],
  senders: [],
}

/** The records are keyed by channel id, except `overviews`, which is keyed by pack id. */
type ChatState = {
  channels: Record<string, Channel>
  histories: Record<string, History>
  drafts: Record<string, string>
  /** Read positions that no overview has confirmed yet. */
  localReadSequences: Record<string, number>
  overviews: Record<string, PackOverview>
  blockedUsers: ChatUser[]
  outgoingMessages: OutgoingMessage[]
  /** If the server turns out to have stored one of these, it is hidden and deleted. */
  discardedMessageIds: string[]
}

type ChannelAction<Payload> = PayloadAction<Payload & { channelId: string }>

/** A pack's channels, without their messages. */
export const chatResource: PackResource<ChatOverview> = createPackResource({
  name: 'chat',
  audience: 'members',
  // A member's role, dens or name changes who may read and post, and how messages are labeled.
  topics: ['channels', 'members'],
  fetchValue: getChatOverview,
})

const initialState: ChatState = {
  channels: {},
  histories: {},
  drafts: {},
  localReadSequences: {},
  overviews: {},
  blockedUsers: [],
  outgoingMessages: [],
  discardedMessageIds: [],
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    pageReceived(state, { payload: { channelId, page } }: ChannelAction<{ page: MessagePage }>) {
      if (state.channels[channelId]) {
        const history = original(state)?.histories[channelId] ?? EMPTY_HISTORY
        state.histories[channelId] = applyPage(history, page)
        page.messages.forEach(({ id }) => removeOutgoingMessage(state, id))
      }
    },
    olderPageReceived(state, { payload }: ChannelAction<{ page: MessagePage }>) {
      state.histories[payload.channelId]?.messages.unshift(...payload.page.messages)
    },
    channelClosed(state, { payload: channelId }: PayloadAction<string>) {
      trimHistory(state.histories[channelId])
    },
    channelRead(state, { payload: { channelId, sequence } }: ChannelAction<{ sequence: number }>) {
      const channel = state.channels[channelId]
      if (channel && sequence > channel.readSequence) {
        channel.readSequence = sequence
        state.localReadSequences[channelId] = sequence
      }
    },
    draftChanged(state, { payload }: ChannelAction<{ text: string }>) {
      state.drafts[payload.channelId] = payload.text
    },
    messageSubmitted(state, { payload }: PayloadAction<MessageInputRequest>) {
      removeOutgoingMessage(state, payload.id)
      state.outgoingMessages.push(payload)
    },
    messageFailed(state, { payload }: PayloadAction<{ code: string; messageId: string | null }>) {
      const message = state.outgoingMessages.find(({ id }) => id === payload.messageId)
      if (message) {
        message.errorCode = payload.code
      }
    },
    messageDiscarded(state, { payload: { id } }: ChannelAction<{ id: string }>) {
      removeOutgoingMessage(state, id)
      state.discardedMessageIds = [...state.discardedMessageIds, id].slice(-MAX_DISCARDED_ID_COUNT)
    },
  },
  extraReducers: (builder) => {
    builder.addCase(chatResource.received, (state, { payload }) => {
      applyOverview(state, payload.packId, payload.value)
    })
    builder.addCase(signedOut, () => initialState)
    builder.addCase(membershipsReceived, (state, { payload: memberships }) => {
      for (const [packId, { senders }] of Object.entries(state.overviews)) {
        const role = memberships.find(({ pack }) => pack.id === packId)?.role
        if (role === undefined) {
          delete state.overviews[packId]
          removeChannels(state, (channel) => channel.packId === packId)
        } else if (role === 'parent') {
          state.overviews[packId] = { ...EMPTY_OVERVIEW, senders }
        }
      }
    })
    builder.addCase(appStarted, (state) => {
      Object.values(state.histories).forEach(trimHistory)
      failOutgoingMessages(state)
    })
    builder.addCase(socketConnectionChanged, failOutgoingMessages)
  },
})

export const {
  channelClosed,
  channelRead,
  draftChanged,
  messageDiscarded,
  messageFailed,
  messageSubmitted,
  olderPageReceived,
  pageReceived,
} = chatSlice.actions

function applyOverview(state: ChatState, packId: string, overview: ChatOverview): void {
  const { blockedUsers, channels, ...packOverview } = overview
  const namesByUserId = new Map(overview.senders.map(({ displayName, id }) => [id, displayName]))
  const channelIds = new Set(channels.map(({ id }) => id))
  removeChannels(state, (channel) => channel.packId === packId && !channelIds.has(channel.id))
  for (const channel of channels) {
    const history = original(state)?.histories[channel.id]
    if (history) {
      state.histories[channel.id] = renameSenders(history, namesByUserId)
    }
    const readSequence = Math.max(channel.readSequence, state.localReadSequences[channel.id] ?? 0)
    state.channels[channel.id] = { ...channel, readSequence }
    if (readSequence === channel.readSequence) {
      delete state.localReadSequences[channel.id]
    }
  }
  state.overviews[packId] = packOverview
  state.blockedUsers = blockedUsers
}

function removeChannels(state: ChatState, predicate: (channel: Channel) => boolean): void {
  for (const { id } of Object.values(state.channels).filter(predicate)) {
    delete state.channels[id]
    delete state.histories[id]
    delete state.drafts[id]
    delete state.localReadSequences[id]
    state.outgoingMessages = state.outgoingMessages.filter(({ channelId }) => channelId !== id)
  }
}

function removeOutgoingMessage({ outgoingMessages }: ChatState, messageId: string): void {
  const index = outgoingMessages.findIndex(({ id }) => id === messageId)
  if (index !== -1) {
    outgoingMessages.splice(index, 1)
  }
}

/** A catch-up later confirms those that did reach the server. */
function failOutgoingMessages(state: ChatState): void {
  for (const message of state.outgoingMessages) {
    message.errorCode ??= 'network'
  }
}

function trimHistory(history: History | undefined): void {
  if (history && history.messages.length > CACHED_MESSAGE_COUNT) {
    history.messages = history.messages.slice(-CACHED_MESSAGE_COUNT)
  }
}
