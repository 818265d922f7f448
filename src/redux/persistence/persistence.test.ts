import { buildMeeting } from '../../../dev/seeding/records'
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage'
import { flushStore } from '../../../test/support/flushStore'
import { createTestServices } from '../../../test/support/testServices'
import { openLeaderStore, openTestStore } from '../../../test/support/testStore'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import { selectRecords } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import { syncPack } from '../sync/syncPack'

const meeting = buildMeeting()

async function storeMeetings(meetings = [meeting]) {
  const storage = createMemoryStorage()
  const services = createTestServices({ storage })
  const store = await openTestStore(services)
  store.dispatch(saveChanges(meetings.map((record) => buildCreate('meeting', record))))
  await flushStore(store)
  return { services, storage, store }
}

async function expectFailedOpenToWriteNothing(services) {
  const valuesBefore = new Map(services.storage.values)

  await expect(openTestStore(services)).rejects.toThrow('could not be read')
  await jest.advanceTimersByTimeAsync(60_000)

  expect(services.storage.values).toEqual(valuesBefore)
}

beforeEach(() => jest.useFakeTimers())

test('records survive a restart', async () => {
  const { services } = await storeMeetings()

  expect(selectRecords((await openTestStore(services)).getState(), 'meeting')).toEqual([meeting])
})

test('a failed read leaves the stored data intact', async () => {
  const { services, storage } = await storeMeetings()
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('I/O error'))

  await expectFailedOpenToWriteNothing(services)
})

test.each(['state/planning/localTables/meeting', 'state/session', 'state/settings'])(
  'a corrupt %s leaves the stored data intact',
  async (path) => {
    const { services, storage } = await storeMeetings()
    storage.values.set(path, '{"truncated":')

    await expectFailedOpenToWriteNothing(services)
  },
)

test.each(['state/chat', 'state/chat/drafts', 'state/notifications', 'state/packs'])(
  'the app starts without a corrupt %s',
  async (path) => {
    const { services, storage, store } = await storeMeetings()
    storage.values.set(path, '{"truncated":')

    const restartedStore = await openTestStore(services)
    await flushStore(restartedStore)

    expect(restartedStore.getState()).toEqual(store.getState())
  },
)

test("a pack's corrupt rows are pulled again", async () => {
  const services = createTestServices()
  const { packId, store } = await openLeaderStore(services)
  store.dispatch(saveChanges([buildCreate('meeting', meeting)]))
  await store.dispatch(syncPack(packId))
  await flushStore(store)
  await services.storage.setMany({ [`state/planning/replicas/${packId}/tables/meeting`]: '{' })

  const restartedStore = await openTestStore(services)
  await restartedStore.dispatch(syncPack(packId))

  expect(selectRecords(restartedStore.getState(), 'meeting')).toEqual([meeting])
})

test('a corrupt cache is logged once, because it is then replaced', async () => {
  const { services, storage } = await storeMeetings()
  storage.values.set('state/chat/histories/channel', '{"truncated":')

  await flushStore(await openTestStore(services))
  await openTestStore(services)

  expect(await services.logger.readEntries()).toEqual([
    expect.stringContaining('state/chat/histories/channel'),
  ])
})

test('a write that keeps failing is logged once', async () => {
  const { services, storage, store } = await storeMeetings()
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'))

  store.dispatch(saveChanges([buildCreate('meeting', buildMeeting())]))
  await jest.advanceTimersByTimeAsync(20_000)

  expect(await services.logger.readEntries()).toEqual([expect.stringContaining('storage write')])
})

test('state from a newer version is left intact', async () => {
  const { services, storage } = await storeMeetings()
  storage.values.set('state/_persist', '{"version":999,"rehydrated":true}')

  await expectFailedOpenToWriteNothing(services)
})

test('a slow read is awaited instead of being treated as empty', async () => {
  const { services, storage } = await storeMeetings()
  const keys = await storage.getAllKeys()
  jest
    .spyOn(storage, 'getAllKeys')
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 60_000, keys)))

  const opening = openTestStore(services)
  await jest.advanceTimersByTimeAsync(60_000)

  expect(selectRecords((await opening).getState(), 'meeting')).toEqual([meeting])
})

test('a failed write is reported, then retried', async () => {
  const { services, storage, store } = await storeMeetings()
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'))

  store.dispatch(saveChanges([buildUpdate('meeting', meeting, { title: 'Derby' })]))
  await flushStore(store)
  expect(store.getState().status.hasStorageWriteFailed).toBe(true)
  await jest.advanceTimersByTimeAsync(5000)

  expect(selectRecords((await openTestStore(services)).getState(), 'meeting')[0].title).toBe(
    'Derby',
  )
})

test('an edit rewrites one page', async () => {
  const { storage, store } = await storeMeetings([
    meeting,
    ...Array.from({ length: 200 }, () => buildMeeting()),
  ])
  const setMany = jest.spyOn(storage, 'setMany')

  store.dispatch(saveChanges([buildUpdate('meeting', meeting, { title: 'Derby' })]))
  await flushStore(store)

  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
    expect.stringMatching(/meeting(\/@\d+)?$/),
  ])
})
