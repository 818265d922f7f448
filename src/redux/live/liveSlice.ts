import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { LiveRun } from '../../domain/live/liveRun'

/** The run in progress, or the last finished run, whose times the summary shows. */
type LiveState = { run: LiveRun | null }

const initialState: LiveState = { run: null }

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    runChanged: (_state, action: PayloadAction<LiveRun>) => ({ run: action.payload }),
    runDiscarded: () => initialState,
  },
})

export const { runChanged, runDiscarded } = liveSlice.actions
