import account from './account.json'
import adventures from './adventures.json'
import announcements from './announcements.json'
import awards from './awards.json'
import backup from './backup.json'
import calendar from './calendar.json'
import calendarImport from './calendarImport.json'
import campouts from './campouts.json'
import chat from './chat.json'
import checklists from './checklists.json'
import common from './common.json'
import dens from './dens.json'
import drafts from './drafts.json'
import errors from './errors.json'
import events from './events.json'
import family from './family.json'
import home from './home.json'
import households from './households.json'
import languages from './languages.json'
import library from './library.json'
import live from './live.json'
import meetings from './meetings.json'
import members from './members.json'
import notices from './notices.json'
import notifications from './notifications.json'
import packs from './packs.json'
import packYear from './packYear.json'
import preparation from './preparation.json'
import printing from './printing.json'
import progress from './progress.json'
import records from './records.json'
import responses from './responses.json'
import safety from './safety.json'
import scouts from './scouts.json'
import settings from './settings.json'
import sharing from './sharing.json'
import signups from './signups.json'
import sync from './sync.json'
import system from './system.json'
import yearPlan from './yearPlan.json'

export const SPANISH_FILES = {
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
  errors,
  events,
  family,
  home,
  households,
  languages,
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
