import { rejectWithStatus, rejectWithTimeout } from '../../../test/support/interceptRequests'
import { openColeaderStore } from '../../../test/support/openColeaderStore'
import { createTestServices } from '../../../test/support/testServices'
import { openTestStore } from '../../../test/support/testStore'
import { deleteOtherSessions, getProfile } from '../../api/accounts'
import { createSessionClient } from '../../api/createPushGateway'
import { signIn, signOut } from './sessionThunks'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

/** Signs out while `handleRequest` fails every request. */
async function signOutOffline(handleRequest = rejectWithTimeout) {
  const context = await openColeaderStore()
  const { api, interceptor, services, store } = context
  const signedOutToken = await services.tokenStorage.readToken()
  interceptor.handleRequest = handleRequest
  await store.dispatch(signOut())
  await jest.advanceTimersByTimeAsync(0)

  async function isAccepted(token = signedOutToken) {
    const [result] = await Promise.allSettled([
      getProfile(createSessionClient(api.connection, token)),
    ])
    return result.status === 'fulfilled'
  }

  function restoreConnection() {
    interceptor.handleRequest = interceptor.forwardRequest
  }

  return { ...context, isAccepted, restoreConnection }
}

test('an offline sign-out revokes the session when the server is reachable', async () => {
  const { isAccepted, restoreConnection } = await signOutOffline()
  expect(await isAccepted()).toBe(true)

  restoreConnection()
  await jest.advanceTimersByTimeAsync(1000)

  expect(await isAccepted()).toBe(false)
})

test('an offline sign-out revokes the session after a restart', async () => {
  const { api, isAccepted, services } = await signOutOffline()

  await openTestStore(
    createTestServices({ ...api.connection, tokenStorage: services.tokenStorage }),
  )
  await jest.advanceTimersByTimeAsync(0)

  expect(await isAccepted()).toBe(false)
})

test('a late revocation keeps the next session', async () => {
  const { isAccepted, restoreConnection, services, store } = await signOutOffline()
  restoreConnection()

  await store.dispatch(signIn('google'))
  await jest.advanceTimersByTimeAsync(1000)

  expect(await isAccepted(await services.tokenStorage.readToken())).toBe(true)
})

test('deletes the token of a session that has already ended', async () => {
  const { coleader, restoreConnection, services } = await signOutOffline()
  await deleteOtherSessions(coleader.http)

  restoreConnection()
  await jest.advanceTimersByTimeAsync(1000)

  expect(await services.tokenStorage.readSignedOutTokens()).toEqual([])
})

test.each([
  [59_000, true],
  [61_000, false],
])('a retry waits for a Retry-After of 60 s (%i ms)', async (elapsedMs, expectedAcceptance) => {
  const { isAccepted, restoreConnection } = await signOutOffline((config) =>
    rejectWithStatus(config, 429, { headers: { 'retry-after': '60' } }),
  )

  restoreConnection()
  await jest.advanceTimersByTimeAsync(elapsedMs)

  expect(await isAccepted()).toBe(expectedAcceptance)
})
