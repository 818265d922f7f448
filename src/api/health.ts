import type { HttpClient } from './httpClient'
import { sendRequest } from './sendRequest'

export function checkHealth(http: HttpClient): Promise<void> {
  return sendRequest(http, 'get', '/health', {})
}
