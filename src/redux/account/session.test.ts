import { openColeaderStore } from '../../../test/support/openColeaderStore'
import { createTestServices } from '../../../test/support/testServices'
import { openLeaderStore } from '../../../test/support/testStore'
import { deleteAccount, deleteOtherSessions } from '../../api/accounts'
import { openStore, setForeground } from '../store'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

test("deleting the account on another phone clears this phone's pack data", async () => {
  const { coleader, packId, store } = await openColeaderStore()

  await deleteAccount(coleader.http)
  await jest.advanceTimersByTimeAsync(0)

  expect(store.getState().session.user).toBeNull()
  expect(JSON.stringify(store.getState())).not.toContain(packId)
})

test('a phone that was in the background clears it on its return', async () => {
  const { coleader, packId, store } = await openColeaderStore()
  await store.dispatch(setForeground(false))
  await jest.advanceTimersByTimeAsync(0)
  await deleteAccount(coleader.http)

  await store.dispatch(setForeground(true))
  await jest.advanceTimersByTimeAsync(0)

  expect(JSON.stringify(store.getState())).not.toContain(packId)
})

test('a revoked session keeps the pack data', async () => {
  const { coleader, packId, store } = await openColeaderStore()

  await deleteOtherSessions(coleader.http)
  await jest.advanceTimersByTimeAsync(0)

  expect(store.getState().session.isExpired).toBe(true)
  expect(store.getState().feeds).toHaveProperty(packId)
})

test('a store that is closed while it reads the token opens no socket', async () => {
  const services = createTestServices()
  await openLeaderStore(services)
  const openSocket = jest.fn(services.openSocket)
  const token = Promise.withResolvers<string>()
  const tokenStorage = { ...services.tokenStorage, readToken: () => token.promise }
  const { closeStore } = await openStore({ ...services, openSocket, tokenStorage })
  await jest.advanceTimersByTimeAsync(0)

  closeStore()
  token.resolve('token')
  await jest.advanceTimersByTimeAsync(0)

  expect(openSocket).not.toHaveBeenCalled()
})
