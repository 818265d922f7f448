import { fromByteArray } from 'base64-js'
import { v4 as createUuid } from 'uuid'

import { listHouseholdDenIds } from '../../../src/domain/dens/householdDens'
import { DEFAULT_YEAR_START_MONTH } from '../../../src/domain/dens/programYear'
import { normalizeInviteCode } from '../../../src/domain/packs/inviteCode'
import type { Pack, User } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, type FakeMember, type FakePack, rejectRequest } from '../FakeBackend'
import { ensureDens, listFakeDens } from '../fakeDens'
import {
  createHousehold,
  type FakeHousehold,
  findHouseholdByCode,
  generateCode,
  getHouseholdByCode,
  mergeHouseholdDetails,
  serializeMembership,
} from '../fakeMemberships'

export function createPackRoutes(backend: FakeBackend): Route[] {
  function addMember(
    fields: FakeHousehold &
      Pick<FakeMember, 'dens' | 'pack' | 'role' | 'user'> & { phoneNumber?: string },
  ): FakeMember {
    const now = new Date().toISOString()
    const formerMember = [...backend.formerMembers].find(
      ({ pack, user }) => pack === fields.pack && user === fields.user,
    )
    const member = Object.assign(
      formerMember ?? { id: createUuid(), joinedAt: now, mutedAt: null },
      {
        phoneNumber: '',
        ...fields,
        hasLeft: false,
        ledDenIds: [],
        rejoinedAt: formerMember ? now : null,
        removedAt: null,
        title: '',
      },
    )
    ensureDens(backend, member.pack, listHouseholdDenIds(member.dens))
    backend.members.add(member)
    mergeHouseholdDetails(backend, member)
    backend.publishPackChange(member.pack.profile.id, 'members')
    return member
  }

  function resolveInvite(user: User, enteredCode: string): { pack: FakePack; member?: FakeMember } {
    const code = normalizeInviteCode(enteredCode)
    const packs = [...backend.packs]
    if (packs.some(({ replacedCodes }) => replacedCodes.includes(code))) {
      rejectRequest(410, 'invite_replaced')
    }
    const pack =
      packs.find(({ invite }) => invite.code === code) ?? rejectRequest(404, 'invite_unknown')
    const isCaller = (member: FakeMember): boolean => member.pack === pack && member.user === user
    if ([...backend.removedMembers].some(isCaller)) {
      rejectRequest(403, 'member_removed')
    }
    return { pack, member: [...backend.members].find(isCaller) }
  }

  function updateProfile(token: string, packId: string, fields: Partial<Pack>): Pack {
    const { pack } = backend.getLeadingMember(token, packId)
    pack.profile = { ...pack.profile, ...fields }
    backend.publishPackChange(packId, 'members')
    return pack.profile
  }

  return [
    defineRoute('get', '/packs', ({ token }) => {
      const user = backend.getAdult(token)
      return [...backend.members]
        .filter((member) => member.user === user)
        .map((member) => serializeMembership(backend, member))
    }),

    defineRoute(
      'post',
      '/packs',
      ({ body, token }) => {
        const user = backend.getAdult(token)
        const existingLeader = [...backend.members].find(
          (member) =>
            member.user === user &&
            member.role === 'leader' &&
            member.pack.profile.number === body.number &&
            areNamesMatching(member.pack.profile.name, body.name ?? ''),
        )
        if (existingLeader) {
          return serializeMembership(backend, existingLeader)
        }
        const pack = {
          profile: {
            id: createUuid(),
            name: '',
            logoPath: null,
            yearStartMonth: DEFAULT_YEAR_START_MONTH,
            ...body,
          },
          invite: { code: generateCode(), codeVersion: 1 },
          replacedCodes: [],
          history: [{}],
        }
        backend.packs.add(pack)
        const leader = addMember({ ...createHousehold(), pack, user, role: 'leader', dens: null })
        return serializeMembership(backend, leader)
      },
      201,
    ),

    defineRoute('put', '/packs/{packId}/profile', ({ body, path, token }) =>
      updateProfile(token, path.packId, body),
    ),

    // Unlike the server, the fake neither validates nor shrinks the image.
    defineRoute('put', '/packs/{packId}/logo', ({ body, path, token }) =>
      updateProfile(token, path.packId, { logoPath: buildDataUrl(new Uint8Array(body)) }),
    ),

    defineRoute('delete', '/packs/{packId}/logo', ({ path, token }) =>
      updateProfile(token, path.packId, { logoPath: null }),
    ),

    defineRoute('delete', '/packs/{packId}', ({ path, token }) => {
      const { pack, role } = backend.getMember(token, path.packId)
      if (role !== 'leader') {
        rejectRequest(403, 'leader_role_required')
      }
      backend.publishPackChange(path.packId, 'members')
      backend.listMembers(path.packId).forEach((member) => backend.endMembership(member))
      backend.packs.delete(pack)
    }),

    defineRoute('post', '/invite-preview', ({ body, token }) => {
      const user = backend.getAdult(token)
      if (
        [...backend.packs].some(({ profile }) =>
          findHouseholdByCode(backend, profile.id, body.code),
        )
      ) {
        rejectRequest(404, 'invite_is_family_code')
      }
      const { member, pack } = resolveInvite(user, body.code)
      return { pack: pack.profile, dens: listFakeDens(pack), isMember: member !== undefined }
    }),

    defineRoute(
      'post',
      '/join',
      ({ body: { code, dens = null, familyCode, phoneNumber = '' }, token }) => {
        const user = backend.getAdult(token)
        const { member, pack } = resolveInvite(user, code)
        const household = familyCode
          ? getHouseholdByCode(backend, pack.profile.id, familyCode)
          : createHousehold()
        return serializeMembership(
          backend,
          member ?? addMember({ ...household, pack, user, role: 'parent', dens, phoneNumber }),
        )
      },
    ),

    defineRoute('post', '/packs/{packId}/code', ({ path, token }) => {
      const { pack } = backend.getLeadingMember(token, path.packId)
      pack.replacedCodes.push(pack.invite.code)
      pack.invite = { code: generateCode(), codeVersion: pack.invite.codeVersion + 1 }
      backend.publishPackChange(path.packId, 'members')
      return pack.invite
    }),
  ]
}

function areNamesMatching(firstName: string, secondName: string): boolean {
  const [first, second] = [firstName.toLowerCase(), secondName.toLowerCase()]
  return first.includes(second) || second.includes(first)
}

function buildDataUrl(imageBytes: Uint8Array): string {
  return `data:image/png;base64,${fromByteArray(imageBytes)}`
}
