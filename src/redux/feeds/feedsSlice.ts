import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { CachedFeed } from '../../api/feed'
import { pickRsvpValues, upsertRsvp } from '../../domain/responses/rsvp'
import type { FamilySheet } from '../../generated/api'
import { signedOut } from '../appActions'
import { membershipsReceived } from '../packs/packsSlice'
import { rsvpAcknowledged } from '../responses/responsesSlice'

/** The last feed of each pack, by pack id. */
const initialState: Record<string, CachedFeed> = {}

export const feedsSlice = createSlice({
  name: 'feeds',
  initialState,
  reducers: {
    feedReceived(state, { payload }: PayloadAction<{ packId: string; cachedFeed: CachedFeed }>) {
      state[payload.packId] = payload.cachedFeed
    },
    sheetReceived(state, { payload: sheet }: PayloadAction<FamilySheet>) {
      for (const cached of Object.values(state)) {
        const index = cached.feed.sheets.findIndex(({ id }) => id === sheet.id)
        if (index >= 0) {
          cached.feed.sheets[index] = sheet
          delete cached.etag
        }
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState)
    builder.addCase(rsvpAcknowledged, (state, { payload: { queued, rsvp } }) => {
      const cached = state[queued.packId]
      if (cached && !queued.householdId) {
        const ownRsvp = { ...pickRsvpValues(rsvp), eventId: rsvp.eventId }
        cached.feed.rsvps = upsertRsvp(cached.feed.rsvps, ownRsvp)
        delete cached.etag
      }
    })
    builder.addCase(membershipsReceived, (state, { payload: memberships }) => {
      for (const packId of Object.keys(state)) {
        if (!memberships.some(({ pack }) => pack.id === packId)) {
          delete state[packId]
        }
      }
    })
  },
})

export const { feedReceived, sheetReceived } = feedsSlice.actions
