import {
  deleteAccount,
  deleteOtherSessions,
  deleteSession,
  getProfile,
  updateLanguage,
  updateProfile,
} from '../../src/api/accounts'
import { SESSION_EXPIRED_CLOSE_CODE } from '../../src/api/SocketClient'
import { expect, test } from './fixtures'

test('a new account has its name and no adult confirmation', async ({ api }) => {
  const { http } = await api.createAccount('Sam Rivera')

  expect(await getProfile(http)).toMatchObject({
    displayName: 'Sam Rivera',
    adultConfirmedAt: null,
    identityHash: expect.any(String),
  })
})

test('the display name can be changed', async ({ api }) => {
  const { http } = await api.createAccount()

  await updateProfile(http, { displayName: 'Sam R.' })

  expect((await getProfile(http)).displayName).toBe('Sam R.')
})

test('the language can be changed', async ({ api }) => {
  const { http } = await api.createAccount()

  await updateLanguage(http, 'es')

  expect((await getProfile(http)).language).toBe('es')
})

test('signing out revokes the token', async ({ api }) => {
  const { http } = await api.createAccount()

  await deleteSession(http)

  await expect(getProfile(http)).rejects.toMatchObject({ status: 401, code: 'session_expired' })
})

test('signing out other devices keeps the calling session', async ({ api }) => {
  const { http, user } = await api.createAccount()

  await deleteOtherSessions(http)

  expect(await getProfile(http)).toEqual(user)
})

test('an account without an adult confirmation can be deleted', async ({ api }) => {
  const { http } = await api.createAccount()

  await deleteAccount(http)

  await expect(getProfile(http)).rejects.toMatchObject({ status: 401, code: 'account_deleted' })
})

test('deleting an account closes its socket', async ({ api }) => {
  const parent = await api.createParent(await api.createLeader())
  const { closeCode } = await api.openSocket(parent)

  await deleteAccount(parent.http)

  expect(await closeCode).toBe(SESSION_EXPIRED_CLOSE_CODE)
})

test('the last leader cannot delete the account', async ({ api }) => {
  const { http } = await api.createLeader()

  await expect(deleteAccount(http)).rejects.toMatchObject({ status: 409, code: 'last_leader' })
})
