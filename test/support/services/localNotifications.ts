import type { LocalNotifications } from '../../../src/global/services/LocalNotifications'

export function createTestLocalNotifications(): LocalNotifications {
  return {}
}
