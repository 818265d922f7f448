import type { HttpClient } from './httpClient'

export async function checkHealth(http: HttpClient): Promise<void> {
  await http.get('/health')
}
