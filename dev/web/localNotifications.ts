import type { LocalNotifications } from '../../src/global/services/LocalNotifications'

export const localNotifications: LocalNotifications = {}
