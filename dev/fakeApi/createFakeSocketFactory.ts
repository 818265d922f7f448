import { SESSION_EXPIRED_CLOSE_CODE } from '../../src/api/SocketClient'
import type { SocketFactory } from '../../src/global/services/Services'
import type { FakeBackend } from './FakeBackend'

export function createFakeSocketFactory(backend: FakeBackend): SocketFactory {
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
      // The server ignores frames from clients too.
      send: () => undefined,
      close: () => socket && backend.sockets.delete(socket),
    }
  }
}
