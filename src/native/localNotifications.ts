import notifee, { type Event, EventType, type Notification } from 'react-native-notify-kit'

import type { NotificationLink } from '../domain/notifications/notificationKinds'
import { ENUM_VALUES } from '../generated/responseEnums'
import type { LocalNotification, LocalNotifications } from '../global/services/LocalNotifications'
import { i18n } from '../global/translations/i18n'
import { listCueChannels } from './cues'
import { notificationPermission } from './notificationPermission'
import { type NotificationChannel, postNotification, saveChannel } from './postNotification'

/** Call it as the bundle loads, because a press can arrive before the app is mounted. */
export function createLocalNotifications(): LocalNotifications {
  return {
    showNotification: postLinkedNotification,
    async scheduleReminders(reminders) {
      const scheduledLinks = listLinks(await notifee.getTriggerNotifications())
      await notifee.cancelTriggerNotifications(scheduledLinks.map(({ id }) => id))
      for (const reminder of reminders) {
        await postLinkedNotification(reminder)
      }
    },
    async dismissNotifications(predicate) {
      const shownLinks = listLinks(await notifee.getDisplayedNotifications())
      await notifee.cancelDisplayedNotifications(shownLinks.filter(predicate).map(({ id }) => id))
    },
    renameChannels,
    async setBadgeCount(count) {
      if ((await notificationPermission.getPermission()) === 'granted') {
        await notifee.setBadgeCount(count)
      }
    },
    onPress: watchPresses(),
  }
}

function postLinkedNotification(
  notification: LocalNotification & { dueAt?: number },
): Promise<void> {
  const { id, kind, packId, targetId } = notification
  const link: NotificationLink = { id, kind, packId, targetId }
  return postNotification({
    ...notification,
    channel: buildKindChannel(kind),
    data: { link: JSON.stringify(link) },
  })
}

function buildKindChannel(kind: NotificationLink['kind']): NotificationChannel {
  const name = i18n.t(`notifications.kinds.${kind}.title`)
  return { id: kind, name, hasVibration: true, sound: 'default' }
}

/** Only the channels that have been used exist, and iOS has none. */
async function renameChannels(): Promise<void> {
  const existingIds = (await notifee.getChannels()).map(({ id }) => id)
  const kinds = [...ENUM_VALUES.NotificationKind, 'event_reminder', 'other'] as const
  const channels = [...kinds.map(buildKindChannel), ...listCueChannels()]
  await Promise.all(channels.filter(({ id }) => existingIds.includes(id)).map(saveChannel))
}

/** Starts recording presses, and holds the latest until a listener subscribes. */
function watchPresses(): LocalNotifications['onPress'] {
  let listener: ((link: NotificationLink) => void) | undefined
  let pendingLink: NotificationLink | undefined
  let lastPressedId: string | undefined

  function emitPendingPress(): void {
    if (listener && pendingLink) {
      listener(pendingLink)
      pendingLink = undefined
    }
  }

  function recordPress(notification: Notification | undefined): void {
    const link = parseLink(notification)
    // A cold start reports one press both as an event and as the initial notification.
    if (link && link.id !== lastPressedId) {
      lastPressedId = link.id
      pendingLink = link
      emitPendingPress()
    }
  }

  async function handleEvent({ detail, type }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      recordPress(detail.notification)
    }
  }

  notifee.onBackgroundEvent(handleEvent)
  notifee.onForegroundEvent(handleEvent)
  return (newListener) => {
    listener = newListener
    // The asynchronous call also lets the navigator finish mounting first.
    notifee.getInitialNotification().then((initial) => {
      recordPress(initial?.notification)
      emitPendingPress()
    })
    return () => {
      listener = undefined
    }
  }
}

/** The live view's cues have no link. */
function parseLink(notification: Notification | undefined): NotificationLink | undefined {
  const json = notification?.data?.link
  return typeof json === 'string' ? JSON.parse(json) : undefined
}

function listLinks(entries: { notification: Notification }[]): NotificationLink[] {
  return entries.flatMap(({ notification }) => parseLink(notification) ?? [])
}
