import type { FamilyEvent, FamilyNotice, FamilyRsvp } from '../../generated/api'
import { type CalendarEntry, isUpcomingEvent } from '../calendar/calendarEntries'
import { calculateReplyByDate } from '../events/replyByDate'
import { addDays, type LocalDate, type LocalDateTime } from '../time/localTime'

const MIN_CURRENT_EVENT_COUNT = 2
const NOTICE_LEAD_DAYS = 7
const REPLY_BY_LEAD_DAYS = 14

type AgendaSource = {
  events: readonly FamilyEvent[]
  notices: readonly Pick<FamilyNotice, 'eventId'>[]
  /** The household's answers, oldest first. */
  rsvps: readonly Pick<FamilyRsvp, 'eventId'>[]
  timeZone: string
  today: LocalDate
}

/** The events ahead of a family. A canceled event stays until it would end. */
export function listAgendaEntries(
  entries: readonly CalendarEntry[],
  events: readonly Pick<FamilyEvent, 'id' | 'isForHousehold'>[],
  now: LocalDateTime,
): CalendarEntry[] {
  const otherEventIds = new Set(events.filter((event) => !event.isForHousehold).map(({ id }) => id))
  return entries
    .filter(({ id }) => !otherEventIds.has(id))
    .filter((entry) => isUpcomingEvent({ ...entry, isCanceled: false }, now))
}

/**
 * The entries of `agenda` that lead Home: the next two, all until tomorrow, those of the coming week
 * that were moved or canceled, and those whose answer is due.
 */
export function listCurrentEntries(
  agenda: readonly CalendarEntry[],
  source: AgendaSource,
): CalendarEntry[] {
  const tomorrow = addDays(source.today, 1)
  const lastNoticeDate = addDays(source.today, NOTICE_LEAD_DAYS)
  const changedEventIds = new Set(source.notices.map(({ eventId }) => eventId))
  const dueEventIds = listDueEventIds(source)
  return agenda.filter(
    ({ id, startDate }, index) =>
      index < MIN_CURRENT_EVENT_COUNT ||
      startDate <= (changedEventIds.has(id) ? lastNoticeDate : tomorrow) ||
      dueEventIds.includes(id),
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
