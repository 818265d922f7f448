import axios from 'axios'

import type { Provider, SessionInputRequest } from '../../src/generated/api'
import type { Login } from './testAccounts'

export async function fetchTestCredential(
  issuerUrl: string,
  provider: Provider,
  login: Login,
): Promise<SessionInputRequest> {
  return (await axios.get(`${issuerUrl}/credential`, { params: { login, provider } })).data
}
