import type { MemberKey } from '../../../src/api/members'
import { listHouseholdDenIds } from '../../../src/domain/dens/householdDens'
import { isVolunteer } from '../../../src/domain/members/permissions'
import type { HouseholdDen } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, type FakeMember, rejectRequest } from '../FakeBackend'
import { ensureDens, getDenDirectory, getPackDate } from '../fakeDens'
import { mergeHousehold } from '../fakeHouseholds'
import {
  createHousehold,
  getHouseholdByCode,
  listRelatives,
  serializeMember,
  serializeMembership,
} from '../fakeMemberships'

export function createMemberRoutes(backend: FakeBackend): Route[] {
  function listAllMembers(token: string, packId: string): FakeMember[] {
    const { pack } = backend.getLeadingMember(token, packId)
    return [...new Set([...backend.members, ...backend.formerMembers])].filter(
      (member) => member.pack === pack,
    )
  }

  function getTarget(token: string, { memberId, packId }: MemberKey): FakeMember {
    const member = listAllMembers(token, packId).find(({ id }) => id === memberId)
    return member ?? rejectRequest(404, 'not_found')
  }

  function getManagedMember(token: string, key: MemberKey): FakeMember {
    const member = getTarget(token, key)
    if (member.role === 'leader') {
      requireLeaderRole(token, key.packId)
    }
    return member
  }

  function requireLeaderRole(token: string, packId: string): void {
    if (backend.getMember(token, packId).role !== 'leader') {
      rejectRequest(403, 'leader_role_required')
    }
  }

  function requireOtherLeader(member: FakeMember): void {
    const members = backend.listMembers(member.pack.profile.id)
    if (!members.some((other) => other !== member && other.role === 'leader')) {
      rejectRequest(409, 'last_leader')
    }
  }

  function updateMember(member: FakeMember, fields: Partial<FakeMember>): FakeMember {
    backend.publishPackChange(member.pack.profile.id, 'members', 'feed')
    return Object.assign(member, fields)
  }

  function endMembership(member: FakeMember, hasLeft: boolean): void {
    requireOtherLeader(member)
    const removedAt = new Date().toISOString()
    updateMember(member, {
      ...createHousehold(),
      role: 'parent',
      phoneNumber: '',
      removedAt,
      hasLeft,
    })
    backend.endMembership(member)
  }

  function updateDens(member: FakeMember, dens: HouseholdDen[]): FakeMember {
    ensureDens(backend, member.pack, listHouseholdDenIds(dens))
    listRelatives(backend, member).forEach((adult) => updateMember(adult, { dens }))
    return updateMember(member, { dens })
  }

  return [
    defineRoute('get', '/packs/{packId}/members', ({ path, token }) =>
      listAllMembers(token, path.packId).map((member) => serializeMember(backend, member)),
    ),

    defineRoute('put', '/packs/{packId}/members/{memberId}/role', ({ body, path, token }) => {
      const member = getManagedMember(token, path)
      if (body.role !== 'parent') {
        requireLeaderRole(token, path.packId)
      }
      if (body.role !== 'leader') {
        requireOtherLeader(member)
      }
      return serializeMember(backend, updateMember(member, body))
    }),

    defineRoute('put', '/packs/{packId}/members/{memberId}/dens', ({ body, path, token }) =>
      serializeMember(backend, updateDens(getTarget(token, path), body.dens)),
    ),

    defineRoute('put', '/packs/{packId}/members/{memberId}/position', ({ body, path, token }) => {
      const member = getTarget(token, path)
      ensureDens(backend, member.pack, body.ledDenIds)
      return serializeMember(backend, updateMember(member, body))
    }),

    defineRoute('put', '/packs/{packId}/members/{memberId}/mute', ({ body, path, token }) => {
      const mutedAt = body.isMuted ? new Date().toISOString() : null
      return serializeMember(backend, updateMember(getManagedMember(token, path), { mutedAt }))
    }),

    defineRoute('delete', '/packs/{packId}/members/{memberId}', ({ path, token }) => {
      const member = getManagedMember(token, path)
      if (!member.removedAt) {
        endMembership(member, false)
      }
      backend.removedMembers.add(member)
    }),

    defineRoute('post', '/packs/{packId}/household-removals', ({ body, path, token }) => {
      const { pack } = backend.getLeadingMember(token, path.packId)
      for (const id of body.householdIds) {
        const adults = backend
          .listMembers(path.packId)
          .filter(({ householdId }) => householdId === id)
        if (!adults.some((adult) => isVolunteer(adult, getDenDirectory(pack), getPackDate(pack)))) {
          adults.forEach((adult) => endMembership(adult, false))
          backend.unregisteredHouseholds.delete(id)
        }
      }
      backend.publishPackChange(path.packId, 'feed')
    }),

    defineRoute('post', '/packs/{packId}/members/{memberId}/readmission', ({ path, token }) => {
      const member = getTarget(token, path)
      backend.removedMembers.delete(member)
      if (member.removedAt && !member.hasLeft) {
        backend.members.add(member)
        updateMember(member, { rejoinedAt: new Date().toISOString(), removedAt: null })
      }
      return serializeMember(backend, member)
    }),

    defineRoute('put', '/packs/{packId}/members/{memberId}/household', ({ body, path, token }) => {
      const member = getTarget(token, path)
      mergeHousehold(backend, member, getTarget(token, { ...path, memberId: body.relativeId }))
      return serializeMember(backend, member)
    }),

    defineRoute('delete', '/packs/{packId}/members/{memberId}/household', ({ path, token }) =>
      serializeMember(backend, updateMember(getTarget(token, path), createHousehold())),
    ),

    defineRoute('delete', '/packs/{packId}/membership', ({ path, token }) =>
      endMembership(backend.getMember(token, path.packId), true),
    ),

    defineRoute('put', '/packs/{packId}/membership/dens', ({ body, path, token }) =>
      serializeMembership(backend, updateDens(backend.getMember(token, path.packId), body.dens)),
    ),

    defineRoute('put', '/packs/{packId}/membership/phone-number', ({ body, path, token }) =>
      serializeMembership(backend, updateMember(backend.getMember(token, path.packId), body)),
    ),

    defineRoute('put', '/packs/{packId}/membership/household', ({ body, path, token }) => {
      const member = backend.getMember(token, path.packId)
      mergeHousehold(backend, member, getHouseholdByCode(backend, path.packId, body.familyCode))
      return serializeMembership(backend, member)
    }),

    defineRoute('delete', '/packs/{packId}/membership/household', ({ path, token }) => {
      const member = backend.getMember(token, path.packId)
      return serializeMembership(backend, updateMember(member, createHousehold()))
    }),
  ]
}
