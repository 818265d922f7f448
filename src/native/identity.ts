import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication'
import { GoogleSignin } from '@react-native-google-signin/google-signin'
import { Platform } from 'react-native'
import { v4 as createUuid } from 'uuid'

import appConfig from '../../app.json'
import { ApiError } from '../api/ApiError'
import type { SessionInputRequest } from '../generated/api'
import type { Logger } from '../global/services/Logger'
import type { IdentityService } from '../global/services/Services'
import IosAppleButton from './IosAppleButton'

type AppleResponse = {
  identityToken?: string | null
  authorizationCode?: string | null
  nameParts: (string | null | undefined)[]
}

// Apple sends the name only on the first authorization, so it is kept for a retried sign-in.
let appleDisplayName = ''

export function createIdentityService(logger: Logger): IdentityService {
  return {
    AppleButton: Platform.OS === 'ios' ? IosAppleButton : undefined,
    requestCredential: (provider) =>
      provider === 'google' ? requestGoogleCredential(logger) : requestAppleCredential(),
  }
}

/** Google's iOS SDK crashes a release build when a client id is empty. */
function requireClientId(
  key: 'appleServicesId' | 'googleIosClientId' | 'googleWebClientId',
): string {
  if (!appConfig[key]) {
    throw new ApiError('provider_not_configured', `${key} in app.json is empty.`)
  }
  return appConfig[key]
}

async function requestGoogleCredential(logger: Logger): Promise<SessionInputRequest | null> {
  GoogleSignin.configure({
    iosClientId: Platform.OS === 'ios' ? requireClientId('googleIosClientId') : undefined,
    webClientId: requireClientId('googleWebClientId'),
  })
  await GoogleSignin.hasPlayServices()
  const { data } = await GoogleSignin.signIn()
  if (!data?.idToken) {
    return null
  }
  // The token is valid even if Play services fails to clear it.
  await clearGoogleSession(data.idToken).catch((error: unknown) =>
    logger.logWarning('clearGoogleSession', error),
  )
  return { provider: 'google', identityToken: data.idToken }
}

async function clearGoogleSession(idToken: string): Promise<void> {
  try {
    // Only the token is needed. A signed-in SDK keeps the profile, and offers no choice of account.
    await GoogleSignin.signOut()
  } finally {
    // The server accepts a token once, so Android must not serve this one from its cache again.
    await GoogleSignin.clearCachedAccessToken(idToken)
  }
}

async function requestAppleCredential(): Promise<SessionInputRequest | null> {
  // The library sends Apple the SHA-256 of this value, which the server checks.
  const nonce = createUuid()
  const authorizeUser = Platform.OS === 'ios' ? authorizeOnIos : authorizeOnAndroid
  const response = await authorizeUser(nonce).catch(ignoreAppleCancellation)
  if (!response?.identityToken) {
    return null
  }
  appleDisplayName = response.nameParts.filter(Boolean).join(' ') || appleDisplayName
  return {
    provider: 'apple',
    identityToken: response.identityToken,
    authorizationCode: response.authorizationCode ?? undefined,
    displayName: appleDisplayName,
    nonce,
  }
}

async function authorizeOnIos(nonce: string): Promise<AppleResponse> {
  const response = await appleAuth.performRequest({
    nonce,
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME],
  })
  return { ...response, nameParts: [response.fullName?.givenName, response.fullName?.familyName] }
}

async function authorizeOnAndroid(nonce: string): Promise<AppleResponse> {
  appleAuthAndroid.configure({
    clientId: requireClientId('appleServicesId'),
    nonce,
    // The library intercepts this redirect, so the server never receives it.
    redirectUri: `${appConfig.serverOrigin}/auth/apple`,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.NAME,
    state: createUuid(),
  })
  const { code, id_token: identityToken, user } = await appleAuthAndroid.signIn()
  return {
    identityToken,
    authorizationCode: code,
    nameParts: [user?.name?.firstName, user?.name?.lastName],
  }
}

function ignoreAppleCancellation(error: Error & { code?: string }): null {
  const isCanceled =
    Platform.OS === 'ios'
      ? error.code === appleAuth.Error.CANCELED
      : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED
  if (!isCanceled) {
    throw error
  }
  return null
}
