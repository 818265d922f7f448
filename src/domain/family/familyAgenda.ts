import { type CalendarEntry, filterEntries, isUpcomingEvent } from '../calendar/calendarEntries'
import type { LocalDateTime } from '../time/localTime'

/** The events ahead of a family in `dens`. A canceled event stays until it would end. */
export function listAgendaEntries(
  entries: readonly CalendarEntry[],
  dens: readonly string[],
  now: LocalDateTime,
): CalendarEntry[] {
  return filterEntries(entries, { dens, types: [] }).filter((entry) =>
    isUpcomingEvent({ ...entry, isCanceled: false }, now),
  )
}
