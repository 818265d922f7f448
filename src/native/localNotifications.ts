import type { LocalNotifications } from '../global/services/LocalNotifications'

export const localNotifications: LocalNotifications = {}
