import { sumBy } from '../../../src/domain/collections'
import { BUILT_IN_ITEMS } from '../../../src/domain/library/builtInItems'
import type { LibraryItem } from '../../../src/domain/library/items'
import { filterItems, sortListings } from '../../../src/domain/library/search'
import type { SharedItem, User } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, rejectRequest } from '../FakeBackend'

/** Responds to a search in one page, and has no moderators. */
export function createLibraryRoutes(backend: FakeBackend): Route[] {
  const items = new Map(BUILT_IN_ITEMS.map((item) => [item.id, item]))
  const ratings = new Map<string, { itemId: string; user: User; stars: number }>()
  const hiddenAuthorKeys = new Set<string>()

  function getItem(itemId: string): LibraryItem {
    return items.get(itemId) ?? rejectRequest(404, 'not_found')
  }

  function serializeItem(item: LibraryItem, user: User | undefined): SharedItem {
    const itemRatings = [...ratings.values()].filter(({ itemId }) => itemId === item.id)
    const rating = {
      itemId: item.id,
      sum: sumBy(itemRatings, ({ stars }) => stars),
      count: itemRatings.length,
      ownStars: itemRatings.find((entry) => entry.user === user)?.stars ?? null,
    }
    return { ...item, author: item.author ?? null, rating }
  }

  function listItems(user: User | undefined): SharedItem[] {
    return [...items.values()].reverse().map((item) => serializeItem(item, user))
  }

  return [
    defineRoute('get', '/library', ({ token }) => {
      const user = backend.usersByToken.get(token)
      const allItems = listItems(user)
      return {
        builtInRatings: allItems.filter(({ author }) => !author).map(({ rating }) => rating),
        ownItems: allItems.filter(({ author }) => user && author?.id === user.id),
        hiddenAuthors: [...backend.usersByLogin.values()]
          .filter(({ id }) => hiddenAuthorKeys.has(`${user?.id}/${id}`))
          .map(({ displayName, id }) => ({ id, displayName })),
      }
    }),

    defineRoute('get', '/library/items', ({ query, token }) => {
      const user = backend.usersByToken.get(token)
      const sharedItems = listItems(user).filter(
        ({ author }) =>
          author && author.id !== user?.id && !hiddenAuthorKeys.has(`${user?.id}/${author.id}`),
      )
      return { items: sortListings(filterItems(sharedItems, query), query.sort), nextOffset: null }
    }),

    defineRoute('get', '/library/items/{itemId}', ({ path, token }) =>
      serializeItem(getItem(path.itemId), backend.usersByToken.get(token)),
    ),

    defineRoute('put', '/library/items/{itemId}', ({ body, path, token }) => {
      const user = backend.getAdult(token)
      const storedItem = items.get(path.itemId)
      if (storedItem && storedItem.author?.id !== user.id) {
        rejectRequest(403, 'author_required')
      }
      const item = {
        ...body,
        id: path.itemId,
        author: { id: user.id, displayName: user.displayName },
        createdAt: storedItem?.createdAt ?? new Date().toISOString(),
      }
      items.set(item.id, item)
      return serializeItem(item, user)
    }),

    defineRoute('delete', '/library/items/{itemId}', ({ path, token }) => {
      if (backend.getAdult(token).id === items.get(path.itemId)?.author?.id) {
        items.delete(path.itemId)
        ratings.forEach(({ itemId }, key) => itemId === path.itemId && ratings.delete(key))
      }
    }),

    defineRoute('put', '/library/items/{itemId}/rating', ({ body, path, token }) => {
      const user = backend.getAdult(token)
      const item = getItem(path.itemId)
      if (item.author?.id === user.id) {
        rejectRequest(403, 'own_item')
      }
      ratings.set(`${user.id}/${item.id}`, { itemId: item.id, user, stars: body.stars })
      return serializeItem(item, user).rating
    }),

    defineRoute('put', '/library/items/{itemId}/report', ({ path, token }) => {
      backend.getAdult(token)
      getItem(path.itemId)
    }),

    defineRoute('put', '/library/hidden-authors/{authorId}', ({ path, token }) => {
      hiddenAuthorKeys.add(`${backend.getAdult(token).id}/${path.authorId}`)
    }),

    defineRoute('delete', '/library/hidden-authors/{authorId}', ({ path, token }) => {
      hiddenAuthorKeys.delete(`${backend.getAdult(token).id}/${path.authorId}`)
    }),
  ]
}
