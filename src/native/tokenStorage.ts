import * as Keychain from 'react-native-keychain'

import type { TokenStorage } from '../global/services/Services'

const SERVICE = 'com.denlight.app.session'

// Every request needs the token, and a keychain read takes tens of milliseconds.
let cachedToken: string | null = null

export const tokenStorage: TokenStorage = {
  async readToken() {
    if (cachedToken === null) {
      // An entry restored from another phone's backup cannot be decrypted. The session then expires.
      const entry = await Keychain.getGenericPassword({ service: SERVICE }).catch(() => null)
      cachedToken = entry ? entry.password : null
    }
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
