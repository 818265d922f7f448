import axios from 'axios'

import type { ApiConnection } from '../../../../dev/fakeApi/createFakeApi'
import type { SocketConnection } from '../../../../src/global/services/Services'
import type { EmitEvent, NativeModule } from '../NativeModules'
import type { Platform } from '../ReleaseBundle'

export type NetworkOptions = {
  connection: ApiConnection
  /** How long the body of a response takes to arrive, at a steady rate. */
  getTransferMs?: (url: string) => number
}

type NativeRequest = {
  data: { string?: string }
  headers: Record<string, string>
  method: string
  timeout: number
  url: string
}

/** The native side of XMLHttpRequest, over the fake API. */
export function createNetworkingModule(
  platform: Platform,
  { connection, getTransferMs = () => 0 }: NetworkOptions,
  emitEvent: EmitEvent,
): NativeModule {
  const client = axios.create({
    adapter: connection.httpAdapter,
    responseType: 'text',
    validateStatus: () => true,
  })
  let lastIosRequestId = 0

  async function sendResponse(requestId: number, request: NativeRequest): Promise<void> {
    const { pathname, searchParams } = new URL(request.url)
    const {
      data = '',
      headers,
      status,
    } = await client.request({
      data: request.data.string,
      headers: request.headers,
      method: request.method,
      params: Object.fromEntries(searchParams),
      url: pathname,
    })
    emitEvent('didReceiveNetworkResponse', [requestId, status, { ...headers }, request.url])
    emitEvent('didReceiveNetworkData', [requestId, data])
    emitEvent('didCompleteNetworkResponse', [requestId, null, false])
  }

  function startRequest(requestId: number, request: NativeRequest): void {
    const { timeout, url } = request
    // Android's timeout covers the whole transfer. That of iOS restarts whenever data arrives.
    if (platform === 'android' && timeout > 0 && getTransferMs(url) > timeout) {
      setTimeout(emitEvent, timeout, 'didCompleteNetworkResponse', [requestId, 'timeout', true])
    } else {
      setTimeout(sendResponse, getTransferMs(url), requestId, request)
    }
  }

  function sendAndroidRequest(
    method: string,
    url: string,
    requestId: number,
    headerEntries: [string, string][],
    data: NativeRequest['data'],
    _responseType: string,
    _isIncremental: boolean,
    timeout: number,
  ): void {
    startRequest(requestId, {
      data,
      headers: Object.fromEntries(headerEntries),
      method,
      timeout,
      url,
    })
  }

  function sendIosRequest(request: NativeRequest, onCreate: (requestId: number) => void): void {
    lastIosRequestId += 1
    onCreate(lastIosRequestId)
    startRequest(lastIosRequestId, request)
  }

  return { sendRequest: platform === 'android' ? sendAndroidRequest : sendIosRequest }
}

/** The native side of WebSocket. Like Android's, it ignores `close` during the handshake. */
export function createWebSocketModule(
  sockets: Map<number, SocketConnection>,
  { connection, getTransferMs = () => 0 }: NetworkOptions,
  emitEvent: EmitEvent,
): NativeModule {
  function openSocket(url: string, token: string, id: number): void {
    const socket = connection.openSocket(url, token, {
      onClose: (code) => emitEvent('websocketClosed', { code, id }),
      onMessage: (data) => emitEvent('websocketMessage', { data, id, type: 'text' }),
      onOpen: () => emitEvent('websocketOpen', { id }),
    })
    sockets.set(id, socket)
  }

  return {
    close(_code: number, _reason: string, id: number) {
      sockets.get(id)?.close()
      sockets.delete(id)
    },
    connect(
      url: string,
      _protocols: null,
      options: { headers: { Authorization: string } },
      id: number,
    ) {
      const token = options.headers.Authorization.replace('Bearer ', '')
      setTimeout(openSocket, getTransferMs(url), url, token, id)
    },
    send: (frame: string, id: number) => sockets.get(id)?.send(frame),
  }
}
