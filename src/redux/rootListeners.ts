import { addAccountLanguageListeners } from './account/accountLanguageListeners'
import { addSessionListeners } from './account/sessionListeners'
import { addCalendarImportListeners } from './calendarImport/calendarImportListeners'
import { addChatListeners } from './chat/chatListeners'
import { feedResource } from './feeds/feedsSlice'
import { addHomeListeners } from './home/homeListeners'
import { addCueListeners } from './live/cueListeners'
import { addRunListeners } from './live/runListeners'
import { membersResource } from './members/membersSlice'
import { addPackListeners } from './memberships/packListeners'
import { addNoticeListeners } from './notices/noticeListeners'
import { addNotificationListeners } from './notifications/notificationListeners'
import { addResponseListeners } from './responses/responseListeners'
import { addLanguageListeners } from './settings/languageListeners'
import { addStatusListeners } from './status/statusListeners'
import { addLostAccessListeners } from './sync/lostAccessListeners'
import { addSyncListeners } from './sync/syncListeners'
import { addToastListeners } from './toast/toastListeners'
import type { StartListening } from './types'

export function addRootListeners(startListening: StartListening): void {
  addAccountLanguageListeners(startListening)
  addCalendarImportListeners(startListening)
  addChatListeners(startListening)
  addCueListeners(startListening)
  addHomeListeners(startListening)
  addLanguageListeners(startListening)
  addLostAccessListeners(startListening)
  addNoticeListeners(startListening)
  addNotificationListeners(startListening)
  addPackListeners(startListening)
  addResponseListeners(startListening)
  addRunListeners(startListening)
  addSessionListeners(startListening)
  addStatusListeners(startListening)
  addSyncListeners(startListening)
  addToastListeners(startListening)
  feedResource.addListeners(startListening)
  membersResource.addListeners(startListening)
}
