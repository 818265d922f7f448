import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { CachedFeed } from '../../api/feed'
import { signedOut } from '../appActions'
import { membershipsReceived } from '../packs/packsSlice'

/** The last feed of each pack, by pack id. */
const initialState: Record<string, CachedFeed> = {}

export const feedsSlice = createSlice({
  name: 'feeds',
  initialState,
  reducers: {
    feedReceived(state, { payload }: PayloadAction<{ packId: string; cachedFeed: CachedFeed }>) {
      state[payload.packId] = payload.cachedFeed
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState)
    builder.addCase(membershipsReceived, (state, { payload: memberships }) => {
      for (const packId of Object.keys(state)) {
        if (!memberships.some(({ pack }) => pack.id === packId)) {
          delete state[packId]
        }
      }
    })
  },
})

export const { feedReceived } = feedsSlice.actions
