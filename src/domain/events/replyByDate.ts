import { convertToLocalTimes, type EventTimes } from '../calendar/eventTimes'
import { MAX_REPLY_BY_DAYS } from '../limits'
import { addDays, countDaysBetween, type LocalDate } from '../time/localTime'

const DEFAULT_REPLY_BY_DAYS = 3

/** server/denlight/event_notifications/reply_by_reminders.py derives the same date. */
export function calculateReplyByDate(
  event: EventTimes & { replyByDays: number | null },
  timeZone: string,
): LocalDate | null {
  return event.replyByDays === null
    ? null
    : addDays(convertToLocalTimes(event, timeZone).startDate, -event.replyByDays)
}

/** Returns a date shortly before `startDate`, but not before `today`. */
export function getDefaultReplyByDate(startDate: LocalDate, today: LocalDate): LocalDate {
  const daysAhead = Math.max(countDaysBetween(today, startDate), 0)
  return addDays(startDate, -Math.min(daysAhead, DEFAULT_REPLY_BY_DAYS))
}

export function findReplyByError(replyByDays: number): 'afterStart' | 'tooEarly' | undefined {
  if (replyByDays < 0) {
    return 'afterStart'
  }
  return replyByDays > MAX_REPLY_BY_DAYS ? 'tooEarly' : undefined
}
