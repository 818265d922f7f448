import type { NotificationKind } from '../../generated/api'

/** The server's kinds, the reminders that the device schedules, and an unknown kind's fallback. */
export type LocalNotificationKind = NotificationKind | 'event_reminder' | 'other'

/** Identifies a notification and the meeting, channel or event that it opens. */
export type NotificationLink = {
  id: string
  kind: LocalNotificationKind
  packId: string
  /** Null if several events changed. */
  targetId: string | null
}

export function isEventChangeKind(kind: LocalNotificationKind): boolean {
  return kind === 'event_canceled' || kind === 'event_changed'
}

export function isChatKind(kind: LocalNotificationKind): boolean {
  return kind === 'announcement' || kind === 'direct_message' || kind === 'group_message'
}
