import type { FamilyEvent, FamilyNotice, FamilyRsvp } from '../../generated/api'
import { type CalendarEntry, isUpcomingEvent } from '../calendar/calendarEntries'
import { calculateReplyByDate } from '../events/replyByDate'
import {
  addDays,
  convertToLocal,
  type LocalDate,
  type LocalDateTime,
  WEEK_DAYS,
} from '../time/localTime'

export const RECENT_CHANGE_DAYS = 14
const MIN_CURRENT_EVENT_COUNT = 2
const REPLY_BY_LEAD_DAYS = 14
// One edit of a series changes all of its events.
const TARGET_CHANGE_COUNT = 3

type AgendaSource = {
  /** Events that count as unanswered even with an answer, so that their cards do not move. */
  askedIds: readonly string[]
  events: readonly FamilyEvent[]
  notices: readonly Pick<FamilyNotice, 'createdAt' | 'eventId'>[]
  rsvps: readonly Pick<FamilyRsvp, 'answer' | 'eventId'>[]
  timeZone: string
  today: LocalDate
}

type GroupName = 'answered' | 'asked' | 'changed' | 'later' | 'next' | 'today'
export type AgendaGroups = Record<GroupName, CalendarEntry[]>

/** The events ahead of a family. A canceled event stays until it would end. */
export function listAgendaEntries(
  entries: readonly CalendarEntry[],
  now: LocalDateTime,
): CalendarEntry[] {
  return entries.filter((entry) => isUpcomingEvent({ ...entry, isCanceled: false }, now))
}

/** Assigns each entry of `agenda` to one section of Parent home. `next` has the first entry. */
export function groupAgenda(agenda: readonly CalendarEntry[], source: AgendaSource): AgendaGroups {
  const { askedIds, rsvps, today } = source
  const groups: AgendaGroups = {
    answered: [],
    asked: [],
    changed: [],
    later: [],
    next: [],
    today: [],
  }
  const answersByEventId = new Map(rsvps.map(({ answer, eventId }) => [eventId, answer]))
  const changedIds = listChangedEventIds(source)
  const dueIds = listDueEventIds(source)
  const lastCurrentDate = addDays(today, WEEK_DAYS)

  function getGroupName({ id, isCanceled, startDate }: CalendarEntry, index: number): GroupName {
    const answer = answersByEventId.get(id)
    const mayAttend = answer === 'yes' || answer === 'maybe'
    const isCurrent = index < MIN_CURRENT_EVENT_COUNT || startDate <= lastCurrentDate
    const needsAnswer = !isCanceled && (answer === undefined || askedIds.includes(id))
    if (needsAnswer && (isCurrent || dueIds.includes(id))) {
      return 'asked'
    }
    if (!isCurrent) {
      const isRelevant = mayAttend || (!answer && groups.changed.length < TARGET_CHANGE_COUNT)
      return isRelevant && changedIds.includes(id) ? 'changed' : 'later'
    }
    if (!isCanceled && mayAttend && startDate <= today) {
      return 'today'
    }
    return isCanceled || changedIds.includes(id) ? 'changed' : 'answered'
  }

  for (const [index, entry] of agenda.entries()) {
    groups[index === 0 ? 'next' : getGroupName(entry, index)].push(entry)
  }
  return groups
}

function listChangedEventIds({ notices, timeZone, today }: AgendaSource): string[] {
  const cutoffDate = addDays(today, -RECENT_CHANGE_DAYS)
  return notices
    .filter(({ createdAt }) => convertToLocal(createdAt, timeZone).date > cutoffDate)
    .map(({ eventId }) => eventId)
}

/** The events whose reply-by date is near or has passed. */
function listDueEventIds({ events, timeZone, today }: AgendaSource): string[] {
  const lastDueDate = addDays(today, REPLY_BY_LEAD_DAYS)
  return events
    .filter((event) => {
      const replyByDate = calculateReplyByDate(event, timeZone)
      return replyByDate !== null && replyByDate <= lastDueDate
    })
    .map(({ id }) => id)
}
