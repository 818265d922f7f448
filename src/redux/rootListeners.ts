import { addCalendarImportListeners } from './calendarImport/calendarImportListeners'
import { addChatListeners } from './chat/chatListeners'
import { addFeedListeners } from './feeds/feedListeners'
import { addCueListeners } from './live/cueListeners'
import { addNotificationListeners } from './notifications/notificationListeners'
import { addPackListeners } from './packs/packListeners'
import { addResponseListeners } from './responses/responseListeners'
import { addSessionListeners } from './session/sessionListeners'
import { addStatusListeners } from './status/statusListeners'
import { addSyncListeners } from './sync/syncListeners'
import { addToastListeners } from './toast/toastListeners'
import type { StartListening } from './types'

export function addRootListeners(startListening: StartListening): void {
  addCalendarImportListeners(startListening)
  addChatListeners(startListening)
  addCueListeners(startListening)
  addFeedListeners(startListening)
  addNotificationListeners(startListening)
  addPackListeners(startListening)
  addResponseListeners(startListening)
  addSessionListeners(startListening)
  addStatusListeners(startListening)
  addSyncListeners(startListening)
  addToastListeners(startListening)
}
