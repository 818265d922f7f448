import type {
  FamilySheet,
  HouseholdRsvp,
  PackResponses,
  RsvpInputRequest,
  WriteInInputRequest,
} from '../generated/api'
import type { HttpClient } from './httpClient'
import { getIfModified, sendRequest } from './sendRequest'

/** `etag` is absent once the phone has changed its copy. */
export type CachedResponses = { etag?: string; responses: PackResponses }

/** Resolves to null if the responses still match `etag`. */
export async function getPackResponses(
  http: HttpClient,
  packId: string,
  etag?: string,
): Promise<CachedResponses | null> {
  const result = await getIfModified(http, '/packs/{packId}/responses', { path: { packId } }, etag)
  return result && { etag: result.etag, responses: result.body }
}

export function saveOwnRsvp(
  http: HttpClient,
  eventId: string,
  body: RsvpInputRequest,
): Promise<HouseholdRsvp> {
  return sendRequest(http, 'put', '/events/{eventId}/rsvp', { path: { eventId }, body })
}

export function saveHouseholdRsvp(
  http: HttpClient,
  eventId: string,
  householdId: string,
  body: RsvpInputRequest,
): Promise<HouseholdRsvp> {
  return sendRequest(http, 'put', '/events/{eventId}/rsvps/{householdId}', {
    path: { eventId, householdId },
    body,
  })
}

export function claimSpot(
  http: HttpClient,
  sheetId: string,
  contribution?: string,
): Promise<FamilySheet> {
  return sendRequest(http, 'post', '/sheets/{sheetId}/claim', {
    path: { sheetId },
    body: { contribution },
  })
}

export function writeInHelper(
  http: HttpClient,
  sheetId: string,
  body: WriteInInputRequest,
): Promise<void> {
  return sendRequest(http, 'post', '/sheets/{sheetId}/write-ins', { path: { sheetId }, body })
}

export function releaseOwnClaim(http: HttpClient, sheetId: string): Promise<FamilySheet> {
  return sendRequest(http, 'delete', '/sheets/{sheetId}/claim', { path: { sheetId } })
}

export function releaseClaim(http: HttpClient, claimId: string): Promise<void> {
  return sendRequest(http, 'delete', '/claims/{claimId}', { path: { claimId } })
}
