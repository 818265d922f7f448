import type { FamilyEvent, FamilyRsvp } from '../../generated/api'
import { groupBy } from '../collections'
import { countOpenSpots, type EventSheet, type ResolvedFamilySheet } from '../responses/sheets'

/**
 * Returns the first sheet with a spot of each job that the user has not taken. Omits the events
 * that are not for the household, and those that it declined.
 */
export function listSuggestedSheets(
  openSheets: readonly EventSheet<ResolvedFamilySheet>[],
  events: readonly Pick<FamilyEvent, 'id' | 'isForHousehold'>[],
  rsvps: readonly Pick<FamilyRsvp, 'answer' | 'eventId'>[],
): EventSheet<ResolvedFamilySheet>[] {
  const excludedEventIds = new Set([
    ...events.filter(({ isForHousehold }) => !isForHousehold).map(({ id }) => id),
    ...rsvps.filter(({ answer }) => answer === 'no').map(({ eventId }) => eventId),
  ])
  const jobs = groupBy(
    openSheets.filter(({ event }) => !excludedEventIds.has(event.id)),
    ({ sheet }) => `${sheet.eventId}/${sheet.item}`,
  )
  return [...jobs.values()]
    .filter((job) => !job.some(({ sheet }) => sheet.hasOwnClaim))
    .flatMap((job) => job.find(({ sheet }) => countOpenSpots(sheet) > 0) ?? [])
}
