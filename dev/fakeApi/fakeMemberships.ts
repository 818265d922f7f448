import { v4 as createUuid } from 'uuid'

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

export function serializeMembership(backend: FakeBackend, member: FakeMember): Membership {
  const { dens, familyCode, id, pack, role } = member
  return {
    id,
    pack: pack.profile,
    role,
    dens,
    invite: role === 'parent' ? null : pack.invite,
    familyCode,
    relativeNames: listRelatives(backend, member).map(({ user }) => user.displayName),
  }
}
