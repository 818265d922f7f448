import { isAnyOf } from '@reduxjs/toolkit'

import { getProfile } from '../../api/accounts'
import { appStarted, refreshRequested } from '../appActions'
import { fetchMemberships } from '../packs/packThunks'
import { socketConnectionChanged } from '../status/statusSlice'
import type { AppThunk, RootState, StartListening } from '../types'
import { profileReceived, selectHasSession, signedIn } from './sessionSlice'

/** Fetches the profile and memberships, then has every feature refresh. Retries on failure. */
export function refreshAccount(): AppThunk<Promise<void>> {
  return (dispatch, getState, { http, tasks }) =>
    tasks.runTask('account', async () => {
      if (selectHasSession(getState())) {
        dispatch(profileReceived(await getProfile(http)))
        await dispatch(fetchMemberships())
        dispatch(refreshRequested())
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
    // As a task, it is retried if the keychain is unavailable.
    effect: (_action, { dispatch, extra, getState }) =>
      extra.tasks.runTask('socket', async () => {
        const token = await extra.services.tokenStorage.readToken()
        if (!shouldConnect(getState())) {
          extra.socket.disconnect()
          return
        }
        if (token) {
          extra.socket.connect(token)
        }
        // This refresh serves networks that block WebSockets, and reports a missing token.
        dispatch(refreshAccount())
      }),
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

function shouldConnect(state: RootState): boolean {
  return selectHasSession(state) && state.status.hasNetwork && state.status.isForeground
}
