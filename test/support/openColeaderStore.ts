import { createFakeCredential } from '../../dev/fakeApi/createFakeApi'
import { TestApi } from '../../dev/seeding/TestApi'
import type { Services } from '../../src/global/services/Services'
import { signIn } from '../../src/redux/account/sessionThunks'
import { interceptRequests } from './interceptRequests'
import { createTestServices } from './testServices'
import { openTestStore } from './testStore'

/** Opens a co-leader's synced store, with its requests intercepted. Requires fake timers. */
export async function openColeaderStore(overrides?: Partial<Services>) {
  const api = new TestApi()
  const leader = await api.createLeader()
  const coleader = await api.createColeader(leader)
  const { httpAdapter, interceptor } = interceptRequests(api.connection)
  const services = createTestServices({ ...api.connection, httpAdapter, ...overrides })
  services.identity.requestCredential = () => createFakeCredential('google', coleader.login)
  const store = await openTestStore(services)
  await store.dispatch(signIn('google'))
  await jest.advanceTimersByTimeAsync(5000)
  return { api, coleader, interceptor, leader, packId: leader.packId, services, store }
}
