import type {
  NotificationPermission,
  NotificationPermissionService,
} from '../../src/global/services/Services'

const STORAGE_KEY = 'notificationPermission'

/** Grants permission when asked. Set localStorage.notificationPermission to 'denied' to deny it. */
export const notificationPermission: NotificationPermissionService = {
  getPermission: async () =>
    (localStorage.getItem(STORAGE_KEY) as NotificationPermission | null) ?? 'undetermined',
  async requestPermission() {
    localStorage.setItem(STORAGE_KEY, 'granted')
    return 'granted'
  },
  /** Acts as a user who allows notifications in the system settings and returns to the app. */
  async openSettings() {
    localStorage.setItem(STORAGE_KEY, 'granted')
    document.dispatchEvent(new Event('visibilitychange'))
  },
}
