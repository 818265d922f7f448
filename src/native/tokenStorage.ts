import * as Keychain from 'react-native-keychain'

import { ApiError } from '../api/ApiError'
import type { TokenStorage } from '../global/services/Services'

const SERVICE = 'com.denlight.app.session'

// Every request needs the token, and a keychain read takes tens of milliseconds.
let cachedToken: string | null = null

export const tokenStorage: TokenStorage = {
  async readToken() {
    cachedToken ??= await readStoredToken()
    return cachedToken
  },
  async writeToken(token) {
    await Keychain.setGenericPassword('session', token, {
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      service: SERVICE,
    })
    cachedToken = token
  },
  async deleteToken() {
    await Keychain.resetGenericPassword({ service: SERVICE })
    cachedToken = null
  },
}

async function readStoredToken(): Promise<string | null> {
  const entry = await Keychain.getGenericPassword({ service: SERVICE }).catch(handleReadError)
  return entry ? entry.password : null
}

/**
 * An entry that can never be decrypted counts as absent, which expires the session. Any other error
 * may pass, so it becomes an ApiError without a status, which background tasks retry.
 */
function handleReadError({ code, message }: Error & { code?: string }): null {
  // Android has no error code for a wrong key or corrupt data.
  if (code === Keychain.ERROR_CODE.AUTH_INVALIDATED || message.includes('Decryption failed')) {
    return null
  }
  throw new ApiError('keychain_unavailable', `Reading the keychain failed with code ${code}.`)
}
