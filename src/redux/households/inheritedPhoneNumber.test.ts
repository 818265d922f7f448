import { createUnregisteredHousehold } from '../../../dev/seeding/households'
import { TestApi } from '../../../dev/seeding/TestApi'
import { createTestServices } from '../../../test/support/testServices'
import { openTestStore } from '../../../test/support/testStore'
import { confirmAdult, signIn } from '../account/sessionThunks'
import { joinPack, linkOwnHousehold, updateOwnPhoneNumber } from '../memberships/packThunks'

const PHONE_NUMBER = '612-555-0142'

async function openInvitedStore() {
  const api = new TestApi()
  const leader = await api.createLeader()
  const { familyCode } = await createUnregisteredHousehold(leader, { phoneNumber: PHONE_NUMBER })
  const store = await openTestStore(createTestServices(api.connection))
  await store.dispatch(signIn('google'))
  await store.dispatch(confirmAdult())
  return { code: leader.inviteCode, familyCode, packId: leader.packId, store }
}

test('an adult who joins with the family code is told the inherited number', async () => {
  const { code, familyCode, store } = await openInvitedStore()

  await store.dispatch(joinPack({ code, familyCode }))

  expect(store.getState().toast).toContain(PHONE_NUMBER)
})

test('a member who is linked later is told the inherited number', async () => {
  const { code, familyCode, packId, store } = await openInvitedStore()
  await store.dispatch(joinPack({ code }))

  await store.dispatch(linkOwnHousehold(packId, familyCode))

  expect(store.getState().toast).toContain(PHONE_NUMBER)
})

test('a number that the member enters shows no notice', async () => {
  const { code, packId, store } = await openInvitedStore()
  await store.dispatch(joinPack({ code }))

  await store.dispatch(updateOwnPhoneNumber(packId, PHONE_NUMBER))

  expect(store.getState().toast).toBeNull()
})
