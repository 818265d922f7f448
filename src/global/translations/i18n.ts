import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import account from './en/account.json'
import adventures from './en/adventures.json'
import announcements from './en/announcements.json'
import awards from './en/awards.json'
import backup from './en/backup.json'
import calendar from './en/calendar.json'
import calendarImport from './en/calendarImport.json'
import campouts from './en/campouts.json'
import chat from './en/chat.json'
import checklists from './en/checklists.json'
import common from './en/common.json'
import dens from './en/dens.json'
import drafts from './en/drafts.json'
import errors from './en/errors.json'
import events from './en/events.json'
import family from './en/family.json'
import home from './en/home.json'
import households from './en/households.json'
import library from './en/library.json'
import live from './en/live.json'
import meetings from './en/meetings.json'
import members from './en/members.json'
import notices from './en/notices.json'
import notifications from './en/notifications.json'
import packs from './en/packs.json'
import packYear from './en/packYear.json'
import preparation from './en/preparation.json'
import printing from './en/printing.json'
import progress from './en/progress.json'
import records from './en/records.json'
import responses from './en/responses.json'
import safety from './en/safety.json'
import scouts from './en/scouts.json'
import settings from './en/settings.json'
import sharing from './en/sharing.json'
import signups from './en/signups.json'
import sync from './en/sync.json'
import system from './en/system.json'
import yearPlan from './en/yearPlan.json'

const en = {
  account,
  adventures,
  announcements,
  awards,
  backup,
  calendar,
  calendarImport,
  campouts,
  chat,
  checklists,
  common,
  dens,
  drafts,
  // The wording of each API error code.
  errors: {
    ...errors,
    ...chat.apiErrors,
    ...checklists.apiErrors,
    ...dens.apiErrors,
    ...households.apiErrors,
    ...members.apiErrors,
    ...notifications.apiErrors,
    ...responses.apiErrors,
    ...signups.apiErrors,
  },
  events,
  family,
  home,
  households,
  library,
  live,
  meetings,
  members,
  notices,
  notifications,
  packs,
  packYear,
  preparation,
  printing,
  progress,
  records,
  responses,
  safety,
  scouts,
  settings,
  sharing,
  signups,
  sync,
  system,
  yearPlan,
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
