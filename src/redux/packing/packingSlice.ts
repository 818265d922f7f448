import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { signedOut } from '../appActions'
import { feedResource } from '../feeds/feedsSlice'
import { membershipsReceived } from '../packs/packsSlice'
import type { RootState } from '../types'

const NO_ITEMS: string[] = []

/** The items that the user has packed, by event id. They never leave this phone. */
const initialState: Record<string, { items: string[]; packId: string }> = {}

export const packingSlice = createSlice({
  name: 'packing',
  initialState,
  reducers: {
    packedItemsChanged(
      state,
      action: PayloadAction<{ eventId: string; items: string[]; packId: string }>,
    ) {
      const { eventId, ...entry } = action.payload
      state[eventId] = entry
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState)
    builder.addCase(membershipsReceived, (state, { payload: memberships }) => {
      for (const [eventId, { packId }] of Object.entries(state)) {
        if (!memberships.some(({ pack }) => pack.id === packId)) {
          delete state[eventId]
        }
      }
    })
    builder.addCase(feedResource.received, (state, { payload }) => {
      const eventIds = new Set(payload.value.feed.events.map(({ id }) => id))
      for (const [eventId, { packId }] of Object.entries(state)) {
        if (packId === payload.packId && !eventIds.has(eventId)) {
          delete state[eventId]
        }
      }
    })
  },
})

export const { packedItemsChanged } = packingSlice.actions

/** May include items that a leader has since removed from the list. */
export function selectPackedItems(state: RootState, eventId: string): string[] {
  return state.packing[eventId]?.items ?? NO_ITEMS
}
