import { checkPendingCount } from '../../../dev/standIns/notificationLimit'
import { CUE_KINDS } from '../../../src/domain/live/cues'
import type {
  LocalNotification,
  LocalNotifications,
  ScheduledNotification,
} from '../../../src/global/services/LocalNotifications'

type Tray = { shown: LocalNotification[]; reminders: ScheduledNotification[]; badgeCount: number }

export function createTestLocalNotifications(): LocalNotifications & { tray: Tray } {
  const tray: Tray = { shown: [], reminders: [], badgeCount: 0 }
  return {
    tray,
    async showNotification(notification) {
      tray.shown.push(notification)
    },
    async scheduleReminders(reminders) {
      checkPendingCount(reminders.length + CUE_KINDS.length)
      tray.reminders = reminders
    },
    async dismissNotifications(predicate) {
      tray.shown = tray.shown.filter((notification) => !predicate(notification))
    },
    async renameChannels() {},
    async setBadgeCount(count) {
      tray.badgeCount = count
    },
    onPress: () => () => {},
  }
}
