import type { EventType, FamilyEvent } from '../../generated/api'
import { createComparator } from '../collections'
import {
  addDays,
  addMonths,
  type ClockTime,
  type LocalDate,
  type LocalDateTime,
} from '../time/localTime'
import { convertToLocalTimes, getLastDate, type LocalEventTimes } from './eventTimes'

/** The fields that a leader's event record and a parent's feed event have in common. */
export type CalendarEvent = Omit<FamilyEvent, 'isForHousehold'>
type CalendarMeeting = { date: LocalDate; id: string; startTime: ClockTime; title: string }
export type EntryType = EventType | 'meeting'

/** An event, or a meeting without an event, with its times in the pack's zone. */
export type CalendarEntry = LocalEventTimes &
  Pick<CalendarEvent, 'denIds' | 'id' | 'location' | 'title'> & {
    isCanceled: boolean
    lastDate: LocalDate
    type: EntryType
  }

/** An empty list does not filter. */
export type CalendarFilter = { denIds: readonly string[]; types: readonly EntryType[] }

export const compareEntries = createComparator<CalendarEntry>(
  ({ startDate }) => startDate,
  ({ startTime }) => startTime,
  ({ title }) => title,
  ({ id }) => id,
)

// Records are immutable, so after an edit only the edited event is converted again.
const entryCache = new WeakMap<CalendarEvent, { entry: CalendarEntry; timeZone: string }>()

/** Returns the entries in order of their start. */
export function buildEntries(
  events: readonly CalendarEvent[],
  meetingsWithoutEvent: readonly CalendarMeeting[],
  timeZone: string,
): CalendarEntry[] {
  const entries = [
    ...events.map((event) => getEventEntry(event, timeZone)),
    ...meetingsWithoutEvent.map(buildMeetingEntry),
  ]
  return entries.sort(compareEntries)
}

/** A whole-pack entry passes every den filter. */
export function filterEntries(
  entries: readonly CalendarEntry[],
  { denIds, types }: CalendarFilter,
): CalendarEntry[] {
  return entries
    .filter((entry) => types.length === 0 || types.includes(entry.type))
    .filter(
      (entry) =>
        denIds.length === 0 ||
        entry.denIds.length === 0 ||
        entry.denIds.some((denId) => denIds.includes(denId)),
    )
}

/** True for the types of event that usually have a plan. */
export function isMeetingType(type: EntryType): boolean {
  return type === 'den_meeting' || type === 'pack_night'
}

export function isOnDate(entry: CalendarEntry, date: LocalDate): boolean {
  return entry.startDate <= date && date <= entry.lastDate
}

/** Maps each date of the month that begins on `monthStart` to the entries that occupy it. */
export function groupEntriesByDate(
  entries: readonly CalendarEntry[],
  monthStart: LocalDate,
): Map<LocalDate, CalendarEntry[]> {
  const nextMonthStart = addMonths(monthStart, 1)
  const monthEntries = entries.filter(
    ({ lastDate, startDate }) => startDate < nextMonthStart && lastDate >= monthStart,
  )
  const entriesByDate = new Map<LocalDate, CalendarEntry[]>()
  for (let date = monthStart; date < nextMonthStart; date = addDays(date, 1)) {
    entriesByDate.set(
      date,
      monthEntries.filter((entry) => isOnDate(entry, date)),
    )
  }
  return entriesByDate
}

/** True for an event that is neither canceled nor over. */
export function isUpcomingEvent(entry: CalendarEntry, now: LocalDateTime): boolean {
  const hasEndedToday = !entry.isAllDay && entry.endDate === now.date && entry.endTime < now.time
  return (
    entry.lastDate >= now.date && !hasEndedToday && !entry.isCanceled && entry.type !== 'meeting'
  )
}

function getEventEntry(event: CalendarEvent, timeZone: string): CalendarEntry {
  const cached = entryCache.get(event)
  if (cached?.timeZone === timeZone) {
    return cached.entry
  }
  const times = convertToLocalTimes(event, timeZone)
  // Unlike a spread, a literal gives all entries one hidden class, which keeps lists fast to scan.
  const entry: CalendarEntry = {
    id: event.id,
    type: event.type,
    title: event.title,
    denIds: event.denIds,
    location: event.location,
    isAllDay: times.isAllDay,
    isCanceled: event.canceledAt !== null,
    startDate: times.startDate,
    startTime: times.startTime,
    endDate: times.endDate,
    endTime: times.endTime,
    lastDate: getLastDate(times),
  }
  entryCache.set(event, { entry, timeZone })
  return entry
}

function buildMeetingEntry({ date, id, startTime, title }: CalendarMeeting): CalendarEntry {
  return {
    id,
    type: 'meeting',
    title,
    denIds: [],
    location: '',
    isAllDay: false,
    isCanceled: false,
    startDate: date,
    startTime,
    endDate: date,
    endTime: startTime,
    lastDate: date,
  }
}
