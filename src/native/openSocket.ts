import { buildSocketHeaders } from '../api/apiVersion'
import type { SocketFactory } from '../global/services/Services'

// React Native's WebSocket takes handshake headers, which the standard constructor lacks.
const WebSocketWithHeaders: new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket = WebSocket

export const openSocket: SocketFactory = (url, token, { onClose, onMessage, onOpen }) => {
  const socket = new WebSocketWithHeaders(url, undefined, {
    headers: buildSocketHeaders(token),
  })
  socket.onopen = onOpen
  socket.onmessage = (event) => onMessage(event.data)
  socket.onclose = (event) => onClose(event.code)
  return {
    send: (frame) => socket.send(frame),
    close() {
      // Android ignores close() during the handshake, and the socket then opens.
      socket.onopen = () => socket.close()
      socket.close()
    },
  }
}
