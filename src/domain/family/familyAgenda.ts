import type { FamilyEvent, FamilyRsvp } from '../../generated/api'
import { type CalendarEntry, isUpcomingEvent } from '../calendar/calendarEntries'
import { calculateReplyByDate } from '../events/replyByDate'
import { addDays, type LocalDate, type LocalDateTime, WEEK_DAYS } from '../time/localTime'

const MIN_CURRENT_EVENT_COUNT = 2
const REPLY_BY_LEAD_DAYS = 14

type AgendaSource = {
  events: readonly FamilyEvent[]
  /** The household's answers, oldest first. */
  rsvps: readonly Pick<FamilyRsvp, 'eventId'>[]
  timeZone: string
  today: LocalDate
}

/** The events ahead of a family. A canceled event stays until it would end. */
export function listAgendaEntries(
  entries: readonly CalendarEntry[],
  now: LocalDateTime,
): CalendarEntry[] {
  return entries.filter((entry) => isUpcomingEvent({ ...entry, isCanceled: false }, now))
}

/** The entries of `agenda` that lead Home: the next two, a week's, and those whose answer is due. */
export function listCurrentEntries(
  agenda: readonly CalendarEntry[],
  source: AgendaSource,
): CalendarEntry[] {
  const lastDate = addDays(source.today, WEEK_DAYS)
  const dueEventIds = listDueEventIds(source)
  return agenda.filter(
    ({ id, startDate }, index) =>
      index < MIN_CURRENT_EVENT_COUNT || startDate <= lastDate || dueEventIds.includes(id),
  )
}

/** The unanswered events whose reply-by date is near or has passed. */
function listDueEventIds({ events, rsvps, timeZone, today }: AgendaSource): string[] {
  // The latest answer is ignored, so that its card stays to show the saved counts.
  const answeredEventIds = new Set(rsvps.slice(0, -1).map(({ eventId }) => eventId))
  const lastDueDate = addDays(today, REPLY_BY_LEAD_DAYS)
  return events
    .filter(({ canceledAt, id }) => canceledAt === null && !answeredEventIds.has(id))
    .filter((event) => {
      const replyByDate = calculateReplyByDate(event, timeZone)
      return replyByDate !== null && replyByDate <= lastDueDate
    })
    .map(({ id }) => id)
}
