import notifee, { AuthorizationStatus, type NotificationSettings } from 'react-native-notify-kit'

import type {
  NotificationPermission,
  NotificationPermissionService,
} from '../global/services/Services'

export const notificationPermission: NotificationPermissionService = {
  getPermission: async () => convertToPermission(await notifee.getNotificationSettings()),
  requestPermission: async () => convertToPermission(await notifee.requestPermission()),
}

function convertToPermission({
  authorizationStatus,
}: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined'
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted'
}
