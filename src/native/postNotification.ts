import { Platform } from 'react-native'
import notifee, {
  AndroidImportance,
  AndroidStyle,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit'

import { LIGHT_COLORS } from '../global/theme/colors'
import { notificationPermission } from './notificationPermission'

type Options = {
  id: string
  title: string
  body: string
  data?: Record<string, string>
  /** Android lists `name` in its settings, and fixes a channel's sound at its creation. */
  channel: { id: string; name: string; hasSound: boolean }
  /** Epoch milliseconds. Without it, the notification is shown at once. */
  dueAt?: number
}

/** Shows or schedules a system notification. It does nothing without permission. */
export async function postNotification(options: Options): Promise<void> {
  if ((await notificationPermission.getPermission()) !== 'granted') {
    return
  }
  const { channel, dueAt } = options
  const sound = channel.hasSound ? { sound: 'default' } : {}
  await notifee.createChannel({
    id: channel.id,
    name: channel.name,
    importance: AndroidImportance.HIGH,
    ...sound,
  })
  const notification = { ...buildNotification(options), ios: sound }
  if (dueAt === undefined) {
    await notifee.displayNotification(notification)
  } else if (dueAt > Date.now()) {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: dueAt,
    })
  }
}

function buildNotification({ body, channel, data = {}, id, title }: Options): Notification {
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data,
    android: {
      channelId: channel.id,
      color: LIGHT_COLORS.primary,
      pressAction: { id: 'default' },
      smallIcon: 'ic_notification',
      ...(body ? { style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) } } : {}),
    },
  }
}

/** The library parses titles and bodies as HTML on Android. */
function encodeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text
}
