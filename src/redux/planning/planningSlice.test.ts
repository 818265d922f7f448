import { createFakeCredential } from '../../../dev/fakeApi/createFakeApi'
import { buildBlock, buildMeeting } from '../../../dev/seeding/records'
import { buildChangePage } from '../../../test/support/changePages'
import { flushStore } from '../../../test/support/flushStore'
import { createTestServices } from '../../../test/support/testServices'
import { openLeaderStore, openTestStore } from '../../../test/support/testStore'
import { buildRecord } from '../../domain/records/buildRecord'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import { listUserText } from '../../domain/records/labels'
import { signIn, signOut } from '../account/sessionThunks'
import { selectActiveMembership } from '../packs/packSelectors'
import { membershipsReceived } from '../packs/packsSlice'
import { resolveFailures } from '../sync/resolveFailures'
import { syncPack } from '../sync/syncPack'
import { selectHasUnsentChanges, selectRecords, selectUnsentCount } from './planningSelectors'
import { editMade, pullCompleted } from './planningSlice'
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

function demoteUser(store) {
  const membership = selectActiveMembership(store.getState())
  store.dispatch(membershipsReceived([{ ...membership, role: 'parent' }]))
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

  demoteUser(store)

  expect(await readStoredText()).not.toContain('Synced note')
  expect(await readStoredText()).toContain('Unsent note')
})

test('a demotion keeps the block text of an unsent template', async () => {
  const { packId, store } = await openStoreWithSyncedMeeting()
  const template = buildRecord('template', { id: meeting.id, title: 'Games' })
  const blocks = [buildBlock({ notes: 'Two teams' })]
  store.dispatch(editMade({ packId, changes: [buildUpdate('template', template, { blocks })] }))

  demoteUser(store)

  const [{ change }] = store.getState().planning.failures
  expect(listUserText('template', change.values)).toContain('Two teams')
})

test('text saved after a demotion names the demotion as the cause', async () => {
  const { store } = await openStoreWithSyncedMeeting()
  demoteUser(store)

  store.dispatch(saveChanges([buildUpdate('meeting', meeting, { notes: 'Late note' })]))

  expect(store.getState().planning.failures).toMatchObject([{ reason: 'access_lost' }])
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

test('text for a record that was deleted under its form is kept as a failure', async () => {
  const store = await openTestStore()

  store.dispatch(saveChanges([buildUpdate('meeting', meeting, { notes: 'Bring rope' })]))

  expect(store.getState().planning.failures).toMatchObject([
    { change: { values: { notes: 'Bring rope' } }, reason: 'record_deleted' },
  ])
})

test('a new block of a deleted meeting is kept as a failure, not stored', async () => {
  const store = await openTestStore()

  store.dispatch(saveChanges([buildCreate('block', buildBlock({ title: 'Knot Relay' }))]))

  expect(selectRecords(store.getState(), 'block')).toEqual([])
  expect(store.getState().planning.failures).toMatchObject([{ label: 'Knot Relay' }])
})

test('only an edited record has unsent changes', async () => {
  const { store } = await openStoreWithSyncedMeeting()
  const newMeeting = buildMeeting()

  store.dispatch(saveChanges([buildCreate('meeting', newMeeting)]))

  expect(selectHasUnsentChanges(store.getState(), [newMeeting.id])).toBe(true)
  expect(selectHasUnsentChanges(store.getState(), [meeting.id])).toBe(false)
})

test('a demotion clears the rows that a restore listed as failures', async () => {
  const { packId, readStoredText, store } = await openStoreWithSyncedMeeting()
  const pages = [buildChangePage({}, true)]
  store.dispatch(pullCompleted({ packId, pages, rejections: [] }))
  expect(await readStoredText()).toContain('Synced note')

  demoteUser(store)

  expect(await readStoredText()).not.toContain('Synced note')
})

describe('with full storage', () => {
  async function editWithFullStorage() {
    const opened = await openStoreWithSyncedMeeting()
    const { packId, services, store } = opened
    const setMany = jest.spyOn(services.storage, 'setMany').mockRejectedValue(new Error('Full'))
    store.dispatch(saveChanges([buildUpdate('meeting', meeting, { title: 'Derby' })]))
    await store.dispatch(syncPack(packId))
    return { ...opened, freeStorage: () => setMany.mockRestore() }
  }

  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }))
  afterEach(() => jest.useRealTimers())

  test('a batch is not pushed', async () => {
    const { store } = await editWithFullStorage()

    expect(selectUnsentCount(store.getState())).toBe(1)
  })

  test('the batch is pushed once a write succeeds', async () => {
    const { freeStorage, store } = await editWithFullStorage()
    await jest.advanceTimersByTimeAsync(1000)

    freeStorage()
    await jest.advanceTimersByTimeAsync(6000)

    expect(selectUnsentCount(store.getState())).toBe(0)
  })

  test("another user's token is not stored", async () => {
    const { services, store } = await editWithFullStorage()
    const token = await services.tokenStorage.readToken()
    services.identity.requestCredential = (provider) => createFakeCredential(provider, 'Sam Rivera')

    await expect(store.dispatch(signIn('google'))).rejects.toThrow('storage write failed')

    expect(await services.tokenStorage.readToken()).toBe(token)
  })
})

describe('keeping both texts', () => {
  async function openStoreWithConflict(notes: string) {
    const { packId, store } = await openStoreWithSyncedMeeting()
    const shownMeeting = { ...meeting, notes: '' }
    store.dispatch(saveChanges([buildUpdate('meeting', shownMeeting, { notes })]))
    await store.dispatch(syncPack(packId))
    return { failure: store.getState().planning.failures[0], store }
  }

  test('twice joins them once', async () => {
    const { failure, store } = await openStoreWithConflict('Bring rope')

    store.dispatch(resolveFailures([failure], 'both'))
    store.dispatch(resolveFailures([failure], 'both'))

    expect(selectRecords(store.getState(), 'meeting')[0].notes).toBe('Synced note\n\nBring rope')
  })

  test('past the limit names the limit and keeps the failure', async () => {
    const { failure, store } = await openStoreWithConflict('x'.repeat(9990))

    store.dispatch(resolveFailures([failure], 'both'))

    expect(store.getState().toast).toContain('10,000')
    expect(store.getState().planning.failures).toEqual([failure])
  })
})
