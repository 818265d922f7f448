import { type CalendarEntry, filterEntries, isUpcomingEvent } from '../calendar/calendarEntries'
import type { LocalDateTime } from '../time/localTime'

/** The events and plans ahead of a family in `dens`. A canceled event stays until it would end. */
export function listAgendaEntries(
  entries: readonly CalendarEntry[],
  dens: readonly string[],
  now: LocalDateTime,
): CalendarEntry[] {
  return filterEntries(entries, { dens, types: [] }).filter((entry) =>
    entry.type === 'meeting'
      ? entry.startDate >= now.date
      : isUpcomingEvent({ ...entry, isCanceled: false }, now),
  )
}

/** A plan without an event has nothing to answer. */
export function takesRsvp({ isCanceled, type }: CalendarEntry): boolean {
  return type !== 'meeting' && !isCanceled
}
