import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { REHYDRATE, type RehydrateAction } from 'redux-persist'

import { profileReceived } from '../session/sessionSlice'

/** Conditions of this run of the app. Not persisted. */
type StatusState = {
  storageRead: 'failed' | 'pending' | 'succeeded'
  hasStorageWriteFailed: boolean
  hasNetwork: boolean
  isServerReachable: boolean
  isSocketConnected: boolean
  isForeground: boolean
  /** The server rejects this app's API version. */
  isUpdateRequired: boolean
  /** The keys of the background tasks whose last run failed. */
  failedTaskKeys: string[]
}

const initialState: StatusState = {
  storageRead: 'pending',
  hasStorageWriteFailed: false,
  hasNetwork: true,
  isServerReachable: true,
  isSocketConnected: false,
  isForeground: true,
  isUpdateRequired: false,
  failedTaskKeys: [],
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
    taskStatusChanged(state, { payload }: PayloadAction<{ key: string; hasFailed: boolean }>) {
      const otherKeys = state.failedTaskKeys.filter((key) => key !== payload.key)
      state.failedTaskKeys = payload.hasFailed ? [...otherKeys, payload.key] : otherKeys
    },
    updateRequired(state) {
      state.isUpdateRequired = true
    },
  },
  extraReducers: (builder) => {
    builder.addCase(profileReceived, (state) => {
      state.isUpdateRequired = false
    })
    builder.addCase<typeof REHYDRATE, RehydrateAction>(REHYDRATE, (state, action) => {
      state.storageRead = action.err ? 'failed' : 'succeeded'
    })
  },
  selectors: {
    selectIsOffline: (state) =>
      !state.hasNetwork || !state.isServerReachable || state.isUpdateRequired,
  },
})

export const {
  foregroundChanged,
  networkChanged,
  reachabilityChanged,
  socketConnectionChanged,
  storageWriteSettled,
  taskStatusChanged,
  updateRequired,
} = statusSlice.actions
export const { selectIsOffline } = statusSlice.selectors
