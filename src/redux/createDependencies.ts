import type { UnknownAction } from '@reduxjs/toolkit'

import { isServerUnreachable } from '../api/ApiError'
import { createHttpClient } from '../api/httpClient'
import { SocketClient } from '../api/SocketClient'
import type { Services } from '../global/services/Services'
import { socketEventReceived } from './appActions'
import { sessionExpired } from './session/sessionSlice'
import {
  reachabilityChanged,
  socketConnectionChanged,
  taskStatusChanged,
  updateRequired,
} from './status/statusSlice'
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
      dispatch(reachabilityChanged(!error || !isServerUnreachable(error)))
      if (error?.code === 'session_expired' || error?.code === 'account_deleted') {
        dispatch(sessionExpired())
      } else if (error?.status === 426) {
        dispatch(updateRequired())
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
  const tasks = new TaskRunner(services.logger, (result) => dispatch(taskStatusChanged(result)))
  return { flushState, http, services, socket, tasks }
}
