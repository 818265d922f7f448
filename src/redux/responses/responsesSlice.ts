import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit'

import { type CachedResponses, getPackResponses } from '../../api/responses'
import { type RsvpValues, upsertRsvp } from '../../domain/responses/rsvp'
import type { HouseholdRsvp } from '../../generated/api'
import { signedOut } from '../appActions'
import { membershipsReceived } from '../packs/packsSlice'
import { createPackResource, type PackResource } from '../resources/createPackResource'

export type QueuedRsvp = {
  id: string
  packId: string
  eventId: string
  /** Absent for the user's own household, whose id changes when two households are linked. */
  householdId?: string
  values: RsvpValues
  answeredAtMs: number
}

type ResponsesState = {
  /** Everyone's RSVPs and claims, for each pack that the user leads. */
  cachedByPackId: Record<string, CachedResponses>
  /** Answers that the server has not acknowledged, oldest first. */
  queuedRsvps: QueuedRsvp[]
}

export const responsesResource: PackResource<CachedResponses> = createPackResource({
  name: 'responses',
  audience: 'leaders',
  topics: ['feed', 'members', 'responses'],
  fetchValue: (http, packId, cached) => getPackResponses(http, packId, cached?.etag),
  selectCached: (state, packId) => state.responses.cachedByPackId[packId],
})

const initialState: ResponsesState = { cachedByPackId: {}, queuedRsvps: [] }

export const responsesSlice = createSlice({
  name: 'responses',
  initialState,
  reducers: {
    rsvpQueued(state, action: PayloadAction<QueuedRsvp>) {
      state.queuedRsvps = upsertRsvp(state.queuedRsvps, action.payload)
    },
    /** `rsvp` is the server's row, which differs from `queued` if a later answer takes precedence. */
    rsvpAcknowledged(
      state,
      { payload: { queued, rsvp } }: PayloadAction<{ queued: QueuedRsvp; rsvp: HouseholdRsvp }>,
    ) {
      state.queuedRsvps = state.queuedRsvps.filter(({ id }) => id !== queued.id)
      const cached = state.cachedByPackId[queued.packId]
      if (cached) {
        // Filtering the draft itself would create a proxy for every row.
        cached.responses.rsvps = upsertRsvp(current(cached.responses.rsvps), rsvp)
        delete cached.etag
      }
    },
    rsvpRejected(state, { payload: queued }: PayloadAction<QueuedRsvp>) {
      state.queuedRsvps = state.queuedRsvps.filter(({ id }) => id !== queued.id)
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState)
    builder.addCase(membershipsReceived, (state, { payload: memberships }) => {
      // A parent answers only for their own household.
      state.queuedRsvps = state.queuedRsvps.filter(({ householdId, packId }) =>
        memberships.some(
          ({ pack, role }) => pack.id === packId && (role !== 'parent' || !householdId),
        ),
      )
    })
    responsesResource.addReducers(builder, (state) => state.cachedByPackId)
  },
})

export const { rsvpAcknowledged, rsvpQueued, rsvpRejected } = responsesSlice.actions
