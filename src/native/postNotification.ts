import { Platform } from 'react-native'
import notifee, {
  AndroidImportance,
  AndroidStyle,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit'

import { LIGHT_COLORS } from '../global/theme/colors'
import { notificationPermission } from './notificationPermission'

/** Android lists `name` in its settings, and fixes the sound and vibration of an `id` at creation. */
export type NotificationChannel = {
  id: string
  name: string
  /** iOS has no such option: it vibrates with a sound, as its own settings direct. */
  hasVibration: boolean
  /** 'default', the file name of a bundled sound, or undefined for silence. */
  sound: string | undefined
}

type Options = {
  id: string
  title: string
  body: string
  data?: Record<string, string>
  channel: NotificationChannel
  /** Delivers it during an iOS Focus. */
  isTimeSensitive?: boolean
  /** Epoch milliseconds. Without it, the notification is shown at once. */
  dueAt?: number
}

/** Shows or schedules a system notification. It does nothing without permission. */
export async function postNotification(options: Options): Promise<void> {
  if ((await notificationPermission.getPermission()) !== 'granted') {
    return
  }
  const { channel, dueAt } = options
  await saveChannel(channel)
  const notification = buildNotification(options)
  if (dueAt === undefined) {
    await notifee.displayNotification(notification)
  } else if (dueAt > Date.now()) {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: dueAt,
    })
  }
}

/** Creates the channel, or updates its name. */
export async function saveChannel(channel: NotificationChannel): Promise<void> {
  await notifee.createChannel({
    id: channel.id,
    name: channel.name,
    importance: AndroidImportance.HIGH,
    // Android names a raw resource without its extension.
    sound: channel.sound?.replace('.wav', ''),
    vibration: channel.hasVibration,
  })
}

function buildNotification(options: Options): Notification {
  const { body, channel, data = {}, id, isTimeSensitive, title } = options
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
    ios: {
      interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
      ...(channel.sound ? { sound: channel.sound } : {}),
    },
  }
}

/** The library parses titles and bodies as HTML on Android. */
function encodeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text
}
