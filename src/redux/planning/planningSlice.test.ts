import { createFakeCredential } from '../../../dev/fakeApi/createFakeApi'
import { buildMeeting } from '../../../test/support/records'
import { createTestServices } from '../../../test/support/testServices'
import { flushStore, openLeaderStore } from '../../../test/support/testStore'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import { selectActiveMembership } from '../packs/packSelectors'
import { membershipsReceived } from '../packs/packsSlice'
import { signIn, signOut } from '../session/sessionThunks'
import { syncPack } from '../sync/syncPack'
import { selectRecords, selectUnsentCount } from './planningSelectors'
import { editMade } from './planningSlice'
import { deleteWithUndo, saveChanges } from './planningThunks'

const meeting = buildMeeting({ notes: 'Synced note' })

async function openStoreWithSyncedMeeting() {
  const services = createTestServices()
  const { packId, store } = await openLeaderStore(services)
  store.dispatch(saveChanges([buildCreate('meeting', meeting)]))
  await store.dispatch(syncPack(packId))
  async function readStoredText() {
    await flushStore(store)
    return [...services.storage.values.values()].join()
  }
  return { packId, readStoredText, services, store }
}

test('a delete is hidden but not queued while it can be undone', async () => {
  const { store } = await openStoreWithSyncedMeeting()

  store.dispatch(deleteWithUndo('meeting', [meeting], 'Deleted'))

  expect(selectRecords(store.getState(), 'meeting')).toEqual([])
  expect(selectUnsentCount(store.getState())).toBe(0)
})

test('signing out clears pack records and keeps local ones', async () => {
  const { readStoredText, store } = await openStoreWithSyncedMeeting()
  const localMeeting = buildMeeting()
  store.dispatch(editMade({ packId: null, changes: [buildCreate('meeting', localMeeting)] }))

  await store.dispatch(signOut())

  expect(await readStoredText()).not.toContain('Synced note')
  expect(selectRecords(store.getState(), 'meeting')).toEqual([localMeeting])
})

test('signing in as another user clears pack records', async () => {
  const { readStoredText, services, store } = await openStoreWithSyncedMeeting()
  services.identity.requestCredential = (provider) => createFakeCredential(provider, 'Sam Rivera')

  await store.dispatch(signIn('google'))

  expect(await readStoredText()).not.toContain('Synced note')
})

test('a demotion clears leader data except unsent text', async () => {
  const { readStoredText, store } = await openStoreWithSyncedMeeting()
  store.dispatch(saveChanges([buildUpdate('meeting', meeting, { notes: 'Unsent note' })]))

  store.dispatch(
    membershipsReceived([{ ...selectActiveMembership(store.getState()), role: 'parent' }]),
  )

  expect(await readStoredText()).not.toContain('Synced note')
  expect(await readStoredText()).toContain('Unsent note')
})

test('edits made with an expired session are sent after signing in again', async () => {
  const { packId, services, store } = await openStoreWithSyncedMeeting()
  await services.tokenStorage.writeToken('revoked')
  store.dispatch(saveChanges([buildUpdate('meeting', meeting, { title: 'Derby' })]))
  await store.dispatch(syncPack(packId))
  expect(store.getState().session.isExpired).toBe(true)

  await store.dispatch(signIn('google'))
  await store.dispatch(syncPack(packId))

  expect(selectUnsentCount(store.getState())).toBe(0)
  expect(selectRecords(store.getState(), 'meeting')).toMatchObject([{ title: 'Derby' }])
})
