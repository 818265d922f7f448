import type { ItemKind } from '../../generated/api'
import { groupBy, sortBy } from '../collections'
import { normalizeText } from '../text'
import type { ItemContent, Listing } from './items'

export type ItemFilter = {
  kinds: ItemKind[]
  sort: 'newest' | 'rating'
  query?: string
  tag?: string
  noSupplies?: boolean
}

/** A listing is searched without the body and blocks that it lacks. */
type SearchableItem = Listing & Partial<ItemContent>

// Whitespace, punctuation, symbols and emoji.
const WORD_SEPARATOR = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2000-\u2bff\ud800-\udfff]+/
// The server's ranking, which averages in two 3-star ratings.
const PRIOR_RATING = { sum: 6, count: 2 }

const searchTextByItem = new WeakMap<SearchableItem, string>()

export function splitWords(text: string): string[] {
  return normalizeText(text).split(WORD_SEPARATOR).filter(Boolean)
}

/** Applies the server's rule: each word of the query begins some word of the item. */
export function filterItems<Item extends SearchableItem>(
  items: readonly Item[],
  { kinds, noSupplies, query = '', tag }: ItemFilter,
): Item[] {
  const words = splitWords(query)
  return items.filter(
    (item) =>
      kinds.includes(item.kind) &&
      (!tag || item.tags.includes(tag)) &&
      (!noSupplies || item.supplies.length === 0) &&
      words.every((word) => getSearchText(item).includes(` ${word}`)),
  )
}

/** A stable sort, so listings with equal ratings keep their order. */
export function sortListings<Item extends Listing>(
  listings: readonly Item[],
  sort: ItemFilter['sort'],
): Item[] {
  return sortBy(listings, (listing) =>
    sort === 'rating' ? -calculateScore(listing) : -Date.parse(listing.createdAt),
  )
}

/**
 * Sorts the phone's listings into the server's. While pages remain, it omits those that sort after
 * the last loaded one, so that the next page only appends to the list.
 */
export function mergeListings(
  localListings: readonly Listing[],
  pages: { listings: readonly Listing[]; hasMore: boolean },
  sort: ItemFilter['sort'],
): Listing[] {
  const listings = sortListings([...localListings, ...pages.listings], sort)
  const lastLoaded = pages.listings.at(-1)
  return pages.hasMore && lastLoaded
    ? listings.slice(0, listings.indexOf(lastLoaded) + 1)
    : listings
}

/** Keeps the first listing with each id. */
export function removeDuplicates(listings: readonly Listing[]): Listing[] {
  return [...groupBy(listings, ({ id }) => id).values()].flatMap((group) => group.slice(0, 1))
}

function calculateScore({ rating }: Listing): number {
  return ((rating?.sum ?? 0) + PRIOR_RATING.sum) / ((rating?.count ?? 0) + PRIOR_RATING.count)
}

function getSearchText(item: SearchableItem): string {
  let searchText = searchTextByItem.get(item)
  if (searchText === undefined) {
    const { blocks = [], body = '', summary, supplies, tags, title } = item
    const texts = [
      title,
      summary,
      body,
      ...tags,
      ...supplies,
      ...blocks.map((block) => block.title),
    ]
    searchText = ` ${splitWords(texts.join(' ')).join(' ')}`
    searchTextByItem.set(item, searchText)
  }
  return searchText
}
