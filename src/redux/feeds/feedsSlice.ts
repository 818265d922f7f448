import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { type CachedFeed, getFeed } from '../../api/feed'
import { pickRsvpValues, upsertRsvp } from '../../domain/responses/rsvp'
import type { FamilySheet } from '../../generated/api'
import { createPackResource, type PackResource } from '../resources/createPackResource'
import { rsvpAcknowledged } from '../responses/responsesSlice'

export const feedResource: PackResource<CachedFeed> = createPackResource({
  name: 'feed',
  audience: 'members',
  // Linking or unlinking households changes whose RSVPs the feed contains.
  topics: ['feed', 'members'],
  fetchValue: (http, packId, cached) => getFeed(http, packId, cached?.etag),
  selectCached: (state, packId) => state.feeds[packId],
})

/** The last feed of each pack, by pack id. */
const initialState: Record<string, CachedFeed> = {}

export const feedsSlice = createSlice({
  name: 'feeds',
  initialState,
  reducers: {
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
    builder.addCase(rsvpAcknowledged, (state, { payload: { queued, rsvp } }) => {
      const cached = state[queued.packId]
      if (cached && !queued.householdId) {
        const ownRsvp = { ...pickRsvpValues(rsvp), eventId: rsvp.eventId }
        cached.feed.rsvps = upsertRsvp(cached.feed.rsvps, ownRsvp)
        delete cached.etag
      }
    })
    feedResource.addReducers(builder, (state) => state)
  },
})

export const { sheetReceived } = feedsSlice.actions
