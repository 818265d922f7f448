import { groupBy, sortBy } from '../collections'
import { normalizeText } from '../text'
import { addDays } from '../time/localTime'
import type { CalendarEntry } from './calendarEntries'
import type { LocalEventTimes } from './eventTimes'

/** The use of a location by an event. `id` is absent until the event is saved. */
export type Booking = LocalEventTimes & { id?: string; location: string }

/** Returns the other events, except canceled ones, that use the location at the same time. */
export function findLocationConflicts(
  entries: readonly CalendarEntry[],
  booking: Booking,
): CalendarEntry[] {
  const locationKey = getLocationKey(booking.location)
  if (locationKey === '') {
    return []
  }
  return entries
    .filter(
      ({ endDate, startDate }) => startDate <= booking.endDate && booking.startDate <= endDate,
    )
    .filter((entry) => entry.id !== booking.id && !entry.isCanceled && hasOverlap(entry, booking))
    .filter(({ location }) => getLocationKey(location) === locationKey)
}

/** Returns each location once, in its latest spelling, the most frequent first. */
export function listLocations(entries: readonly Pick<CalendarEntry, 'location'>[]): string[] {
  const locations = entries.map(({ location }) => location.trim()).filter(Boolean)
  const groups = [...groupBy(locations, getLocationKey).values()]
  return sortBy(groups, (spellings) => -spellings.length).flatMap((spellings) =>
    spellings.slice(-1),
  )
}

function getLocationKey(location: string): string {
  return normalizeText(location).replace(/\s+/g, ' ')
}

/** An event that starts when another ends does not overlap it. Equal starts always overlap. */
function hasOverlap(left: LocalEventTimes, right: LocalEventTimes): boolean {
  const [leftStart, leftEnd] = getInterval(left)
  const [rightStart, rightEnd] = getInterval(right)
  return leftStart === rightStart || (leftStart < rightEnd && rightStart < leftEnd)
}

function getInterval(times: LocalEventTimes): [start: string, end: string] {
  const { endDate, endTime, isAllDay, startDate, startTime } = times
  return isAllDay
    ? [`${startDate}T00:00`, `${addDays(endDate, 1)}T00:00`]
    : [`${startDate}T${startTime}`, `${endDate}T${endTime}`]
}
