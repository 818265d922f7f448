import type { NotificationLink } from '../../domain/notifications/notificationKinds'

export type LocalNotification = NotificationLink & { title: string; body: string }
export type ScheduledNotification = LocalNotification & { dueAt: number }

/** The system's notification tray. Without permission, it shows and schedules nothing. */
export type LocalNotifications = {
  showNotification: (notification: LocalNotification) => Promise<void>
  /** Replaces all scheduled event reminders. */
  scheduleReminders: (reminders: ScheduledNotification[]) => Promise<void>
  /** Removes the shown notifications that match `predicate`. */
  dismissNotifications: (predicate: (link: NotificationLink) => boolean) => Promise<void>
  /** Translates the channels that Android lists in its settings into the app's language. */
  renameChannels: () => Promise<void>
  setBadgeCount: (count: number) => Promise<void>
  /** Also reports the press that launched the app. Returns the function that unsubscribes. */
  onPress: (listener: (link: NotificationLink) => void) => () => void
}
