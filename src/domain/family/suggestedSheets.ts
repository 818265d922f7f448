import type { FamilyRsvp } from '../../generated/api'
import { groupBy } from '../collections'
import { countOpenSpots, type EventSheet, type ResolvedFamilySheet } from '../responses/sheets'
import { addDays, type LocalDate } from '../time/localTime'

const LEAD_DAYS = 28

type OpenSheet = EventSheet<ResolvedFamilySheet>

/**
 * Returns the first sheet with a spot of each job that the user has not taken. Omits the events
 * that the household declined. Only the first result may be more than LEAD_DAYS away.
 */
export function listSuggestedSheets(
  openSheets: readonly OpenSheet[],
  rsvps: readonly Pick<FamilyRsvp, 'answer' | 'eventId'>[],
  today: LocalDate,
): OpenSheet[] {
  const declinedEventIds = new Set(
    rsvps.filter(({ answer }) => answer === 'no').map(({ eventId }) => eventId),
  )
  const candidates = openSheets.filter(({ event }) => !declinedEventIds.has(event.id))
  const suggestions = new Set(
    [...groupBy(candidates, getJobKey).values()]
      .filter((job) => !job.some(({ sheet }) => sheet.hasOwnClaim))
      .map((job) => job.find(({ sheet }) => countOpenSpots(sheet) > 0)),
  )
  const lastDate = addDays(today, LEAD_DAYS)
  return candidates
    .filter((candidate) => suggestions.has(candidate))
    .filter(({ event }, index) => index === 0 || event.startDate <= lastDate)
}

/** A job is one item at one event, or at all of a den's meetings, such as its snack rotation. */
function getJobKey({ event, sheet }: OpenSheet): string {
  return `${event.type === 'den_meeting' ? event.denIds.join() : event.id}/${sheet.item}`
}
