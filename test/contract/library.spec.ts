import type { HttpClient } from '../../src/api/httpClient'
import {
  getLibraryItem,
  getLibraryOverview,
  hideAuthor,
  rateLibraryItem,
  reportLibraryItem,
  searchLibrary,
  unhideAuthor,
  withdrawLibraryItem,
} from '../../src/api/library'
import { BUILT_IN_ITEMS } from '../../src/domain/library/builtInItems'
import { shareTestItem } from '../support/libraryItems'
import { expect, test } from './fixtures'

async function searchIds(http: HttpClient, query: string) {
  const { items } = await searchLibrary(http, { kinds: ['activity'], sort: 'rating', query })
  return items.map(({ id }) => id)
}

test('a shared item is found and read without an account', async ({ api }) => {
  const item = await shareTestItem(await api.createAdult())

  expect(await searchIds(api.createClient(), item.title.toUpperCase())).toEqual([item.id])
  expect(await getLibraryItem(api.createClient(), item.id)).toEqual(item)
})

test('an expired session still reads shared items', async ({ api }) => {
  const item = await shareTestItem(await api.createAdult())

  expect(await getLibraryItem(api.createClient('expired'), item.id)).toEqual(item)
})

test('sharing, rating and reporting require the adult confirmation', async ({ api }) => {
  const item = await shareTestItem(await api.createAdult())
  const account = await api.createAccount()
  const rejection = { status: 403, code: 'adult_confirmation_required' }

  await expect(shareTestItem(account)).rejects.toMatchObject(rejection)
  await expect(rateLibraryItem(account.http, item.id, 5)).rejects.toMatchObject(rejection)
  await expect(reportLibraryItem(account.http, item.id, 'spam')).rejects.toMatchObject(rejection)
})

test('only the author edits an item', async ({ api }) => {
  const { id } = await shareTestItem(await api.createAdult())

  await expect(shareTestItem(await api.createAdult(), { id })).rejects.toMatchObject({
    status: 403,
    code: 'author_required',
  })
})

test('a withdrawn item responds with 404', async ({ api }) => {
  const author = await api.createAdult()
  const { id } = await shareTestItem(author)

  await withdrawLibraryItem(author.http, id)

  await expect(getLibraryItem(author.http, id)).rejects.toMatchObject({ status: 404 })
})

test('a second rating by one person replaces the first', async ({ api }) => {
  const { id } = await shareTestItem(await api.createAdult())
  const { http } = await api.createAdult()
  await rateLibraryItem(http, id, 5)

  expect(await rateLibraryItem(http, id, 2)).toEqual({ itemId: id, sum: 2, count: 1, ownStars: 2 })
})

test('an author cannot rate their own item', async ({ api }) => {
  const author = await api.createAdult()
  const { id } = await shareTestItem(author)

  await expect(rateLibraryItem(author.http, id, 5)).rejects.toMatchObject({ code: 'own_item' })
})

test('the overview has the rating of a built-in item', async ({ api }) => {
  const { http } = await api.createAdult()

  const rating = await rateLibraryItem(http, BUILT_IN_ITEMS[0]!.id, 4)

  expect((await getLibraryOverview(http)).builtInRatings).toContainEqual(rating)
})

test('own items are in the overview instead of the search', async ({ api }) => {
  const author = await api.createAdult()
  const { id, title } = await shareTestItem(author)

  expect((await getLibraryOverview(author.http)).ownItems).toMatchObject([{ id }])
  expect(await searchIds(author.http, title)).toEqual([])
})

test('a hidden author is left out of searches until shown again', async ({ api }) => {
  const author = await api.createAdult()
  const { id, title } = await shareTestItem(author)
  const { http } = await api.createAdult()

  await hideAuthor(http, author.user.id)
  expect(await searchIds(http, title)).toEqual([])
  expect((await getLibraryOverview(http)).hiddenAuthors).toMatchObject([{ id: author.user.id }])

  await unhideAuthor(http, author.user.id)
  expect(await searchIds(http, title)).toEqual([id])
})
