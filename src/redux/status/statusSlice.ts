import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { REHYDRATE, type RehydrateAction } from 'redux-persist'

/** Conditions of this run of the app. Not persisted. */
type StatusState = {
  storageRead: 'failed' | 'pending' | 'succeeded'
  hasStorageWriteFailed: boolean
  hasNetwork: boolean
  isServerReachable: boolean
  isSocketConnected: boolean
  isForeground: boolean
}

const initialState: StatusState = {
  storageRead: 'pending',
  hasStorageWriteFailed: false,
  hasNetwork: true,
  isServerReachable: true,
  isSocketConnected: false,
  isForeground: true,
}

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload
    },
    networkChanged(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload
    },
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload
    },
    socketConnectionChanged(state, action: PayloadAction<boolean>) {
      state.isSocketConnected = action.payload
    },
    storageWriteSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasStorageWriteFailed = action.payload.hasFailed
    },
  },
  extraReducers: (builder) => {
    builder.addCase<typeof REHYDRATE, RehydrateAction>(REHYDRATE, (state, action) => {
      state.storageRead = action.err ? 'failed' : 'succeeded'
    })
  },
  selectors: {
    selectIsOffline: (state) => !state.hasNetwork || !state.isServerReachable,
  },
})

export const {
  foregroundChanged,
  networkChanged,
  reachabilityChanged,
  socketConnectionChanged,
  storageWriteSettled,
} = statusSlice.actions
export const { selectIsOffline } = statusSlice.selectors
