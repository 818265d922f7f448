import type { Event } from '../../generated/api'
import type { CalendarEntry } from '../calendar/calendarEntries'
import { deriveAvailableId } from '../records/deriveId'
import { getRecord, type Tables } from '../records/tables'

/** True for an event that gets an empty meeting to hold awards while it has no plan. */
export function acceptsAwardsWithoutPlan({ isAllDay, type }: Event | CalendarEntry): boolean {
  return type === 'pack_night' && !isAllDay
}

/**
 * Returns the id of a pack night's first meeting. Leaders who plan it or add awards to it while
 * offline derive the same id, and so create one meeting.
 */
export function derivePackNightMeetingId(tables: Tables, packId: string, eventId: string): string {
  return deriveAvailableId(packId, ['awardMeeting', eventId], (id) =>
    Boolean(getRecord(tables, 'meeting', id)),
  )
}
