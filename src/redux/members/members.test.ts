import { buildEvent } from '../../../dev/seeding/records'
import { openColeaderStore } from '../../../test/support/openColeaderStore'
import { openLeaderStore } from '../../../test/support/testStore'
import { buildCreate } from '../../domain/records/changes'
import { deletePack } from '../memberships/packThunks'
import { selectMemberships } from '../packs/packSelectors'
import { membershipsReceived } from '../packs/packsSlice'
import { saveWithUndo } from '../planning/planningThunks'
import { selectMembers } from './memberSelectors'
import { membersResource } from './membersSlice'
import { changeMemberRole } from './memberThunks'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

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

test('stepping down first pushes an edit that can still be undone', async () => {
  const { packId, store } = await openColeaderStore()
  const [membership] = selectMemberships(store.getState())
  store.dispatch(saveWithUndo([buildCreate('event', buildEvent())], 'Event added'))

  await store.dispatch(changeMemberRole({ memberId: membership!.id, packId }, 'parent'))

  expect(store.getState().planning.failures).toEqual([])
})
