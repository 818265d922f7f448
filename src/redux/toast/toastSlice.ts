import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { undoableEditMade } from '../planning/planningSlice'

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as string | null,
  reducers: {
    toastShown: (_state, action: PayloadAction<string>) => action.payload,
    toastDismissed: () => null,
  },
  extraReducers: (builder) => {
    builder.addCase(undoableEditMade, () => null)
  },
})

export const { toastDismissed, toastShown } = toastSlice.actions
