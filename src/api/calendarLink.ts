import type { CalendarLink } from '../generated/api'
import type { HttpClient } from './httpClient'
import { sendRequest } from './sendRequest'

/** Resolves to the member's subscription link, which the first call creates. */
export function ensureCalendarLink(http: HttpClient, packId: string): Promise<CalendarLink> {
  return sendRequest(http, 'put', '/packs/{packId}/calendar-link', { path: { packId } })
}

export function replaceCalendarLink(http: HttpClient, packId: string): Promise<CalendarLink> {
  return sendRequest(http, 'post', '/packs/{packId}/calendar-link/replace', { path: { packId } })
}
