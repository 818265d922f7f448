import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import account from './en/account.json'
import awards from './en/awards.json'
import calendar from './en/calendar.json'
import calendarImport from './en/calendarImport.json'
import common from './en/common.json'
import errors from './en/errors.json'
import family from './en/family.json'
import home from './en/home.json'
import library from './en/library.json'
import live from './en/live.json'
import meetings from './en/meetings.json'
import packs from './en/packs.json'
import safety from './en/safety.json'
import scouts from './en/scouts.json'
import settings from './en/settings.json'
import sharing from './en/sharing.json'
import sync from './en/sync.json'

const en = {
  safety,
  library,
  calendarImport,
  calendar,
  sharing,
  scouts,
  awards,
  account,
  common,
  errors,
  family,
  home,
  live,
  meetings,
  packs,
  settings,
  sync,
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const i18n = createInstance()

i18n.use(initReactI18next).init({
  initAsync: false,
  // React Native renders text verbatim. Code that builds HTML escapes its own values.
  interpolation: { escapeValue: false },
  lng: 'en',
  resources: { en: { translation: en } },
})
