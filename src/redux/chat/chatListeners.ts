import { REQUEST_TIMEOUT_MS } from '../../api/httpClient'
import { socketEventReceived } from '../appActions'
import type { RootState, StartListening } from '../types'
import {
  channelRead,
  chatResource,
  messageDiscarded,
  messageFailed,
  messageSubmitted,
  pageReceived,
} from './chatSlice'
import {
  receiveMessage,
  syncChannels,
  syncReadSequence,
  withdrawDiscardedMessages,
} from './chatSync'
import { noticeBoardResource } from './noticeBoardsSlice'

export function addChatListeners(startListening: StartListening): void {
  chatResource.addListeners(startListening)
  noticeBoardResource.addListeners(startListening)

  startListening({
    actionCreator: chatResource.received,
    effect: (_action, { dispatch }) => dispatch(syncChannels()),
  })

  startListening({
    actionCreator: socketEventReceived,
    effect: ({ payload: { event, payload } }, { dispatch }) => {
      if (event === 'message:new') {
        dispatch(receiveMessage(payload))
      } else if (event === 'channel:update') {
        dispatch(chatResource.refresh(payload.packId))
      } else if (event === 'error') {
        dispatch(messageFailed(payload))
      }
    },
  })

  startListening({
    actionCreator: channelRead,
    effect: ({ payload }, { dispatch }) => dispatch(syncReadSequence(payload.channelId)),
  })

  startListening({
    actionCreator: messageDiscarded,
    effect: ({ payload }, { dispatch }) => dispatch(withdrawDiscardedMessages(payload.channelId)),
  })

  startListening({
    actionCreator: pageReceived,
    effect: ({ payload }, { dispatch }) => dispatch(withdrawDiscardedMessages(payload.channelId)),
  })

  startListening({
    actionCreator: messageSubmitted,
    effect: async ({ payload }, { condition, dispatch, extra: { socket } }) => {
      socket.sendEvent({ event: 'message:send', payload })
      const isSettled = await condition(
        (_action, state) => !isSending(state, payload.id),
        REQUEST_TIMEOUT_MS,
      )
      if (!isSettled) {
        dispatch(messageFailed({ code: 'timeout', messageId: payload.id }))
        // A connection that drops frames without closing would time out every retry too.
        socket.reconnect()
      }
    },
  })
}

function isSending(state: RootState, messageId: string): boolean {
  return state.chat.outgoingMessages.some(({ errorCode, id }) => id === messageId && !errorCode)
}
