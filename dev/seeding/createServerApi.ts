import { fetchTestCredential } from '../logins/fetchTestCredential'
import { openNodeSocket } from '../standIns/openNodeSocket'
import { TestApi } from './TestApi'

/** Connects to a running backend, by default the one that setUpBackend started. */
export function createServerApi(
  apiBaseUrl = process.env.API_URL!,
  issuerUrl = process.env.ISSUER_URL!,
) {
  return new TestApi(
    { apiBaseUrl, httpAdapter: 'http', openSocket: openNodeSocket },
    fetchTestCredential.bind(null, issuerUrl),
  )
}
