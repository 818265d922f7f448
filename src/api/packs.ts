import type { Invite, JoinInputRequest, Membership, PackRequest } from '../generated/api'
import type { HttpClient } from './httpClient'

export async function listMemberships(http: HttpClient): Promise<Membership[]> {
  return (await http.get('/packs')).data
}

export async function createPack(http: HttpClient, body: PackRequest): Promise<Membership> {
  return (await http.post('/packs', body)).data
}

export async function joinPack(http: HttpClient, body: JoinInputRequest): Promise<Membership> {
  return (await http.post('/join', body)).data
}

export async function rotateInviteCode(http: HttpClient, packId: string): Promise<Invite> {
  return (await http.post(`/packs/${packId}/code`)).data
}
