import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Pack } from '../../generated/api'

export type Appearance = 'dark' | 'light' | 'system'
export type PackProfile = Pick<Pack, 'id' | 'name' | 'number' | 'timeZone'>

/** What belongs to this phone, and so survives a sign-out. */
type SettingsState = {
  appearance: Appearance
  hasCompletedWelcome: boolean
  isCueSoundEnabled: boolean
  isCueVibrationEnabled: boolean
  /** Stands in for the pack while there is none. Its id and zone are set on first launch. */
  localProfile: PackProfile
}

const initialState: SettingsState = {
  appearance: 'system',
  hasCompletedWelcome: false,
  isCueSoundEnabled: true,
  isCueVibrationEnabled: true,
  localProfile: { id: '', name: '', number: '', timeZone: 'UTC' },
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    cueSoundToggled(state) {
      state.isCueSoundEnabled = !state.isCueSoundEnabled
    },
    localProfileChanged(state, action: PayloadAction<Partial<PackProfile>>) {
      Object.assign(state.localProfile, action.payload)
    },
    welcomeCompleted(state) {
      state.hasCompletedWelcome = true
    },
  },
})

export const { cueSoundToggled, localProfileChanged, welcomeCompleted } = settingsSlice.actions
