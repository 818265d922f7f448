import { useMemo } from 'react'

import { sortBy } from '../../domain/collections'
import { BUILT_IN_ITEMS } from '../../domain/library/builtInItems'
import type { Listing } from '../../domain/library/items'
import {
  filterItems,
  type ItemFilter,
  mergeListings,
  removeDuplicates,
  sortListings,
} from '../../domain/library/search'
import { matchesQuery } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectOwnItems } from '../../redux/library/librarySelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useLibraryOverview } from './useLibraryOverview'
import { type SharedPages, useSharedPages } from './useSharedPages'

/** Lists own items, then built-in and shared ones. Offline, opened items replace the pages. */
export function useListings(filter: ItemFilter): { listings: Listing[]; pages: SharedPages } {
  const library = useAppSelector((state) => state.library)
  const ownItems = useAppSelector(selectOwnItems)
  const isOffline = useAppSelector(selectIsOffline)
  const pages = useSharedPages(filter, !isOffline)
  const usesCache = isOffline || pages.errorMessage !== undefined
  const hasMore = !usesCache && pages.nextOffset !== null
  useLibraryOverview()

  const listings = useMemo(() => {
    const { cachedItems, hiddenAuthors, ownListings, ratings, removedItemIds } = library
    const addRatings = (items: readonly Listing[]): Listing[] =>
      items.map((item) => ({ ...item, rating: ratings[item.id] ?? item.rating }))
    const ownMatches = filterItems([...ownItems.values(), ...ownListings], filter)
    const localItems = [...BUILT_IN_ITEMS, ...(usesCache ? Object.values(cachedItems) : [])]
    const localMatches = sortBy(filterItems(localItems, filter), ({ title }) =>
      matchesQuery(title, filter.query ?? '') ? 0 : 1,
    )
    const sharedListings = pages.listings.filter(({ id }) => !removedItemIds.includes(id))
    const loadedPages = { listings: addRatings(sharedListings), hasMore }
    return removeDuplicates([
      ...sortListings(addRatings(removeDuplicates(ownMatches)), filter.sort),
      ...mergeListings(addRatings(localMatches), loadedPages, filter.sort),
    ]).filter(({ author }) => !hiddenAuthors.some(({ id }) => id === author?.id))
  }, [filter, hasMore, library, ownItems, pages.listings, usesCache])

  return { listings, pages }
}
