import * as accountsApi from '../../api/accounts'
import { hasStatus } from '../../api/ApiError'
import type { Provider } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { signedOut } from '../appActions'
import { keepMissingPacks, selectLedPacks } from '../memberships/missingPacks'
import { fetchMemberships } from '../memberships/packThunks'
import { profileReceived, selectUser, signedIn } from '../session/sessionSlice'
import { resetWelcomeIfEmpty } from '../settings/welcomeThunks'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk } from '../types'
import { queueRevocation } from './revocation'

/** Resolves to false if the user cancels the provider's dialog. */
export function signIn(provider: Provider): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { flushState, http, services }) => {
    const credential = await services.identity.requestCredential(provider)
    if (!credential) {
      return false
    }
    const { token, user } = await accountsApi.createSession(http, credential)
    const previousUser = selectUser(getState())
    if (previousUser && previousUser.id !== user.id) {
      // The same person has a new account if the server was restored from before their sign-up.
      if (previousUser.identityHash === user.identityHash) {
        dispatch(keepMissingPacks(selectLedPacks(getState())))
      }
      dispatch(signedOut())
    }
    // A restart must never find one user's data beside another user's token.
    await flushState()
    if (previousUser?.id !== user.id && getState().status.hasStorageWriteFailed) {
      throw new Error("A storage write failed, so another user's data may still be stored.")
    }
    await services.tokenStorage.writeToken(token)
    dispatch(signedIn(user))
    // The sign-in persists if this fails; the next refresh fetches the memberships again.
    await Promise.allSettled([dispatch(fetchMemberships())])
    return true
  }
}

/** Does not wait for the server. `revokeSignedOutTokens` ends the session when it is reachable. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await queueRevocation(services.tokenStorage).catch((error: unknown) =>
      services.logger.logWarning('signOut', error),
    )
    await dispatch(clearSession())
  }
}

export function signOutOtherDevices(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { http }) => accountsApi.deleteOtherSessions(http)
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    await accountsApi.deleteAccount(http)
    await dispatch(clearSession())
  }
}

/** Asks the server why it rejects the session, and signs out if the account was deleted. */
export function checkAccountDeletion(): AppThunk<Promise<void>> {
  return (dispatch, getState, { http, tasks }) =>
    tasks.runTask('accountDeletion', async () => {
      try {
        await accountsApi.getProfile(http)
      } catch (error) {
        if (!hasStatus(error, 401)) {
          throw error
        }
        // A sign-in during the request clears `isExpired`.
        if (error.code === 'account_deleted' && getState().session.isExpired) {
          await dispatch(clearSession())
          dispatch(toastShown(i18n.t('account.delete.done')))
        }
      }
    })
}

export function confirmAdult(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(profileReceived(await accountsApi.confirmAdult(http)))
  }
}

export function saveDisplayName(displayName: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    if (displayName !== selectUser(getState())?.displayName) {
      dispatch(profileReceived(await accountsApi.updateProfile(http, { displayName })))
    }
  }
}

function clearSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.tokenStorage.deleteToken()
    dispatch(signedOut())
    dispatch(resetWelcomeIfEmpty())
  }
}
