import { openLeaderStore } from '../../../test/support/testStore'
import { deletePack } from '../memberships/packThunks'
import { selectMemberships } from '../packs/packSelectors'
import { membershipsReceived } from '../packs/packsSlice'
import { selectMembers } from './memberSelectors'
import { membersResource } from './membersSlice'

test('a demotion clears the member list', async () => {
  const { packId, store } = await openLeaderStore()
  await store.dispatch(membersResource.refresh(packId))
  const [membership] = selectMemberships(store.getState())
  expect(selectMembers(store.getState(), packId)).toHaveLength(1)

  store.dispatch(membershipsReceived([{ ...membership!, role: 'parent' }]))

  expect(selectMembers(store.getState(), packId)).toEqual([])
})

test('a membership that ended elsewhere is queued for a notice', async () => {
  const { packId, store } = await openLeaderStore()

  store.dispatch(membershipsReceived([]))

  expect(store.getState().packs.endedPacks).toMatchObject([{ id: packId }])
})

test('deleting a pack on this phone queues no notice', async () => {
  const { packId, store } = await openLeaderStore()

  await store.dispatch(deletePack(packId))

  expect(store.getState().packs).toMatchObject({ endedPacks: [], memberships: [] })
})
