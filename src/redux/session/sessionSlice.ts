import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { User } from '../../generated/api'
import { signedOut } from '../appActions'

type SessionState = {
  user: User | null
  isExpired: boolean
  /** The server has not confirmed this phone's language since the sign-in or the last change. */
  isLanguageUnsent: boolean
}

const initialState: SessionState = { user: null, isExpired: false, isLanguageUnsent: false }

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<User>) => ({ ...initialState, user: action.payload }),
    languageQueued(state) {
      state.isLanguageUnsent = state.user !== null
    },
    languageSent(state) {
      state.isLanguageUnsent = false
    },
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

export const { languageQueued, languageSent, profileReceived, sessionExpired, signedIn } =
  sessionSlice.actions
export const { selectHasSession, selectIsConfirmedAdult, selectUser } = sessionSlice.selectors
