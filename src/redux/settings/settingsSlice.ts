import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { DEFAULT_YEAR_START_MONTH } from '../../domain/dens/programYear'
import { type LanguagePreference, resolveLanguage } from '../../domain/languages/languages'
import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/settings/preferences'
import type { Language, Pack } from '../../generated/api'
import { backupRestored } from '../planning/backupActions'

export type PackProfile = Pick<Pack, 'id' | 'name' | 'number' | 'timeZone' | 'yearStartMonth'>

/** What belongs to this phone, and so survives a sign-out. */
type SettingsState = Preferences & {
  hasCompletedWelcome: boolean
  languagePreference: LanguagePreference
  /** Substitutes for the pack while there is none. Its id and zone are set on first launch. */
  localProfile: PackProfile
  /** Stored so that a change between two launches is detected. */
  phoneLanguage: Language
}

const initialState: SettingsState = {
  ...DEFAULT_PREFERENCES,
  hasCompletedWelcome: false,
  languagePreference: 'system',
  localProfile: {
    id: '',
    name: '',
    number: '',
    timeZone: 'UTC',
    yearStartMonth: DEFAULT_YEAR_START_MONTH,
  },
  phoneLanguage: 'en',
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
    languagePreferenceChanged(state, action: PayloadAction<LanguagePreference>) {
      state.languagePreference = action.payload
    },
    localProfileChanged(state, action: PayloadAction<Partial<PackProfile>>) {
      Object.assign(state.localProfile, action.payload)
    },
    phoneLanguageDetected(state, action: PayloadAction<Language>) {
      state.phoneLanguage = action.payload
    },
    welcomeCompleted(state) {
      state.hasCompletedWelcome = true
    },
    welcomeReset(state) {
      state.hasCompletedWelcome = false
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
  selectors: {
    selectLanguage: (state) => resolveLanguage(state.languagePreference, state.phoneLanguage),
  },
})

export const {
  appearanceChanged,
  cueSoundToggled,
  cueVibrationToggled,
  languagePreferenceChanged,
  localProfileChanged,
  phoneLanguageDetected,
  welcomeCompleted,
  welcomeReset,
} = settingsSlice.actions
export const { selectLanguage } = settingsSlice.selectors
