import type { FamilyEvent, Feed, Membership } from '../../generated/api'
import { convertToLocalTimes } from '../calendar/eventTimes'
import { sortBy } from '../collections'
import { addDays, convertToTimestamp, HOUR_MS } from '../time/localTime'

// iOS keeps 64 scheduled notifications, which the live view's cues also use.
export const MAX_REMINDER_COUNT = 40
const ALL_DAY_REMINDER_TIMES = { dayBefore: '18:00', sameDay: '08:00' }

export type PackFeed = {
  feed: Pick<Feed, 'events' | 'rsvps'>
  membership: { pack: Pick<Membership['pack'], 'id' | 'timeZone'> }
}

export type Reminder = {
  dueAt: number
  event: FamilyEvent
  pack: PackFeed['membership']['pack']
  timing: 'dayBefore' | 'sameDay'
}

/** Returns the nearest reminders after `nowMs`, across all packs. */
export function listReminders(packFeeds: readonly PackFeed[], nowMs: number): Reminder[] {
  const reminders = packFeeds.flatMap((packFeed) =>
    listEligibleEvents(packFeed, nowMs)
      // A feed is ordered by start, so later events need no time zone conversion.
      .slice(0, 2 * MAX_REMINDER_COUNT)
      .flatMap((event) => buildReminders(event, packFeed.membership.pack))
      .filter(({ dueAt }) => dueAt > nowMs),
  )
  return sortBy(reminders, ({ dueAt }) => dueAt).slice(0, MAX_REMINDER_COUNT)
}

function listEligibleEvents({ feed }: PackFeed, nowMs: number): FamilyEvent[] {
  const answers = new Map(feed.rsvps.map(({ answer, eventId }) => [eventId, answer]))
  return feed.events
    .filter(({ canceledAt, end }) => !canceledAt && Date.parse(end) > nowMs)
    .filter(({ id, isForHousehold }) => isForHousehold && answers.get(id) !== 'no')
}

function buildReminders(event: FamilyEvent, pack: Reminder['pack']): Reminder[] {
  const { isAllDay, startDate, startTime } = convertToLocalTimes(event, pack.timeZone)
  const dayBeforeTime = isAllDay ? ALL_DAY_REMINDER_TIMES.dayBefore : startTime
  const dayBeforeMs = Date.parse(
    convertToTimestamp(addDays(startDate, -1), dayBeforeTime, pack.timeZone),
  )
  const sameDayMs = isAllDay
    ? Date.parse(convertToTimestamp(startDate, ALL_DAY_REMINDER_TIMES.sameDay, pack.timeZone))
    : Date.parse(event.start) - 2 * HOUR_MS
  return [
    { dueAt: dayBeforeMs, event, pack, timing: 'dayBefore' },
    { dueAt: sameDayMs, event, pack, timing: 'sameDay' },
  ]
}
