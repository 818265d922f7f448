import type { FamilySheet, HouseholdRsvp, PackResponses, RsvpInputRequest } from '../generated/api'
import { getIfModified } from './getIfModified'
import type { HttpClient } from './httpClient'

/** `etag` is absent once the phone has changed its copy. */
export type CachedResponses = { etag?: string; responses: PackResponses }

/** Resolves to null if the responses still match `etag`. */
export async function getPackResponses(
  http: HttpClient,
  packId: string,
  etag?: string,
): Promise<CachedResponses | null> {
  const result = await getIfModified<PackResponses>(http, `/packs/${packId}/responses`, etag)
  return result && { etag: result.etag, responses: result.body }
}

export async function saveOwnRsvp(
  http: HttpClient,
  eventId: string,
  body: RsvpInputRequest,
): Promise<HouseholdRsvp> {
  return (await http.put(`/events/${eventId}/rsvp`, body)).data
}

export async function saveHouseholdRsvp(
  http: HttpClient,
  eventId: string,
  householdId: string,
  body: RsvpInputRequest,
): Promise<HouseholdRsvp> {
  return (await http.put(`/events/${eventId}/rsvps/${householdId}`, body)).data
}

export async function claimSpot(http: HttpClient, sheetId: string): Promise<FamilySheet> {
  return (await http.post(`/sheets/${sheetId}/claim`)).data
}

export async function releaseOwnClaim(http: HttpClient, sheetId: string): Promise<FamilySheet> {
  return (await http.delete(`/sheets/${sheetId}/claim`)).data
}

export async function releaseClaim(http: HttpClient, claimId: string): Promise<void> {
  await http.delete(`/claims/${claimId}`)
}
