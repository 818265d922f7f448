import { createFakeApi } from '../../../dev/fakeApi/createFakeApi'
import { flushStore } from '../../../test/support/flushStore'
import { buildLibraryItem, buildRating } from '../../../test/support/libraryItems'
import { createTestServices } from '../../../test/support/testServices'
import { openLeaderStore, openTestStore } from '../../../test/support/testStore'
import { signIn } from '../account/sessionThunks'
import { signedOut } from '../appActions'
import { syncPack } from '../sync/syncPack'
import { selectHasUnsharedEdits, selectLibraryItem } from './librarySelectors'
import { MAX_CACHED_ITEMS, sharedItemReceived } from './librarySlice'
import { fetchItem, saveOwnItem, shareItem, withdrawItem } from './libraryThunks'

function buildSharedItem() {
  return { ...buildLibraryItem(), author: { id: 'a', displayName: 'Sam' }, rating: buildRating() }
}

test('an opened item survives a restart', async () => {
  const services = createTestServices()
  const store = await openTestStore(services)
  store.dispatch(sharedItemReceived(buildSharedItem()))
  await flushStore(store)

  const restartedStore = await openTestStore(services)

  expect(restartedStore.getState().library).toEqual(store.getState().library)
})

test('an item written without a pack stays after a sign-out', async () => {
  const store = await openTestStore()
  const item = buildLibraryItem()
  store.dispatch(saveOwnItem(item))

  store.dispatch(signedOut())

  expect(selectLibraryItem(store.getState(), item.id)).toEqual(item)
})

test('an item written in a pack does not pass to the next account', async () => {
  const { store } = await openLeaderStore()
  const item = buildLibraryItem()
  store.dispatch(saveOwnItem(item))

  store.dispatch(signedOut())

  expect(JSON.stringify(store.getState())).not.toContain(item.title)
})

test("an item written in a pack reaches the pack's other phones", async () => {
  const api = createFakeApi()
  const { packId, store } = await openLeaderStore(createTestServices(api))
  const item = buildLibraryItem()
  store.dispatch(saveOwnItem(item))
  await store.dispatch(syncPack(packId))

  const otherStore = await openTestStore(createTestServices(api))
  await otherStore.dispatch(signIn('google'))
  await otherStore.dispatch(syncPack(packId))

  expect(selectLibraryItem(otherStore.getState(), item.id)).toEqual(item)
})

test('a form saves only the fields that it changed', async () => {
  const store = await openTestStore()
  const shownItem = buildLibraryItem()
  store.dispatch(saveOwnItem({ ...shownItem, title: 'Bucket Toss' }))

  store.dispatch(saveOwnItem({ ...shownItem, body: 'Use two buckets.' }, shownItem))

  expect(selectLibraryItem(store.getState(), shownItem.id)).toMatchObject({
    title: 'Bucket Toss',
    body: 'Use two buckets.',
  })
})

test('a full cache evicts the least recently opened item', async () => {
  const store = await openTestStore()
  const items = Array.from({ length: MAX_CACHED_ITEMS + 1 }, buildSharedItem)

  items.forEach((item) => store.dispatch(sharedItemReceived(item)))

  expect(Object.values(store.getState().library.cachedItems)).toEqual(items.slice(1))
})

test('an item that the server no longer has leaves the cache', async () => {
  const store = await openTestStore()
  const item = buildSharedItem()
  store.dispatch(sharedItemReceived(item))

  await expect(store.dispatch(fetchItem(item.id))).rejects.toMatchObject({ status: 404 })

  expect(selectLibraryItem(store.getState(), item.id)).toBeUndefined()
})

test('withdrawing an item shared from another phone keeps its text', async () => {
  const { store } = await openLeaderStore()
  const item = buildLibraryItem()
  await store.dispatch(shareItem(item))

  await store.dispatch(withdrawItem(item))

  expect(selectLibraryItem(store.getState(), item.id)).toEqual(item)
})

test('an edit after sharing counts as unshared', async () => {
  const { store } = await openLeaderStore()
  const item = buildLibraryItem()
  await store.dispatch(shareItem(item))

  store.dispatch(saveOwnItem({ ...item, body: 'Use two buckets.' }))

  expect(selectHasUnsharedEdits(store.getState(), item.id)).toBe(true)
})
