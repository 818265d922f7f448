import { v4 as createUuid } from 'uuid'

import { defineRoute, type Route } from '../defineRoute'
import type { FakeBackend } from '../FakeBackend'

export function createAccountRoutes(backend: FakeBackend): Route[] {
  return [
    defineRoute('get', '/health', () => undefined),

    defineRoute('post', '/auth/session', ({ body }) => {
      const login = `${body.provider}:${body.identityToken}`
      const user = backend.usersByLogin.get(login) ?? {
        id: createUuid(),
        displayName: body.displayName ?? '',
        adultConfirmedAt: null,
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

    defineRoute('get', '/me', ({ token }) => backend.getUser(token)),

    defineRoute('put', '/me', ({ body, token }) => Object.assign(backend.getUser(token), body)),

    defineRoute('post', '/me/adult-confirmation', ({ token }) => {
      const user = backend.getUser(token)
      user.adultConfirmedAt ??= new Date().toISOString()
      return user
    }),
  ]
}
