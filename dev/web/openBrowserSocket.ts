import type { SocketFactory } from '../../src/global/services/Services'

/** Browsers cannot set handshake headers. The proxy builds them from this subprotocol. */
export const openBrowserSocket: SocketFactory = (url, token, { onClose, onMessage, onOpen }) => {
  const socket = new WebSocket(url, ['bearer', token])
  socket.onopen = onOpen
  socket.onmessage = (event) => onMessage(event.data)
  socket.onclose = (event) => onClose(event.code)
  return socket
}
