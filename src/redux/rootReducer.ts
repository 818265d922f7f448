import { combineSlices } from '@reduxjs/toolkit'

import { calendarImportSlice } from './calendarImport/calendarImportSlice'
import { feedsSlice } from './feeds/feedsSlice'
import { librarySlice } from './library/librarySlice'
import { liveSlice } from './live/liveSlice'
import { packsSlice } from './packs/packsSlice'
import { planningSlice } from './planning/planningSlice'
import { sessionSlice } from './session/sessionSlice'
import { settingsSlice } from './settings/settingsSlice'
import { statusSlice } from './status/statusSlice'
import { toastSlice } from './toast/toastSlice'

export const rootReducer = combineSlices(
  librarySlice,
  calendarImportSlice,
  feedsSlice,
  liveSlice,
  packsSlice,
  planningSlice,
  sessionSlice,
  settingsSlice,
  statusSlice,
  toastSlice,
)

export const UNPERSISTED_SLICES = [statusSlice.name, toastSlice.name]
