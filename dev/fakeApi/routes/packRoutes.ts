import { v4 as createUuid } from 'uuid'

import { INVITE_CODE_LENGTH, normalizeInviteCode } from '../../../src/domain/packs/inviteCode'
import type { Membership, Role, User } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, type FakeMember, type FakePack, refuseRequest } from '../FakeBackend'

const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'

export function createPackRoutes(backend: FakeBackend): Route[] {
  function addMember(pack: FakePack, user: User, role: Role): FakeMember {
    const member = { id: createUuid(), pack, user, householdId: createUuid(), role, dens: [] }
    backend.members.add(member)
    backend.publishPackChange(pack.profile.id, 'members')
    return member
  }

  function getInvitedPack(code: string): FakePack {
    const packs = [...backend.packs]
    if (packs.some(({ replacedCodes }) => replacedCodes.includes(code))) {
      refuseRequest(410, 'invite_replaced')
    }
    return packs.find(({ invite }) => invite.code === code) ?? refuseRequest(404, 'invite_unknown')
  }

  return [
    defineRoute('get', '/packs', ({ token }) => {
      const user = backend.getAdult(token)
      return [...backend.members].filter((member) => member.user === user).map(serializeMembership)
    }),

    defineRoute(
      'post',
      '/packs',
      ({ body, token }) => {
        const user = backend.getAdult(token)
        const pack = {
          profile: { id: createUuid(), name: '', ...body },
          invite: { code: generateCode(), codeVersion: 1 },
          replacedCodes: [],
          history: [{}],
        }
        backend.packs.add(pack)
        return serializeMembership(addMember(pack, user, 'leader'))
      },
      201,
    ),

    defineRoute('post', '/join', ({ body, token }) => {
      const user = backend.getAdult(token)
      const pack = getInvitedPack(normalizeInviteCode(body.code))
      const member = backend.listMembers(pack.profile.id).find((entry) => entry.user === user)
      return serializeMembership(member ?? addMember(pack, user, 'parent'))
    }),

    defineRoute('post', '/packs/{packId}/code', ({ path, token }) => {
      const { pack } = backend.getLeadingMember(token, path.packId)
      pack.replacedCodes.push(pack.invite.code)
      pack.invite = { code: generateCode(), codeVersion: pack.invite.codeVersion + 1 }
      backend.publishPackChange(path.packId, 'members')
      return pack.invite
    }),
  ]
}

function serializeMembership({ dens, id, pack, role }: FakeMember): Membership {
  return { id, pack: pack.profile, role, dens, invite: role === 'parent' ? null : pack.invite }
}

function generateCode(): string {
  const pickCharacter = (): string => CODE_ALPHABET.charAt(Math.random() * CODE_ALPHABET.length)
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('')
}
