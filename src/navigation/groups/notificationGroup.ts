import Notifications from '../../screens/notifications/Notifications'
import NotificationSettings from '../../screens/notifications/NotificationSettings'

export const notificationGroup = { screens: { Notifications, NotificationSettings } }
