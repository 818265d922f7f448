import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { HouseholdKey } from '../../api/households'
import { getNotices } from '../../api/notices'
import type { PackNotices, ToldMarksInputRequest } from '../../generated/api'
import { signedOut } from '../appActions'
import { membershipsReceived } from '../packs/packsSlice'
import { createPackResource, type PackResource } from '../resources/createPackResource'

// An evicted id is only reported once more.
const MAX_SEEN_ID_COUNT = 500

/** `id` is that of a notice, an announcement or a notification. */
export type Receipt = { id: string; packId: string }
/** `noticeIds` may hold change keys. */
export type QueuedMark = HouseholdKey & ToldMarksInputRequest & { id: string }

type NoticesState = {
  cachedByPackId: Record<string, PackNotices>
  /** What has been on this phone's screen, oldest first. */
  seenIds: string[]
  unsentReceipts: Receipt[]
  queuedMarks: QueuedMark[]
}

export const noticesResource: PackResource<PackNotices> = createPackResource({
  name: 'notices',
  audience: 'leaders',
  // A receipt counts for the household that its member is in now.
  topics: ['members', 'notices'],
  fetchValue: getNotices,
  selectCached: (state, packId) => state.notices.cachedByPackId[packId],
})

const initialState: NoticesState = {
  cachedByPackId: {},
  seenIds: [],
  unsentReceipts: [],
  queuedMarks: [],
}

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeSeen(state, { payload: receipt }: PayloadAction<Receipt>) {
      if (!state.seenIds.includes(receipt.id)) {
        state.seenIds = [...state.seenIds, receipt.id].slice(-MAX_SEEN_ID_COUNT)
        state.unsentReceipts.push(receipt)
      }
    },
    receiptsSettled(state, { payload: ids }: PayloadAction<string[]>) {
      state.unsentReceipts = state.unsentReceipts.filter(({ id }) => !ids.includes(id))
    },
    markQueued(state, action: PayloadAction<QueuedMark>) {
      state.queuedMarks.push(action.payload)
    },
    markSettled(state, action: PayloadAction<string>) {
      state.queuedMarks = state.queuedMarks.filter(({ id }) => id !== action.payload)
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState)
    builder.addCase(membershipsReceived, (state, { payload: memberships }) => {
      const ledPackIds = memberships
        .filter(({ role }) => role !== 'parent')
        .map(({ pack }) => pack.id)
      state.queuedMarks = state.queuedMarks.filter(({ packId }) => ledPackIds.includes(packId))
    })
    noticesResource.addReducers(builder, (state) => state.cachedByPackId)
  },
})

export const { markQueued, markSettled, noticeSeen, receiptsSettled } = noticesSlice.actions
