import type {
  Invite,
  InvitePreview,
  JoinInputRequest,
  Membership,
  Pack,
  PackRequest,
} from '../generated/api'
import type { HttpClient } from './httpClient'

const LOGO_UPLOAD_TIMEOUT_MS = 60_000

export async function listMemberships(http: HttpClient): Promise<Membership[]> {
  return (await http.get('/packs')).data
}

export async function createPack(http: HttpClient, body: PackRequest): Promise<Membership> {
  return (await http.post('/packs', body)).data
}

export async function updatePack(
  http: HttpClient,
  packId: string,
  body: PackRequest,
): Promise<Pack> {
  return (await http.put(`/packs/${packId}/profile`, body)).data
}

export async function deletePack(http: HttpClient, packId: string): Promise<void> {
  await http.delete(`/packs/${packId}`)
}

export async function replacePackLogo(
  http: HttpClient,
  packId: string,
  bytes: Uint8Array,
): Promise<Pack> {
  // axios sends a view's whole buffer, so `bytes` is copied into a buffer of its own length.
  const response = await http.put(`/packs/${packId}/logo`, new Uint8Array(bytes).buffer, {
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: LOGO_UPLOAD_TIMEOUT_MS,
  })
  return response.data
}

export async function removePackLogo(http: HttpClient, packId: string): Promise<Pack> {
  return (await http.delete(`/packs/${packId}/logo`)).data
}

export async function previewInvite(http: HttpClient, code: string): Promise<InvitePreview> {
  return (await http.post('/invite-preview', { code })).data
}

export async function joinPack(http: HttpClient, body: JoinInputRequest): Promise<Membership> {
  return (await http.post('/join', body)).data
}

export async function leavePack(http: HttpClient, packId: string): Promise<void> {
  await http.delete(`/packs/${packId}/membership`)
}

export async function rotateInviteCode(http: HttpClient, packId: string): Promise<Invite> {
  return (await http.post(`/packs/${packId}/code`)).data
}

export async function updateOwnDens(
  http: HttpClient,
  packId: string,
  dens: string[],
): Promise<Membership> {
  return (await http.put(`/packs/${packId}/membership/dens`, { dens })).data
}

export async function linkOwnHousehold(
  http: HttpClient,
  packId: string,
  familyCode: string,
): Promise<Membership> {
  return (await http.put(`/packs/${packId}/membership/household`, { familyCode })).data
}

export async function unlinkOwnHousehold(http: HttpClient, packId: string): Promise<Membership> {
  return (await http.delete(`/packs/${packId}/membership/household`)).data
}
