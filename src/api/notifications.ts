import type { Notification, RsvpReminderResult } from '../generated/api'
import type { HttpClient } from './httpClient'

/** The length limit of the server's list, and of the ids in one request. */
export const MAX_LISTED_NOTIFICATIONS = 100

declare module './socketEvents' {
  interface ServerEventPayloads {
    'notification:new': Notification
    /** Notifications were withdrawn, or read on another device. */
    'notification:update': Record<string, never>
  }
}

/** Resolves to the newest notifications of all the account's packs, newest first. */
export async function listNotifications(http: HttpClient): Promise<Notification[]> {
  return (await http.get('/notifications')).data
}

export async function markNotificationsRead(http: HttpClient, ids: string[]): Promise<void> {
  await http.post('/notifications/read', { ids })
}

export async function remindHouseholds(
  http: HttpClient,
  eventId: string,
): Promise<RsvpReminderResult> {
  return (await http.post(`/events/${eventId}/rsvp-reminders`)).data
}
