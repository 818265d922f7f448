import type { NoMeetingDate } from '../../generated/api'
import { type CalendarEntry, type EntryType, isOnDate } from '../calendar/calendarEntries'
import { findNoMeetingDate } from '../calendar/noMeetingDates'
import { addDays, findNextWeekday, type LocalDate } from '../time/localTime'

const MONDAY = 1
const THURSDAY = 4
const BLOCKING_TYPES: readonly EntryType[] = ['campout', 'derby', 'pack_night']

type Holiday = 'laborDay' | 'thanksgiving' | 'winterBreak'

/** `label` is that of a no-meeting date or an event, and empty if the leader skipped the date. */
export type SkipReason = { holiday: Holiday } | { label: string }

/** Returns why a new den meeting should not be added on `date`. */
export function findSkipReason(
  date: LocalDate,
  noMeetingDates: readonly NoMeetingDate[],
  attendedEntries: readonly CalendarEntry[],
): SkipReason | undefined {
  const label =
    findNoMeetingDate(noMeetingDates, date)?.label ??
    attendedEntries.find((entry) => BLOCKING_TYPES.includes(entry.type) && isOnDate(entry, date))
      ?.title
  const holiday = findHoliday(date)
  return label === undefined ? holiday && { holiday } : { label }
}

function findHoliday(date: LocalDate): Holiday | undefined {
  const year = date.slice(0, 4)
  const thanksgiving = findNextWeekday(`${year}-11-22`, THURSDAY)
  if (date >= addDays(thanksgiving, -1) && date <= addDays(thanksgiving, 3)) {
    return 'thanksgiving'
  }
  if (date >= `${year}-12-22` || date <= `${year}-01-01`) {
    return 'winterBreak'
  }
  return date === findNextWeekday(`${year}-09-01`, MONDAY) ? 'laborDay' : undefined
}
