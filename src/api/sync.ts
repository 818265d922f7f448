import type { BatchRequest, BatchResult, ChangePage } from '../generated/api'
import type { HttpClient } from './httpClient'
import { sendRequest } from './sendRequest'

// On Android a timeout covers the whole transfer, and a full page is slow on a weak signal.
const SYNC_TIMEOUT_MS = 120_000

export function pushChanges(
  http: HttpClient,
  packId: string,
  batch: BatchRequest,
): Promise<BatchResult> {
  return sendRequest(http, 'post', '/packs/{packId}/changes', {
    path: { packId },
    body: batch,
    timeout: SYNC_TIMEOUT_MS,
  })
}

export function pullChanges(
  http: HttpClient,
  packId: string,
  since: number,
  revisionToken?: string,
): Promise<ChangePage> {
  return sendRequest(http, 'get', '/packs/{packId}/changes', {
    path: { packId },
    query: { since, revisionToken },
    timeout: SYNC_TIMEOUT_MS,
  })
}
