import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { groupBy } from '../../domain/collections'
import { formatMonth } from '../../domain/time/formatting'
import { getMonthStart, type LocalDate } from '../../domain/time/localTime'
import type { EntrySection } from './ListEntries'

export function buildMonthSections(
  entries: readonly CalendarEntry[],
  today: LocalDate,
): EntrySection[] {
  const months = groupBy(entries, ({ startDate }) => getMonthStart(startDate))
  return [...months].map(([key, data]) => ({ data, key, title: formatMonth(key, today) }))
}
