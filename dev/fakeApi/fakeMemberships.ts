import { v4 as createUuid } from 'uuid'

import { sortBy } from '../../src/domain/collections'
import { INVITE_CODE_LENGTH, normalizeInviteCode } from '../../src/domain/packs/inviteCode'
import type { Membership } from '../../src/generated/api'
import { type FakeBackend, type FakeMember, refuseRequest } from './FakeBackend'

export type FakeHousehold = Pick<FakeMember, 'familyCode' | 'householdId'>

const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'

export function generateCode(): string {
  const pickCharacter = (): string => CODE_ALPHABET.charAt(Math.random() * CODE_ALPHABET.length)
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('')
}

export function createHousehold(): FakeHousehold {
  return { householdId: createUuid(), familyCode: generateCode() }
}

export function getHouseholdByCode(
  backend: FakeBackend,
  packId: string,
  code: string,
): FakeHousehold {
  const { familyCode, householdId } =
    backend.listMembers(packId).find((member) => member.familyCode === normalizeInviteCode(code)) ??
    refuseRequest(404, 'family_code_unknown')
  return { familyCode, householdId }
}

export function listRelatives(backend: FakeBackend, member: FakeMember): FakeMember[] {
  return [...backend.members].filter(
    (other) => other !== member && other.householdId === member.householdId,
  )
}

/** Gives every adult of the member's household the larger of their scout counts for each den. */
export function mergeHouseholdDens(backend: FakeBackend, member: FakeMember): void {
  const adults = [...listRelatives(backend, member), member]
  const allDens = sortBy(
    adults.flatMap((adult) => adult.dens ?? []),
    (den) => den.scoutCount,
  )
  const largestDens = [...new Map(allDens.map((den) => [den.denId, den])).values()]
  const dens = largestDens.length > 0 ? largestDens : (adults[0]?.dens ?? null)
  adults.forEach((adult) => Object.assign(adult, { dens }))
}

export function serializeMembership(backend: FakeBackend, member: FakeMember): Membership {
  const { dens, familyCode, id, ledDenIds, pack, role, title } = member
  return {
    id,
    pack: pack.profile,
    role,
    title,
    dens,
    ledDenIds,
    invite: role === 'parent' ? null : pack.invite,
    familyCode,
    relativeNames: listRelatives(backend, member).map(({ user }) => user.displayName),
  }
}
