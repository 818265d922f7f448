import { v4 as createUuid } from 'uuid'

import { SESSION_EXPIRED_CLOSE_CODE } from '../../../src/api/SocketClient'
import { hashIdParts } from '../../../src/domain/records/deriveId'
import type { User } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, type FakeMember, rejectRequest } from '../FakeBackend'

export function createAccountRoutes(backend: FakeBackend): Route[] {
  function revokeSessions(user: User, keptToken?: string): void {
    for (const [token, tokenUser] of backend.usersByToken) {
      if (tokenUser === user && token !== keptToken) {
        backend.usersByToken.delete(token)
      }
    }
    for (const socket of backend.sockets) {
      if (!backend.usersByToken.has(socket.token)) {
        backend.sockets.delete(socket)
        queueMicrotask(() => socket.handlers.onClose(SESSION_EXPIRED_CLOSE_CODE))
      }
    }
  }

  function isLastLeader({ pack, role }: FakeMember): boolean {
    const members = backend.listMembers(pack.profile.id)
    return role === 'leader' && members.filter((member) => member.role === 'leader').length === 1
  }

  return [
    defineRoute('get', '/health', () => undefined),

    defineRoute('post', '/auth/session', ({ body }) => {
      const login = `${body.provider}:${body.identityToken}`
      const user: User = backend.usersByLogin.get(login) ?? {
        id: createUuid(),
        displayName: body.displayName ?? '',
        language: 'en',
        adultConfirmedAt: null,
        identityHash: hashIdParts([body.provider, body.identityToken]),
      }
      const token = createUuid()
      backend.usersByLogin.set(login, user)
      backend.usersByToken.set(token, user)
      return { token, user }
    }),

    defineRoute('delete', '/auth/session', ({ token }) => {
      backend.getUser(token)
      backend.usersByToken.delete(token)
    }),

    defineRoute('delete', '/auth/other-sessions', ({ token }) =>
      revokeSessions(backend.getUser(token), token),
    ),

    defineRoute('delete', '/me/account', ({ token }) => {
      const user = backend.getUser(token)
      const memberships = [...backend.members].filter((member) => member.user === user)
      if (memberships.some(isLastLeader)) {
        rejectRequest(409, 'last_leader')
      }
      memberships.forEach((member) => backend.members.delete(member))
      for (const [userToken, tokenUser] of backend.usersByToken) {
        if (tokenUser === user) {
          backend.deletedAccountTokens.add(userToken)
        }
      }
      revokeSessions(user)
      for (const [login, loginUser] of backend.usersByLogin) {
        if (loginUser === user) {
          backend.usersByLogin.delete(login)
        }
      }
    }),

    defineRoute('get', '/me', ({ token }) => backend.getUser(token)),

    defineRoute('put', '/me', ({ body, token }) => {
      const user = Object.assign(backend.getUser(token), body)
      for (const { pack } of [...backend.members].filter((member) => member.user === user)) {
        backend.publishPackChange(pack.profile.id, 'members')
      }
      return user
    }),

    defineRoute('put', '/me/language', ({ body, token }) => {
      const user = Object.assign(backend.getUser(token), body)
      backend.publishEvent([user], { event: 'notification:update', payload: {} })
      return user
    }),

    defineRoute('post', '/me/adult-confirmation', ({ token }) => {
      const user = backend.getUser(token)
      user.adultConfirmedAt ??= new Date().toISOString()
      return user
    }),
  ]
}
