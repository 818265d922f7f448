import { isAnyOf } from '@reduxjs/toolkit'

import { setAppLanguage } from '../../global/translations/i18n'
import { scheduleReminders } from '../notifications/notificationThunks'
import type { StartListening } from '../types'
import { languagePreferenceChanged, phoneLanguageDetected, selectLanguage } from './settingsSlice'

export function addLanguageListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(languagePreferenceChanged, phoneLanguageDetected),
    effect: (_action, { getState }) => setAppLanguage(selectLanguage(getState())),
  })

  // The system stores this text. Cues need no update: they are scheduled on leaving the foreground.
  startListening({
    predicate: (_action, state, previousState) =>
      selectLanguage(state) !== selectLanguage(previousState),
    effect: async (_action, { dispatch, extra: { services } }) => {
      await services.localNotifications.renameChannels()
      await dispatch(scheduleReminders())
    },
  })
}
