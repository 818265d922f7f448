import { addCalendarImportListeners } from './calendarImport/calendarImportListeners'
import { addFeedListeners } from './feeds/feedListeners'
import { addCueListeners } from './live/cueListeners'
import { addPackListeners } from './packs/packListeners'
import { addSessionListeners } from './session/sessionListeners'
import { addStatusListeners } from './status/statusListeners'
import { addSyncListeners } from './sync/syncListeners'
import { addToastListeners } from './toast/toastListeners'
import type { StartListening } from './types'

export function addRootListeners(startListening: StartListening): void {
  addCalendarImportListeners(startListening)
  addCueListeners(startListening)
  addFeedListeners(startListening)
  addPackListeners(startListening)
  addSessionListeners(startListening)
  addStatusListeners(startListening)
  addSyncListeners(startListening)
  addToastListeners(startListening)
}
