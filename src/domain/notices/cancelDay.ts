import { type CalendarEntry, isOnDate, isUpcomingEvent } from '../calendar/calendarEntries'
import { addDays, type LocalDateTime } from '../time/localTime'

export const CANCEL_DAYS = ['today', 'tomorrow'] as const
// Schools often announce a closing on the evening before.
const EVENING_START_TIME = '18:00'

export type CancelDay = (typeof CANCEL_DAYS)[number]

export function listCancelableEntries(
  entries: readonly CalendarEntry[],
  day: CancelDay,
  now: LocalDateTime,
): CalendarEntry[] {
  const date = day === 'today' ? now.date : addDays(now.date, 1)
  return entries.filter((entry) => isOnDate(entry, date) && isUpcomingEvent(entry, now))
}

/** Returns the day that Home and the calendar offer to cancel. */
export function findCancelDay(
  entries: readonly CalendarEntry[],
  now: LocalDateTime,
): CancelDay | undefined {
  return CANCEL_DAYS.filter((day) => day === 'today' || now.time >= EVENING_START_TIME).find(
    (day) => listCancelableEntries(entries, day, now).length > 0,
  )
}

/** A den's leader starts with only that den's events checked. */
export function isCheckedByDefault(
  { denIds }: CalendarEntry,
  ledDenIds: readonly string[],
): boolean {
  return ledDenIds.length === 0 || denIds.some((denId) => ledDenIds.includes(denId))
}
