import { deleteSession } from '../../api/accounts'
import { hasStatus } from '../../api/ApiError'
import { createSessionClient } from '../../api/createPushGateway'
import type { TokenStorage } from '../../global/services/Services'
import type { AppThunk } from '../types'

export async function queueRevocation(tokenStorage: TokenStorage): Promise<void> {
  const token = await tokenStorage.readToken()
  if (token) {
    await tokenStorage.writeSignedOutTokens([...(await tokenStorage.readSignedOutTokens()), token])
  }
}

/** Ends the server's session of each queued token. Retries until the server responds. */
export function revokeSignedOutTokens(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services, tasks }) =>
    tasks.runTask('revocation', async () => {
      const { tokenStorage } = services
      for (const token of await tokenStorage.readSignedOutTokens()) {
        await deleteSession(createSessionClient(services, token)).catch(ignoreEndedSession)
        // Another sign-out can add a token during the request.
        const tokens = await tokenStorage.readSignedOutTokens()
        await tokenStorage.writeSignedOutTokens(tokens.filter((other) => other !== token))
      }
    })
}

function ignoreEndedSession(error: unknown): void {
  if (!hasStatus(error, 401)) {
    throw error
  }
}
