import type { HouseholdDen, Member, PositionInputRequest, Role } from '../generated/api'
import type { HttpClient } from './httpClient'
import { sendRequest } from './sendRequest'

export type MemberKey = { packId: string; memberId: string }

/** For leaders and co-leaders only. The list includes former members, who have `removedAt`. */
export function listMembers(http: HttpClient, packId: string): Promise<Member[]> {
  return sendRequest(http, 'get', '/packs/{packId}/members', { path: { packId } })
}

export function changeMemberRole(http: HttpClient, key: MemberKey, role: Role): Promise<Member> {
  return sendRequest(http, 'put', '/packs/{packId}/members/{memberId}/role', {
    path: key,
    body: { role },
  })
}

export function updateHouseholdDens(
  http: HttpClient,
  key: MemberKey,
  dens: HouseholdDen[],
): Promise<Member> {
  return sendRequest(http, 'put', '/packs/{packId}/members/{memberId}/dens', {
    path: key,
    body: { dens },
  })
}

export function updateMemberPosition(
  http: HttpClient,
  key: MemberKey,
  body: PositionInputRequest,
): Promise<Member> {
  return sendRequest(http, 'put', '/packs/{packId}/members/{memberId}/position', {
    path: key,
    body,
  })
}

export function setMemberMuted(
  http: HttpClient,
  key: MemberKey,
  isMuted: boolean,
): Promise<Member> {
  return sendRequest(http, 'put', '/packs/{packId}/members/{memberId}/mute', {
    path: key,
    body: { isMuted },
  })
}

export function removeMember(http: HttpClient, key: MemberKey): Promise<void> {
  return sendRequest(http, 'delete', '/packs/{packId}/members/{memberId}', { path: key })
}

export function readmitMember(http: HttpClient, key: MemberKey): Promise<Member> {
  return sendRequest(http, 'post', '/packs/{packId}/members/{memberId}/readmission', { path: key })
}

export function linkHouseholds(
  http: HttpClient,
  key: MemberKey,
  relativeId: string,
): Promise<Member> {
  return sendRequest(http, 'put', '/packs/{packId}/members/{memberId}/household', {
    path: key,
    body: { relativeId },
  })
}

export function unlinkHousehold(http: HttpClient, key: MemberKey): Promise<Member> {
  return sendRequest(http, 'delete', '/packs/{packId}/members/{memberId}/household', { path: key })
}

/** Removes whole households without a ban. The server skips any that has a volunteer. */
export function removeHouseholds(
  http: HttpClient,
  packId: string,
  householdIds: string[],
): Promise<void> {
  return sendRequest(http, 'post', '/packs/{packId}/household-removals', {
    path: { packId },
    body: { householdIds },
  })
}
