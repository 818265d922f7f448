import { isAnyOf } from '@reduxjs/toolkit'

import { getProfile } from '../../api/accounts'
import { appStarted, refreshRequested, signedOut } from '../appActions'
import { fetchMemberships } from '../memberships/packThunks'
import { profileReceived, selectHasSession, signedIn } from '../session/sessionSlice'
import { socketConnectionChanged } from '../status/statusSlice'
import type { AppThunk, RootState, StartListening } from '../types'
import { revokeSignedOutTokens } from './revocation'
import { checkAccountDeletion } from './sessionThunks'

const SOCKET_OPEN_TIMEOUT_MS = 2000

/** Fetches the profile and memberships, then has every feature refresh. Retries on failure. */
function refreshAccount(): AppThunk<Promise<void>> {
  return (dispatch, getState, { http, tasks }) =>
    tasks.runTask('account', async () => {
      if (selectHasSession(getState())) {
        dispatch(profileReceived(await getProfile(http)))
        // Changed memberships refresh every feature through `membershipsReceived`.
        await dispatch(fetchMemberships(() => dispatch(refreshRequested())))
      }
    })
}

/** Runs refreshAccount, and resolves when the features' requests have also settled. */
export function refreshAllResources(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tasks }) => {
    await dispatch(refreshAccount())
    await tasks.waitForTasks()
  }
}

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isAnyOf(appStarted, signedIn)(action) ||
      shouldConnect(state) !== shouldConnect(previousState),
    effect: async (_action, { cancelActiveListeners, dispatch, getState, take }) => {
      cancelActiveListeners()
      await dispatch(updateSocket())
      if (isSocketPending(getState())) {
        await take(socketConnectionChanged.match, SOCKET_OPEN_TIMEOUT_MS)
      }
      // An open socket causes the refresh below. This one serves networks that block WebSockets.
      if (isSocketPending(getState())) {
        dispatch(refreshAccount())
      }
    },
  })

  startListening({
    predicate: (action, state, previousState) =>
      shouldCheckDeletion(state) &&
      (appStarted.match(action) || !shouldCheckDeletion(previousState)),
    effect: (_action, { dispatch }) => dispatch(checkAccountDeletion()),
  })

  startListening({
    predicate: (action, { status }, { status: previousStatus }) =>
      isAnyOf(appStarted, signedOut)(action) || (status.hasNetwork && !previousStatus.hasNetwork),
    effect: (_action, { dispatch }) => dispatch(revokeSignedOutTokens()),
  })

  startListening({
    actionCreator: socketConnectionChanged,
    effect: ({ payload: isConnected }, { dispatch }) => {
      // Events published before the socket subscribed were not delivered.
      if (isConnected) {
        dispatch(refreshAccount())
      }
    },
  })
}

/** Opens or closes the socket. As a task, it is retried if the keychain is unavailable. */
function updateSocket(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services, socket, tasks }) =>
    tasks.runTask('socket', async () => {
      const token = await services.tokenStorage.readToken()
      if (tasks.isStopped || !shouldConnect(getState())) {
        socket.disconnect()
      } else if (token) {
        socket.connect(token)
      }
    })
}

function isSocketPending(state: RootState): boolean {
  return shouldConnect(state) && !state.status.isSocketConnected
}

function shouldConnect(state: RootState): boolean {
  return selectHasSession(state) && state.status.hasNetwork && state.status.isForeground
}

function shouldCheckDeletion({ session, status }: RootState): boolean {
  return session.isExpired && status.hasNetwork && status.isForeground
}
