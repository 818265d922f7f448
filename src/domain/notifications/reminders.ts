import type { FamilyEvent, FamilySheet, Feed, Membership } from '../../generated/api'
import { calculatePlanStart } from '../calendar/planTimes'
import { groupBy, sortBy } from '../collections'
import {
  addDays,
  type ClockTime,
  convertToTimestamp,
  HOUR_MS,
  type LocalDate,
} from '../time/localTime'

// iOS keeps 64 scheduled notifications, which the live view's cues also use.
export const MAX_REMINDER_COUNT = 40
const ALL_DAY_REMINDER_TIMES = { dayBefore: '18:00', sameDay: '08:00' }
const EVENT_LEAD_MS = 2 * HOUR_MS
const SHIFT_LEAD_MS = HOUR_MS

export type PackFeed = {
  feed: Pick<Feed, 'events' | 'rsvps' | 'sheets'>
  membership: { pack: Pick<Membership['pack'], 'id' | 'timeZone'> }
}

type ReminderSubject = {
  event: FamilyEvent
  pack: PackFeed['membership']['pack']
  /** Set for a reminder of the user's own spot. */
  sheet?: FamilySheet
}

export type Reminder = ReminderSubject & {
  dueAt: number
  /** The start of the shift or event. Null if that is all-day. */
  startTime: ClockTime | null
  timing: 'dayBefore' | 'sameDay'
}

/** Returns the nearest reminders after `nowMs`, across all packs. */
export function listReminders(packFeeds: readonly PackFeed[], nowMs: number): Reminder[] {
  const reminders = packFeeds
    .flatMap((packFeed) => [
      ...listEventReminders(packFeed, nowMs),
      ...listClaimReminders(packFeed),
    ])
    .filter(({ dueAt }) => dueAt > nowMs)
  return sortBy(reminders, ({ dueAt }) => dueAt).slice(0, MAX_REMINDER_COUNT)
}

function listEventReminders({ feed, membership }: PackFeed, nowMs: number): Reminder[] {
  const answers = new Map(feed.rsvps.map(({ answer, eventId }) => [eventId, answer]))
  const events = feed.events
    .filter(({ canceledAt, end }) => !canceledAt && Date.parse(end) > nowMs)
    .filter(({ id, isForHousehold }) => isForHousehold && answers.get(id) !== 'no')
  // A feed is ordered by start, so later events need no time zone conversion.
  return events
    .slice(0, 2 * MAX_REMINDER_COUNT)
    .flatMap((event) => buildReminders({ event, pack: membership.pack }))
}

/** A spot reminds whatever the RSVP says. One without a time reminds only the day before. */
function listClaimReminders({ feed, membership: { pack } }: PackFeed): Reminder[] {
  const claimedSheets = feed.sheets.filter(({ hasOwnClaim }) => hasOwnClaim)
  const sheetsByEventId = groupBy(claimedSheets, ({ eventId }) => eventId)
  return feed.events
    .filter(({ canceledAt }) => !canceledAt)
    .flatMap(
      (event) => sheetsByEventId.get(event.id)?.map((sheet) => ({ event, pack, sheet })) ?? [],
    )
    .flatMap(buildReminders)
    .filter(({ sheet, timing }) => timing === 'dayBefore' || sheet?.startOffsetMinutes !== null)
}

function buildReminders(subject: ReminderSubject): Reminder[] {
  const { event, pack, sheet } = subject
  const shiftOffsetMinutes = sheet?.startOffsetMinutes ?? null
  const isShift = shiftOffsetMinutes !== null
  const start = calculatePlanStart(event, shiftOffsetMinutes ?? 0, pack.timeZone)
  const startTime = event.isAllDay && !isShift ? null : start.time
  const convertToMs = (date: LocalDate, time: ClockTime): number =>
    Date.parse(convertToTimestamp(date, time, pack.timeZone))
  const dayBeforeTime = startTime ?? ALL_DAY_REMINDER_TIMES.dayBefore
  const dayBeforeMs = convertToMs(addDays(start.date, -1), dayBeforeTime)
  const sameDayMs = startTime
    ? convertToMs(start.date, startTime) - (isShift ? SHIFT_LEAD_MS : EVENT_LEAD_MS)
    : convertToMs(start.date, ALL_DAY_REMINDER_TIMES.sameDay)
  return [
    { ...subject, dueAt: dayBeforeMs, startTime, timing: 'dayBefore' },
    { ...subject, dueAt: sameDayMs, startTime, timing: 'sameDay' },
  ]
}
