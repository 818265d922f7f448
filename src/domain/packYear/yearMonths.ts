import type { YearStartMonth } from '../../generated/api'
import type { CalendarEntry } from '../calendar/calendarEntries'
import { groupBy } from '../collections'
import { getProgramYear } from '../dens/programYear'
import { addMonths, getMonthStart, type LocalDate } from '../time/localTime'

export type YearMonth = {
  /** Excludes canceled den meetings. */
  denMeetingCount: number
  monthStart: LocalDate
  packEvents: CalendarEntry[]
}

/** Returns the events that start in the program year `year`, without draft meetings. */
export function listYearEvents(
  entries: readonly CalendarEntry[],
  year: number,
  yearStartMonth: YearStartMonth,
): CalendarEntry[] {
  return entries.filter(
    ({ startDate, type }) =>
      type !== 'meeting' && getProgramYear(startDate, yearStartMonth) === year,
  )
}

export function isPackEvent({ type }: CalendarEntry): boolean {
  return type !== 'den_meeting' && type !== 'meeting'
}

/** Returns every month from that of the first of `sortedEvents` to that of the last. */
export function summarizeMonths(sortedEvents: readonly CalendarEntry[]): YearMonth[] {
  const [firstEvent, lastEvent] = [sortedEvents[0], sortedEvents.at(-1)]
  if (!firstEvent || !lastEvent) {
    return []
  }
  const eventsByMonth = groupBy(sortedEvents, ({ startDate }) => getMonthStart(startDate))
  const months: YearMonth[] = []
  let monthStart = getMonthStart(firstEvent.startDate)
  while (monthStart <= lastEvent.startDate) {
    const events = eventsByMonth.get(monthStart) ?? []
    const denMeetings = events.filter((event) => !isPackEvent(event) && !event.isCanceled)
    months.push({
      denMeetingCount: denMeetings.length,
      monthStart,
      packEvents: events.filter(isPackEvent),
    })
    monthStart = addMonths(monthStart, 1)
  }
  return months
}
