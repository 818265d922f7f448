import type { NotificationKind } from '../../generated/api'

/** The server's kinds, and the reminders that the device schedules. */
export type LocalNotificationKind = NotificationKind | 'event_reminder'

/** Identifies a notification and the meeting, channel or event that it opens. */
export type NotificationLink = {
  id: string
  kind: LocalNotificationKind
  packId: string
  /** Null if several events changed. */
  targetId: string | null
}

export function isChatKind(kind: LocalNotificationKind): boolean {
  return kind === 'announcement' || kind === 'direct_message'
}
