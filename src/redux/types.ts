import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit'

import type { HttpClient } from '../api/httpClient'
import type { SocketClient } from '../api/SocketClient'
import type { Services } from '../global/services/Services'
import type { rootReducer } from './rootReducer'
import type { TaskRunner } from './TaskRunner'

export type RootState = ReturnType<typeof rootReducer>

/** The extra argument of thunks and listeners. */
export type Dependencies = {
  /** Resolves once the current state has been handed to storage. */
  flushState: () => Promise<void>
  http: HttpClient
  services: Services
  socket: SocketClient
  tasks: TaskRunner
}

export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>
export type StartListening = TypedStartListening<RootState, AppDispatch, Dependencies>
