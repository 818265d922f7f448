import type { PackNotices, ToldMarksInputRequest } from '../generated/api'
import type { HouseholdKey } from './households'
import type { HttpClient } from './httpClient'
import { sendRequest } from './sendRequest'

export function getNotices(http: HttpClient, packId: string): Promise<PackNotices> {
  return sendRequest(http, 'get', '/packs/{packId}/notices', { path: { packId } })
}

/** Each of `ids` is a notice or a notification that was on the user's screen. */
export function recordReceipts(http: HttpClient, packId: string, ids: string[]): Promise<void> {
  return sendRequest(http, 'post', '/packs/{packId}/notices/receipts', {
    body: { ids },
    path: { packId },
  })
}

export function setToldMarks(
  http: HttpClient,
  { householdId, packId }: HouseholdKey,
  body: ToldMarksInputRequest,
): Promise<void> {
  return sendRequest(http, 'put', '/packs/{packId}/households/{householdId}/told-marks', {
    body,
    path: { householdId, packId },
  })
}
