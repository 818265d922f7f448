import { v4 as createUuid } from 'uuid'

import { sortBy } from '../../src/domain/collections'
import { INVITE_CODE_LENGTH } from '../../src/domain/limits'
import { normalizeInviteCode } from '../../src/domain/packs/inviteCode'
import type { Member, Membership } from '../../src/generated/api'
import { type FakeBackend, type FakeMember, rejectRequest } from './FakeBackend'
import { transferHouseholdClaims } from './fakeResponses'

export type FakeHousehold = Pick<FakeMember, 'familyCode' | 'householdId'>

const CODE_ALPHABET = 'BCDFGHJKLMNPQRSTVWXYZ23456789'

export function generateCode(): string {
  const pickCharacter = (): string => CODE_ALPHABET.charAt(Math.random() * CODE_ALPHABET.length)
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('')
}

export function createHousehold(): FakeHousehold {
  return { householdId: createUuid(), familyCode: generateCode() }
}

export function findHouseholdByCode(
  backend: FakeBackend,
  packId: string,
  code: string,
): FakeHousehold | undefined {
  const households = [
    ...backend.listMembers(packId),
    ...backend.listUnregisteredHouseholds(packId).map((entry) => ({ ...entry, ...entry.profile })),
  ]
  return households.find((household) => household.familyCode === normalizeInviteCode(code))
}

export function getHouseholdByCode(
  backend: FakeBackend,
  packId: string,
  code: string,
): FakeHousehold {
  const { familyCode, householdId } =
    findHouseholdByCode(backend, packId, code) ?? rejectRequest(404, 'family_code_unknown')
  return { familyCode, householdId }
}

export function listRelatives(backend: FakeBackend, member: FakeMember): FakeMember[] {
  return [...backend.members].filter(
    (other) => other !== member && other.householdId === member.householdId,
  )
}

/**
 * Gives every adult of the member's household the larger of their scout counts for each den.
 * An unregistered household contributes its dens and phone number, and loses its profile.
 */
export function mergeHouseholdDetails(backend: FakeBackend, member: FakeMember): void {
  const adults = [...listRelatives(backend, member), member]
  const unregistered = backend.unregisteredHouseholds.get(member.householdId)
  backend.unregisteredHouseholds.delete(member.householdId)
  transferHouseholdClaims(member)
  member.phoneNumber ||= unregistered?.profile.phoneNumber ?? ''
  const allDens = sortBy(
    [...adults, unregistered].flatMap((entry) => entry?.dens ?? []),
    (den) => den.scoutCount,
  )
  const largestDens = [...new Map(allDens.map((den) => [den.denId, den])).values()]
  const dens = largestDens.length > 0 ? largestDens : (adults[0]?.dens ?? null)
  adults.forEach((adult) => Object.assign(adult, { dens }))
}

export function serializeMembership(backend: FakeBackend, member: FakeMember): Membership {
  const { dens, familyCode, id, ledDenIds, pack, phoneNumber, role, title } = member
  return {
    id,
    pack: pack.profile,
    role,
    title,
    phoneNumber,
    dens,
    ledDenIds,
    invite: role === 'parent' ? null : pack.invite,
    familyCode,
    relativeNames: listRelatives(backend, member).map(({ user }) => user.displayName),
  }
}

export function serializeMember(backend: FakeBackend, member: FakeMember): Member {
  const { dens, householdId, id, ledDenIds, phoneNumber, role, title, user } = member
  const { hasLeft, joinedAt, mutedAt, rejoinedAt, removedAt } = member
  return {
    id,
    userId: user.id,
    displayName: user.displayName,
    householdId,
    role,
    title,
    dens,
    ledDenIds,
    phoneNumber,
    joinedAt,
    rejoinedAt,
    mutedAt,
    removedAt,
    hasLeft,
    isBanned: backend.removedMembers.has(member),
  }
}
