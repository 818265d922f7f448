import { PACK_INPUT } from '../../dev/seeding/TestApi'
import { confirmAdult, signIn } from '../../src/redux/account/sessionThunks'
import { createPack } from '../../src/redux/memberships/packThunks'
import { openStore } from '../../src/redux/store'
import { createTestServices } from './testServices'

const closeFunctions: (() => void)[] = []

afterEach(() => closeFunctions.splice(0).forEach((closeStore) => closeStore()))

/** Opens a store that is closed after the Jest test. Reusing `services` simulates a restart. */
export async function openTestStore(services = createTestServices()) {
  const { closeStore, store } = await openStore(services)
  closeFunctions.push(closeStore)
  return store
}

/** Opens a store whose user leads a new pack on the fake API. */
export async function openLeaderStore(services = createTestServices()) {
  const store = await openTestStore(services)
  await store.dispatch(signIn('google'))
  await store.dispatch(confirmAdult())
  const { pack } = await store.dispatch(createPack(PACK_INPUT))
  return { store, packId: pack.id }
}
