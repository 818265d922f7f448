import type { UnknownAction } from '@reduxjs/toolkit'

import { createHttpClient } from '../api/httpClient'
import { SocketClient } from '../api/SocketClient'
import type { Services } from '../global/services/Services'
import { socketEventReceived } from './appActions'
import { sessionExpired } from './session/sessionSlice'
import { reachabilityChanged, socketConnectionChanged } from './status/statusSlice'
import { TaskRunner } from './TaskRunner'
import type { Dependencies } from './types'

export function createDependencies(
  services: Services,
  dispatch: (action: UnknownAction) => void,
  flushState: () => Promise<void>,
): Dependencies {
  const http = createHttpClient({
    adapter: services.httpAdapter,
    baseUrl: services.apiBaseUrl,
    getToken: services.tokenStorage.readToken,
    onSettled: (error) => {
      dispatch(reachabilityChanged(error?.code !== 'network'))
      if (error?.code === 'session_expired') {
        dispatch(sessionExpired())
      }
    },
  })
  const socket = new SocketClient({
    apiBaseUrl: services.apiBaseUrl,
    openSocket: services.openSocket,
    onConnectionChange: (isConnected) => dispatch(socketConnectionChanged(isConnected)),
    onEvent: (event) => dispatch(socketEventReceived(event)),
    onSessionExpired: () => dispatch(sessionExpired()),
  })
  return { flushState, http, services, socket, tasks: new TaskRunner(services.logger) }
}
