import type { HouseholdInputRequest, HouseholdProfile, Member } from '../generated/api'
import type { HttpClient } from './httpClient'
import { sendRequest } from './sendRequest'

// Leaders and co-leaders send these for an unregistered household: a family without the app.

export type HouseholdKey = { packId: string; householdId: string }

export function saveUnregisteredHousehold(
  http: HttpClient,
  key: HouseholdKey,
  body: HouseholdInputRequest,
): Promise<HouseholdProfile> {
  return sendRequest(http, 'put', '/packs/{packId}/households/{householdId}', { path: key, body })
}

export function deleteUnregisteredHousehold(http: HttpClient, key: HouseholdKey): Promise<void> {
  return sendRequest(http, 'delete', '/packs/{packId}/households/{householdId}', { path: key })
}

export function linkUnregisteredHousehold(
  http: HttpClient,
  key: HouseholdKey,
  memberId: string,
): Promise<Member> {
  return sendRequest(http, 'put', '/packs/{packId}/households/{householdId}/member', {
    path: key,
    body: { memberId },
  })
}

export function replaceHouseholdPage(
  http: HttpClient,
  key: HouseholdKey,
): Promise<HouseholdProfile> {
  return sendRequest(http, 'post', '/packs/{packId}/households/{householdId}/page', { path: key })
}

export function revokeHouseholdPage(
  http: HttpClient,
  key: HouseholdKey,
): Promise<HouseholdProfile> {
  return sendRequest(http, 'delete', '/packs/{packId}/households/{householdId}/page', { path: key })
}
