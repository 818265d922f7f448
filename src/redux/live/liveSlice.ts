import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { MeetingRun } from '../../generated/api'

/** A run and its award checkmarks, which are never saved as records. */
type Practice = { run: MeetingRun; givenByAwardId: Record<string, boolean> }

type LiveState = {
  /** The server's clock minus this phone's. */
  clockOffsetMs: number
  practice: Practice | null
}

/** Epoch milliseconds. The server read its clock between the phone's two readings. */
type ClockSample = { requestedAt: number; respondedAt: number; serverTime: number }

const initialState: LiveState = { clockOffsetMs: 0, practice: null }

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    /** Moves the offset only as far as the sample proves, so a slow response does not distort it. */
    clockSampled(state, { payload }: PayloadAction<ClockSample>) {
      const minOffsetMs = payload.serverTime - payload.respondedAt
      const maxOffsetMs = payload.serverTime - payload.requestedAt
      state.clockOffsetMs = Math.min(Math.max(state.clockOffsetMs, minOffsetMs), maxOffsetMs)
    },
    practiceAwardsChecked(
      { practice },
      { payload }: PayloadAction<{ awardIds: readonly string[]; given: boolean }>,
    ) {
      if (practice) {
        payload.awardIds.forEach((id) => (practice.givenByAwardId[id] = payload.given))
      }
    },
    practiceEnded(state) {
      state.practice = null
    },
    practiceRunChanged(state, { payload: run }: PayloadAction<MeetingRun>) {
      state.practice = { givenByAwardId: state.practice?.givenByAwardId ?? {}, run }
    },
  },
})

export const { clockSampled, practiceAwardsChecked, practiceEnded, practiceRunChanged } =
  liveSlice.actions
