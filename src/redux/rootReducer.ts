import { combineSlices } from '@reduxjs/toolkit'

import { calendarImportSlice } from './calendarImport/calendarImportSlice'
import { chatSlice } from './chat/chatSlice'
import { noticeBoardsSlice } from './chat/noticeBoardsSlice'
import { feedsSlice } from './feeds/feedsSlice'
import { librarySlice } from './library/librarySlice'
import { liveSlice } from './live/liveSlice'
import { membersSlice } from './members/membersSlice'
import { noticesSlice } from './notices/noticesSlice'
import { notificationsSlice } from './notifications/notificationsSlice'
import { packingSlice } from './packing/packingSlice'
import { packsSlice } from './packs/packsSlice'
import { planningSlice } from './planning/planningSlice'
import { responsesSlice } from './responses/responsesSlice'
import { sessionSlice } from './session/sessionSlice'
import { settingsSlice } from './settings/settingsSlice'
import { statusSlice } from './status/statusSlice'
import { toastSlice } from './toast/toastSlice'

export const rootReducer = combineSlices(
  calendarImportSlice,
  chatSlice,
  feedsSlice,
  librarySlice,
  liveSlice,
  membersSlice,
  noticeBoardsSlice,
  noticesSlice,
  notificationsSlice,
  packingSlice,
  packsSlice,
  planningSlice,
  responsesSlice,
  sessionSlice,
  settingsSlice,
  statusSlice,
  toastSlice,
)

export const UNPERSISTED_SLICES = [statusSlice.name, toastSlice.name]
