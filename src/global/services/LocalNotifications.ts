export type LocalNotifications = Record<string, never>
