import { checkPendingCount } from '../../../../dev/standIns/notificationLimit'
import { type NativeModule, withConstants } from '../NativeModules'

type NativeNotification = { id: string }
type Trigger = { timestamp: number }

export type PendingNotifications = Map<
  string,
  { notification: NativeNotification; trigger: Trigger }
>

const GRANTED_SETTINGS = { android: { alarm: 1 }, authorizationStatus: 1, ios: {} }
// Android has one method for canceling, which takes the type of the notifications.
const ANDROID_DISPLAYED_TYPE = 1

export function createNotifeeModule(pending: PendingNotifications): NativeModule {
  const channels = new Map<string, object>()

  async function cancelPending(ids: string[]): Promise<void> {
    ids.forEach((id) => pending.delete(id))
  }
  return withConstants(
    { ANDROID_API_LEVEL: 36 },
    {
      cancelAllNotificationsWithIds: (ids: string[], type: number) =>
        cancelPending(type === ANDROID_DISPLAYED_TYPE ? [] : ids),
      cancelTriggerNotificationsWithIds: cancelPending,
      async createChannel(channel: { id: string }) {
        channels.set(channel.id, channel)
      },
      async createTriggerNotification(notification: NativeNotification, trigger: Trigger) {
        pending.set(notification.id, { notification, trigger })
        checkPendingCount(pending.size)
      },
      getChannels: async () => [...channels.values()],
      getDisplayedNotifications: async () => [],
      getNotificationSettings: async () => GRANTED_SETTINGS,
      getTriggerNotifications: async () => [...pending.values()],
      requestPermission: async () => GRANTED_SETTINGS,
    },
  )
}
