import { Linking, Platform } from 'react-native'
import notifee, { AuthorizationStatus } from 'react-native-notify-kit'

import type {
  NotificationPermission,
  NotificationPermissionService,
} from '../global/services/Services'
import { notificationStorage } from './notificationStorage'

const HAS_REQUESTED_KEY = 'hasRequestedPermission'
const FIRST_API_LEVEL_WITH_PROMPT = 33

export const notificationPermission: NotificationPermissionService = {
  getPermission,
  async requestPermission() {
    await notifee.requestPermission()
    await notificationStorage.setItem(HAS_REQUESTED_KEY, 'true')
    return getPermission()
  },
  // openNotificationSettings does nothing on iOS.
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
}

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings()
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return (await hasUnusedAndroidPrompt()) ? 'undetermined' : 'denied'
  }
  return authorizationStatus === AuthorizationStatus.NOT_DETERMINED ? 'undetermined' : 'granted'
}

/** Android reports DENIED before its first prompt too. */
async function hasUnusedAndroidPrompt(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_API_LEVEL_WITH_PROMPT &&
    (await notificationStorage.getItem(HAS_REQUESTED_KEY)) === null
  )
}
