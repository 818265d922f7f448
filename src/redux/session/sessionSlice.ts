import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { User } from '../../generated/api'
import { signedOut } from '../appActions'

type SessionState = { user: User | null; isExpired: boolean }

const initialState: SessionState = { user: null, isExpired: false }

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<User>) => ({ user: action.payload, isExpired: false }),
    profileReceived(state, action: PayloadAction<User>) {
      if (state.user?.id === action.payload.id) {
        state.user = action.payload
      }
    },
    sessionExpired(state) {
      state.isExpired = state.user !== null
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState)
  },
  selectors: {
    selectUser: (state) => state.user,
    selectHasSession: (state) => state.user !== null && !state.isExpired,
    selectIsConfirmedAdult: (state) => Boolean(state.user?.adultConfirmedAt),
  },
})

export const { profileReceived, sessionExpired, signedIn } = sessionSlice.actions
export const { selectHasSession, selectIsConfirmedAdult, selectUser } = sessionSlice.selectors
