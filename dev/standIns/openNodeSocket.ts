import { WebSocket } from 'ws'

import type { SocketFactory } from '../../src/global/services/Services'

export const openNodeSocket: SocketFactory = (url, token, { onClose, onMessage, onOpen }) =>
  new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } })
    .on('open', onOpen)
    .on('message', (data) => onMessage(String(data)))
    .on('error', () => onClose(undefined))
    .on('close', onClose)
