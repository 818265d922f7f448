import { flushStore } from '../../../test/support/flushStore'
import { buildLibraryItem, buildRating } from '../../../test/support/libraryItems'
import { createTestServices } from '../../../test/support/testServices'
import { openLeaderStore, openTestStore } from '../../../test/support/testStore'
import { signedOut } from '../appActions'
import { selectHasUnsharedEdits, selectLibraryItem } from './librarySelectors'
import { MAX_CACHED_ITEMS, sharedItemReceived } from './librarySlice'
import { fetchItem, saveOwnItem, shareItem, withdrawItem } from './libraryThunks'

function buildSharedItem() {
  return { ...buildLibraryItem(), author: { id: 'a', displayName: 'Sam' }, rating: buildRating() }
}

test('own and opened items survive a restart', async () => {
  const services = createTestServices()
  const store = await openTestStore(services)
  store.dispatch(saveOwnItem(buildLibraryItem()))
  store.dispatch(sharedItemReceived(buildSharedItem()))
  await flushStore(store)

  const restartedStore = await openTestStore(services)

  expect(restartedStore.getState().library).toEqual(store.getState().library)
})

test('signing out keeps only the items written on this phone', async () => {
  const store = await openTestStore()
  store.dispatch(saveOwnItem(buildLibraryItem()))
  const expected = store.getState().library
  store.dispatch(sharedItemReceived(buildSharedItem()))

  store.dispatch(signedOut())

  expect(store.getState().library).toEqual(expected)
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
