export const APPEARANCES = ['system', 'light', 'dark'] as const

export type Preferences = {
  appearance: (typeof APPEARANCES)[number]
  isCueSoundEnabled: boolean
  isCueVibrationEnabled: boolean
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  isCueSoundEnabled: true,
  isCueVibrationEnabled: true,
}
