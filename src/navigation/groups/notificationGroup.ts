import Notifications from '../../screens/notifications/Notifications'
import NotificationSettings from '../../screens/notifications/NotificationSettings'
import { deferScreen } from '../deferScreen'

export const notificationGroup = {
  screens: {
    Notifications: deferScreen(() => Notifications),
    NotificationSettings: deferScreen(() => NotificationSettings),
  },
}
