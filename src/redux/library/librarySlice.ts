import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type {
  ItemRating,
  LibraryAuthor,
  LibraryOverview,
  LibraryPage,
  SharedItem,
  SharedListing,
} from '../../generated/api'
import { appStarted, signedOut } from '../appActions'

export const MAX_CACHED_ITEMS = 100

type LibraryState = {
  /** What the account has shared, from any phone. */
  ownListings: SharedListing[]
  /** Shared items that were opened, by id, for reading offline. */
  cachedItems: Record<string, SharedItem>
  /** The keys of `cachedItems`, most recently opened first. */
  cachedItemIds: string[]
  /** The ratings of the items on this phone, by item id. */
  ratings: Record<string, ItemRating>
  hiddenAuthors: LibraryAuthor[]
  /** Items found to be withdrawn, which a list's loaded pages may still hold. */
  removedItemIds: string[]
}

const initialState: LibraryState = {
  ownListings: [],
  cachedItems: {},
  cachedItemIds: [],
  ratings: {},
  hiddenAuthors: [],
  removedItemIds: [],
}

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    overviewReceived(state, { payload }: PayloadAction<LibraryOverview>) {
      const { builtInRatings, hiddenAuthors, ownItems } = payload
      state.ownListings = ownItems
      state.hiddenAuthors = hiddenAuthors
      for (const rating of [...builtInRatings, ...ownItems.map((item) => item.rating)]) {
        state.ratings[rating.itemId] = rating
      }
    },
    pageReceived(state, { payload: page }: PayloadAction<LibraryPage>) {
      for (const { id, rating } of page.items.filter((item) => item.id in state.ratings)) {
        state.ratings[id] = rating
      }
    },
    sharedItemReceived(state, { payload: item }: PayloadAction<SharedItem>) {
      state.cachedItems[item.id] = item
      state.removedItemIds = state.removedItemIds.filter((id) => id !== item.id)
      state.ratings[item.id] = item.rating
      state.cachedItemIds = [item.id, ...state.cachedItemIds.filter((id) => id !== item.id)]
      state.cachedItemIds.slice(MAX_CACHED_ITEMS).forEach((id) => evictItem(state, id))
    },
    sharedItemRemoved(state, { payload: itemId }: PayloadAction<string>) {
      state.ownListings = state.ownListings.filter(({ id }) => id !== itemId)
      state.removedItemIds.push(itemId)
      evictItem(state, itemId)
    },
    ratingReceived(state, { payload: rating }: PayloadAction<ItemRating>) {
      state.ratings[rating.itemId] = rating
    },
    authorHidden(state, { payload: author }: PayloadAction<LibraryAuthor>) {
      state.hiddenAuthors = [...state.hiddenAuthors.filter(({ id }) => id !== author.id), author]
    },
    authorUnhidden(state, { payload: authorId }: PayloadAction<string>) {
      state.hiddenAuthors = state.hiddenAuthors.filter(({ id }) => id !== authorId)
    },
  },
  extraReducers: (builder) => {
    builder.addCase(appStarted, (state) => {
      state.removedItemIds = initialState.removedItemIds
    })
    builder.addCase(signedOut, () => initialState)
  },
})

function evictItem(state: LibraryState, itemId: string): void {
  state.cachedItemIds = state.cachedItemIds.filter((id) => id !== itemId)
  delete state.cachedItems[itemId]
  delete state.ratings[itemId]
}

export const {
  authorHidden,
  authorUnhidden,
  overviewReceived,
  pageReceived,
  ratingReceived,
  sharedItemReceived,
  sharedItemRemoved,
} = librarySlice.actions
