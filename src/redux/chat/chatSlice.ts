import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit'

import { getChatOverview } from '../../api/chat'
import type { OutgoingMessage } from '../../domain/chat/conversation'
import {
  applyPage,
  CACHED_MESSAGE_COUNT,
  EMPTY_HISTORY,
  type History,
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

/** The records are keyed by channel id, except `familyReadSequences`, which is keyed by pack id. */
type ChatState = {
  channels: Record<string, Channel>
  histories: Record<string, History>
  drafts: Record<string, string>
  /** Read positions that no overview has confirmed yet. */
  localReadSequences: Record<string, number>
  familyReadSequences: Record<string, number[]>
  blockedUsers: ChatUser[]
  outgoingMessages: OutgoingMessage[]
}

type ChannelAction<Payload> = PayloadAction<Payload & { channelId: string }>

/** A pack's channels, without their messages. */
export const chatResource: PackResource<ChatOverview> = createPackResource({
  name: 'chat',
  audience: 'members',
  // A role change, mute or removal changes who may post.
  topics: ['members'],
  fetchValue: getChatOverview,
})

const initialState: ChatState = {
  channels: {},
  histories: {},
  drafts: {},
  localReadSequences: {},
  familyReadSequences: {},
  blockedUsers: [],
  outgoingMessages: [],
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
    messageDiscarded(state, { payload: messageId }: PayloadAction<string>) {
      removeOutgoingMessage(state, messageId)
    },
  },
  extraReducers: (builder) => {
    builder.addCase(chatResource.received, (state, { payload }) => {
      applyOverview(state, payload.packId, payload.value)
    })
    builder.addCase(signedOut, () => initialState)
    builder.addCase(membershipsReceived, (state, { payload: memberships }) => {
      for (const packId of Object.keys(state.familyReadSequences)) {
        if (!memberships.some(({ pack }) => pack.id === packId)) {
          delete state.familyReadSequences[packId]
          removeChannels(state, (channel) => channel.packId === packId)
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
  const channelIds = new Set(overview.channels.map(({ id }) => id))
  removeChannels(state, (channel) => channel.packId === packId && !channelIds.has(channel.id))
  for (const channel of overview.channels) {
    const readSequence = Math.max(channel.readSequence, state.localReadSequences[channel.id] ?? 0)
    state.channels[channel.id] = { ...channel, readSequence }
    if (readSequence === channel.readSequence) {
      delete state.localReadSequences[channel.id]
    }
  }
  state.familyReadSequences[packId] = overview.familyReadSequences
  state.blockedUsers = overview.blockedUsers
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
