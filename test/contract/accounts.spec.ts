import { deleteSession, getProfile, updateProfile } from '../../src/api/accounts'
import { expect, test } from './fixtures'

test('a new account has its name and no adult confirmation', async ({ api }) => {
  const { http } = await api.createAccount('Sam Rivera')

  expect(await getProfile(http)).toMatchObject({
    displayName: 'Sam Rivera',
    adultConfirmedAt: null,
  })
})

test('the display name can be changed', async ({ api }) => {
  const { http } = await api.createAccount()

  await updateProfile(http, { displayName: 'Sam R.' })

  expect((await getProfile(http)).displayName).toBe('Sam R.')
})

test('signing out revokes the token', async ({ api }) => {
  const { http } = await api.createAccount()

  await deleteSession(http)

  await expect(getProfile(http)).rejects.toMatchObject({ status: 401, code: 'session_expired' })
})
