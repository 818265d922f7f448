import type { BatchRequest, BatchResult, ChangePage } from '../generated/api'
import type { HttpClient } from './httpClient'

export async function pushChanges(
  http: HttpClient,
  packId: string,
  batch: BatchRequest,
): Promise<BatchResult> {
  return (await http.post(`/packs/${packId}/changes`, batch)).data
}

export async function pullChanges(
  http: HttpClient,
  packId: string,
  since: number,
): Promise<ChangePage> {
  return (await http.get(`/packs/${packId}/changes`, { params: { since } })).data
}
