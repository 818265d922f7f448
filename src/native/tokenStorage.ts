import * as Keychain from 'react-native-keychain'

import { ApiError } from '../api/ApiError'
import type { TokenStorage } from '../global/services/Services'

const SESSION_SERVICE = 'com.denlight.app.session'
const SIGNED_OUT_SERVICE = 'com.denlight.app.signed-out'

// Every request needs the token, and a keychain read takes tens of milliseconds.
let cachedToken: string | null = null

export const tokenStorage: TokenStorage = {
  async readToken() {
    cachedToken ??= await readEntry(SESSION_SERVICE)
    return cachedToken
  },
  async writeToken(token) {
    await writeEntry(SESSION_SERVICE, token)
    cachedToken = token
  },
  async deleteToken() {
    await Keychain.resetGenericPassword({ service: SESSION_SERVICE })
    cachedToken = null
  },
  readSignedOutTokens: async () => JSON.parse((await readEntry(SIGNED_OUT_SERVICE)) ?? '[]'),
  writeSignedOutTokens: (tokens) => writeEntry(SIGNED_OUT_SERVICE, JSON.stringify(tokens)),
}

async function readEntry(service: string): Promise<string | null> {
  const entry = await Keychain.getGenericPassword({ service }).catch(handleReadError)
  return entry ? entry.password : null
}

async function writeEntry(service: string, value: string): Promise<void> {
  await Keychain.setGenericPassword('session', value, {
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    service,
  })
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
