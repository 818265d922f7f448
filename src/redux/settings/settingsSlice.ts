import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { DEFAULT_YEAR_START_MONTH } from '../../domain/dens/programYear'
import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/settings/preferences'
import type { Pack } from '../../generated/api'
import { backupRestored } from '../planning/backupActions'

export type PackProfile = Pick<Pack, 'id' | 'name' | 'number' | 'timeZone' | 'yearStartMonth'>

/** What belongs to this phone, and so survives a sign-out. */
type SettingsState = Preferences & {
  hasCompletedWelcome: boolean
  /** Stands in for the pack while there is none. Its id and zone are set on first launch. */
  localProfile: PackProfile
}

const initialState: SettingsState = {
  ...DEFAULT_PREFERENCES,
  hasCompletedWelcome: false,
  localProfile: {
    id: '',
    name: '',
    number: '',
    timeZone: 'UTC',
    yearStartMonth: DEFAULT_YEAR_START_MONTH,
  },
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    appearanceChanged(state, action: PayloadAction<Preferences['appearance']>) {
      state.appearance = action.payload
    },
    cueSoundToggled(state) {
      state.isCueSoundEnabled = !state.isCueSoundEnabled
    },
    cueVibrationToggled(state) {
      state.isCueVibrationEnabled = !state.isCueVibrationEnabled
    },
    localProfileChanged(state, action: PayloadAction<Partial<PackProfile>>) {
      Object.assign(state.localProfile, action.payload)
    },
    welcomeCompleted(state) {
      state.hasCompletedWelcome = true
    },
  },
  extraReducers: (builder) => {
    builder.addCase(backupRestored, (state, { payload: entries }) => {
      for (const { kind, value } of entries) {
        if (kind === 'preferences') {
          Object.assign(state, value)
        } else if (kind === 'profile') {
          Object.assign(state.localProfile, value)
        }
      }
    })
  },
})

export const {
  appearanceChanged,
  cueSoundToggled,
  cueVibrationToggled,
  localProfileChanged,
  welcomeCompleted,
} = settingsSlice.actions
