import { PING_FRAME, PONG_FRAME, SESSION_EXPIRED_CLOSE_CODE } from '../../src/api/SocketClient'
import type { SocketFactory } from '../../src/global/services/Services'
import type { FakeChat } from './chat/FakeChat'
import type { FakeBackend } from './FakeBackend'

export function createFakeSocketFactory(backend: FakeBackend, chat: FakeChat): SocketFactory {
  return (_url, token, handlers) => {
    const user = backend.usersByToken.get(token)
    const socket = user && { token, user, handlers }
    if (socket) {
      backend.sockets.add(socket)
    }
    queueMicrotask(() =>
      socket ? handlers.onOpen() : handlers.onClose(SESSION_EXPIRED_CLOSE_CODE),
    )
    return {
      send(frame) {
        if (frame === PING_FRAME) {
          handlers.onMessage(PONG_FRAME)
        } else if (socket) {
          chat.receiveFrame(socket, frame)
        }
      },
      close: () => socket && backend.sockets.delete(socket),
    }
  }
}
