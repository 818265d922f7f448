import * as chatApi from '../../api/chat'
import { getFirstSequence, hasOlderMessages } from '../../domain/chat/history'
import type { Message } from '../../generated/api'
import { selectMemberships } from '../packs/packSelectors'
import type { AppThunk } from '../types'
import { selectHistory } from './chatSelectors'
import { chatResource, olderPageReceived, pageReceived } from './chatSlice'

export function refreshAllChats(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    Promise.all(
      selectMemberships(getState()).map(({ pack }) => dispatch(chatResource.refresh(pack.id))),
    )
}

/** Fetches what was sent or deleted after the cached revision. */
export function syncHistory(channelId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { http, tasks }) =>
    tasks.runTask(`chat/history/${channelId}`, async () => {
      if (getState().chat.channels[channelId]) {
        const since = selectHistory(getState(), channelId).revision
        const page = await chatApi.listMessages(http, channelId, { since })
        dispatch(pageReceived({ channelId, page }))
      }
    })
}

export function syncReadSequence(channelId: string): AppThunk<Promise<void>> {
  return (_dispatch, getState, { http, tasks }) =>
    tasks.runTask(`chat/read/${channelId}`, async () => {
      const sequence = getState().chat.localReadSequences[channelId]
      if (sequence !== undefined) {
        await chatApi.markChannelRead(http, channelId, sequence)
      }
    })
}

/** Deletes each discarded message that did reach the server. */
export function withdrawDiscardedMessages(channelId: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { http, tasks }) => {
    for (const { id, sender } of selectHistory(getState(), channelId).messages) {
      if (sender && getState().chat.discardedMessageIds.includes(id)) {
        await tasks.runTask(`chat/withdrawal/${id}`, () => chatApi.deleteMessage(http, id))
      }
    }
  }
}

/** Applies a socket message if no revision precedes it that is missing, and catches up otherwise. */
export function receiveMessage(message: Message): AppThunk {
  return (dispatch, getState) => {
    const { channelId, revision } = message
    if (!getState().chat.channels[channelId]) {
      dispatch(refreshAllChats())
    } else if (revision > selectHistory(getState(), channelId).revision + 1) {
      dispatch(syncHistory(channelId))
    } else {
      dispatch(pageReceived({ channelId, page: { isDelta: true, messages: [message], revision } }))
    }
  }
}

export function loadOlderMessages(channelId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const history = selectHistory(getState(), channelId)
    if (!hasOlderMessages(history)) {
      return
    }
    const page = await chatApi.listMessages(http, channelId, { before: getFirstSequence(history) })
    // After a change during the request, the page could leave a gap or hold a deleted message.
    if (selectHistory(getState(), channelId) === history) {
      dispatch(olderPageReceived({ channelId, page }))
    } else {
      await dispatch(loadOlderMessages(channelId))
    }
  }
}

/** Syncs one channel at a time, because a leader's first sign-in has one per family. */
export function syncChannels(): AppThunk<Promise<void>> {
  return (dispatch, getState, { tasks }) =>
    tasks.runTask('chat/channels', async () => {
      for (const { id, revision } of Object.values(getState().chat.channels)) {
        if (revision !== selectHistory(getState(), id).revision) {
          await dispatch(syncHistory(id))
        }
        await dispatch(syncReadSequence(id))
        await dispatch(withdrawDiscardedMessages(id))
      }
    })
}
