import type { Notification, ReminderResult } from '../generated/api'
import type { HttpClient } from './httpClient'
import { sendRequest } from './sendRequest'

declare module './socketEvents' {
  interface ServerEventPayloads {
    'notification:new': Notification
    /** Notifications were withdrawn, or read on another device. */
    'notification:update': Record<string, never>
  }
}

/** Resolves to the newest notifications of all the account's packs, newest first. */
export function listNotifications(http: HttpClient): Promise<Notification[]> {
  return sendRequest(http, 'get', '/notifications', {})
}

export function markNotificationsRead(http: HttpClient, ids: string[]): Promise<void> {
  return sendRequest(http, 'post', '/notifications/read', { body: { ids } })
}

export function remindHouseholds(http: HttpClient, eventId: string): Promise<ReminderResult> {
  return sendRequest(http, 'post', '/events/{eventId}/rsvp-reminders', { path: { eventId } })
}

export function remindUncheckedHouseholds(
  http: HttpClient,
  packId: string,
  columnId: string,
): Promise<ReminderResult> {
  return sendRequest(http, 'post', '/packs/{packId}/checklist-columns/{columnId}/reminders', {
    path: { columnId, packId },
  })
}
