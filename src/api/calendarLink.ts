import type { CalendarLink } from '../generated/api'
import type { HttpClient } from './httpClient'

/** Resolves to the member's subscription link, which the first call creates. */
export async function ensureCalendarLink(http: HttpClient, packId: string): Promise<CalendarLink> {
  return (await http.put(`/packs/${packId}/calendar-link`)).data
}

export async function replaceCalendarLink(http: HttpClient, packId: string): Promise<CalendarLink> {
  return (await http.post(`/packs/${packId}/calendar-link/replace`)).data
}
