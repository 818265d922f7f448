import type { FamilyEvent } from '../../generated/api'
import { type CalendarEntry, isUpcomingEvent } from '../calendar/calendarEntries'
import type { LocalDateTime } from '../time/localTime'

/** The events ahead of a family. A canceled event stays until it would end. */
export function listAgendaEntries(
  entries: readonly CalendarEntry[],
  events: readonly Pick<FamilyEvent, 'id' | 'isForHousehold'>[],
  now: LocalDateTime,
): CalendarEntry[] {
  const otherEventIds = new Set(events.filter((event) => !event.isForHousehold).map(({ id }) => id))
  return entries
    .filter(({ id }) => !otherEventIds.has(id))
    .filter((entry) => isUpcomingEvent({ ...entry, isCanceled: false }, now))
}
