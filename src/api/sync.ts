import type { BatchRequest, BatchResult, ChangePage } from '../generated/api'
import type { HttpClient } from './httpClient'
import { sendRequest } from './sendRequest'

export function pushChanges(
  http: HttpClient,
  packId: string,
  batch: BatchRequest,
): Promise<BatchResult> {
  return sendRequest(http, 'post', '/packs/{packId}/changes', { path: { packId }, body: batch })
}

export function pullChanges(http: HttpClient, packId: string, since: number): Promise<ChangePage> {
  return sendRequest(http, 'get', '/packs/{packId}/changes', { path: { packId }, query: { since } })
}
