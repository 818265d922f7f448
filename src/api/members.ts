import type { Member, Role } from '../generated/api'
import type { HttpClient } from './httpClient'

export type MemberKey = { packId: string; memberId: string }

/** For leaders and co-leaders only. The list includes removed members, who have `removedAt`. */
export async function listMembers(http: HttpClient, packId: string): Promise<Member[]> {
  return (await http.get(`/packs/${packId}/members`)).data
}

export async function changeMemberRole(
  http: HttpClient,
  key: MemberKey,
  role: Role,
): Promise<Member> {
  return (await http.put(`${buildMemberPath(key)}/role`, { role })).data
}

export async function setMemberMuted(
  http: HttpClient,
  key: MemberKey,
  isMuted: boolean,
): Promise<Member> {
  return (await http.put(`${buildMemberPath(key)}/mute`, { isMuted })).data
}

export async function removeMember(http: HttpClient, key: MemberKey): Promise<void> {
  await http.delete(buildMemberPath(key))
}

export async function readmitMember(http: HttpClient, key: MemberKey): Promise<Member> {
  return (await http.post(`${buildMemberPath(key)}/readmission`)).data
}

export async function linkHouseholds(
  http: HttpClient,
  key: MemberKey,
  relativeId: string,
): Promise<Member> {
  return (await http.put(`${buildMemberPath(key)}/household`, { relativeId })).data
}

export async function unlinkHousehold(http: HttpClient, key: MemberKey): Promise<Member> {
  return (await http.delete(`${buildMemberPath(key)}/household`)).data
}

function buildMemberPath({ memberId, packId }: MemberKey): string {
  return `/packs/${packId}/members/${memberId}`
}
