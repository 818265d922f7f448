import { createFakeApi } from '../../../dev/fakeApi/createFakeApi'
import { FakeBackend } from '../../../dev/fakeApi/FakeBackend'
import { buildBlock, buildMeeting } from '../../../dev/seeding/records'
import { getMemberKey, pushRecords } from '../../../dev/seeding/TestApi'
import { openSyncedPack } from '../../../test/support/sync/openSyncedPack'
import { createTestServices } from '../../../test/support/testServices'
import { openLeaderStore } from '../../../test/support/testStore'
import { removeMember } from '../../api/members'
import { deletePack } from '../../api/packs'
import { buildCreate } from '../../domain/records/changes'
import { signIn } from '../account/sessionThunks'
import { selectLocalRecordCount } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import { syncPack } from './syncPack'

const meeting = buildMeeting()
const block = buildBlock({ meetingId: meeting.id })
const CREATES = [buildCreate('meeting', meeting), buildCreate('block', block)]

function restoreEmptyPacks(backend: FakeBackend) {
  backend.packs.forEach(({ history }) => history.splice(1))
}

test('a restore is detected after the server has reused the lost revision', async () => {
  const { backend, device, leader } = await openSyncedPack(CREATES)
  const newMeeting = buildMeeting()
  restoreEmptyPacks(backend)
  await pushRecords(leader, [buildCreate('meeting', newMeeting)])

  await device.syncChanges()

  expect(device.listRecords('meeting')).toEqual([newMeeting])
})

test('the records that a restore lost can be saved again together', async () => {
  const { backend, device } = await openSyncedPack(CREATES)
  restoreEmptyPacks(backend)
  await device.syncChanges()

  device.resolveFailures('own')
  await device.syncChanges()

  expect(device.listRecords('block')).toEqual([block])
})

test('a lost record that another leader saved again is no longer a failure', async () => {
  const { backend, device, leader } = await openSyncedPack(CREATES)
  restoreEmptyPacks(backend)
  await device.syncChanges()

  await pushRecords(leader, [buildCreate('meeting', meeting)])
  await device.syncChanges()

  expect(device.failures).toMatchObject([{ change: { recordId: block.id } }])
})

test("a pack that the server lost becomes the phone's own records", async () => {
  const { backend, device } = await openSyncedPack(CREATES)
  backend.packs.clear()
  backend.members.clear()

  await device.syncChanges()

  expect(selectLocalRecordCount(device.store.getState())).toBe(2)
  expect(device.store.getState().packs.endedPacks).toMatchObject([{ isMissing: true }])
})

test('a pack is kept when the server lost its leader too, who signs in again', async () => {
  const backend = new FakeBackend()
  const { packId, store } = await openLeaderStore(createTestServices(createFakeApi(backend)))
  store.dispatch(saveChanges(CREATES))
  await store.dispatch(syncPack(packId))
  backend.usersByLogin.clear()
  backend.usersByToken.clear()
  await store.dispatch(syncPack(packId))

  await store.dispatch(signIn('google'))

  expect(selectLocalRecordCount(store.getState())).toBe(2)
})

test('a deleted pack is erased', async () => {
  const { device, leader } = await openSyncedPack(CREATES)
  await deletePack(leader.http, leader.packId)

  await device.syncChanges()

  expect(JSON.stringify(device.store.getState())).not.toContain(meeting.id)
})

test("a removed leader's phone erases the pack", async () => {
  const { device, leader } = await openSyncedPack(CREATES)
  await removeMember(leader.http, getMemberKey(device.member))

  await device.syncChanges()

  expect(JSON.stringify(device.store.getState())).not.toContain(meeting.id)
})
