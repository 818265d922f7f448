import { API_VERSION } from '../../src/api/apiVersion'
import type { SocketFactory } from '../../src/global/services/Services'

/** Browsers cannot set handshake headers. The proxy builds them from the subprotocols. */
export const openBrowserSocket: SocketFactory = (url, token, { onClose, onMessage, onOpen }) => {
  const socket = new WebSocket(url, ['bearer', token, API_VERSION])
  socket.onopen = onOpen
  socket.onmessage = (event) => onMessage(event.data)
  socket.onclose = (event) => onClose(event.code)
  return socket
}
