import type {
  HouseholdDen,
  Invite,
  InvitePreview,
  JoinInputRequest,
  Membership,
  Pack,
  PackRequest,
} from '../generated/api'
import type { HttpClient } from './httpClient'
import { sendRequest } from './sendRequest'

const LOGO_UPLOAD_TIMEOUT_MS = 60_000

export function listMemberships(http: HttpClient): Promise<Membership[]> {
  return sendRequest(http, 'get', '/packs', {})
}

export function createPack(http: HttpClient, body: PackRequest): Promise<Membership> {
  return sendRequest(http, 'post', '/packs', { body })
}

export function updatePack(http: HttpClient, packId: string, body: PackRequest): Promise<Pack> {
  return sendRequest(http, 'put', '/packs/{packId}/profile', { path: { packId }, body })
}

export function deletePack(http: HttpClient, packId: string): Promise<void> {
  return sendRequest(http, 'delete', '/packs/{packId}', { path: { packId } })
}

export function replacePackLogo(
  http: HttpClient,
  packId: string,
  bytes: Uint8Array,
): Promise<Pack> {
  // axios sends a view's whole buffer, so `bytes` is copied into a buffer of its own length.
  return sendRequest(http, 'put', '/packs/{packId}/logo', {
    path: { packId },
    body: new Uint8Array(bytes).buffer,
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: LOGO_UPLOAD_TIMEOUT_MS,
  })
}

export function removePackLogo(http: HttpClient, packId: string): Promise<Pack> {
  return sendRequest(http, 'delete', '/packs/{packId}/logo', { path: { packId } })
}

export function previewInvite(http: HttpClient, code: string): Promise<InvitePreview> {
  return sendRequest(http, 'post', '/invite-preview', { body: { code } })
}

export function joinPack(http: HttpClient, body: JoinInputRequest): Promise<Membership> {
  return sendRequest(http, 'post', '/join', { body })
}

export function leavePack(http: HttpClient, packId: string): Promise<void> {
  return sendRequest(http, 'delete', '/packs/{packId}/membership', { path: { packId } })
}

export function rotateInviteCode(http: HttpClient, packId: string): Promise<Invite> {
  return sendRequest(http, 'post', '/packs/{packId}/code', { path: { packId } })
}

export function updateOwnDens(
  http: HttpClient,
  packId: string,
  dens: HouseholdDen[],
): Promise<Membership> {
  return sendRequest(http, 'put', '/packs/{packId}/membership/dens', {
    path: { packId },
    body: { dens },
  })
}

export function updateOwnPhoneNumber(
  http: HttpClient,
  packId: string,
  phoneNumber: string,
): Promise<Membership> {
  return sendRequest(http, 'put', '/packs/{packId}/membership/phone-number', {
    path: { packId },
    body: { phoneNumber },
  })
}

export function linkOwnHousehold(
  http: HttpClient,
  packId: string,
  familyCode: string,
): Promise<Membership> {
  return sendRequest(http, 'put', '/packs/{packId}/membership/household', {
    path: { packId },
    body: { familyCode },
  })
}

export function unlinkOwnHousehold(http: HttpClient, packId: string): Promise<Membership> {
  return sendRequest(http, 'delete', '/packs/{packId}/membership/household', { path: { packId } })
}
