import { WebSocket } from 'ws'

import { buildSocketHeaders } from '../../src/api/apiVersion'
import type { SocketFactory } from '../../src/global/services/Services'

export const openNodeSocket: SocketFactory = (url, token, { onClose, onMessage, onOpen }) =>
  new WebSocket(url, { headers: buildSocketHeaders(token) })
    .on('open', onOpen)
    .on('message', (data) => onMessage(String(data)))
    .on('error', () => onClose(undefined))
    .on('close', onClose)
