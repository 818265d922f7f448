import type { AdventurePlan } from '../adventures/adventurePlans'
import { listPatternDates, type MeetingPattern } from '../calendar/meetingPattern'
import { sortBy } from '../collections'
import { calculateTotalMinutes } from '../meetings/schedule'
import { countDaysBetween, DAY_MINUTES, type LocalDate } from '../time/localTime'
import { type AdventurePart, getLeadDays, isEarlierPart } from './adventureParts'
import type { Assignment } from './assignSlots'
import { isInSeason } from './seasons'
import { findSkipReason } from './skipReasons'
import { convertToSlot, type Slot } from './slots'
import { listAttendedEntries, type YearContext } from './yearContext'
import type { YearSettings } from './yearSettings'

const SATURDAYS: MeetingPattern = { frequency: 'weekly', ordinals: [], weekday: 6 }
// The meeting before a weekend plan prepares for it.
const MIN_DAYS_AFTER_EARLIER_PART = 7

export const DAYTIME_START_TIME = '09:00'
const OVERNIGHT_START_TIME = '13:00'

export function isOvernight({ blocks }: AdventurePlan): boolean {
  return calculateTotalMinutes(blocks) > DAY_MINUTES / 2
}

/** Returns a Saturday after the adventure's earlier parts, or a campout that the den already has. */
export function findWeekendSlot(
  part: AdventurePart,
  assignments: readonly Assignment[],
  { context, settings, today }: { context: YearContext; settings: YearSettings; today: LocalDate },
): Slot | undefined {
  const { plan } = part
  const earlierDates = assignments
    .filter((assignment) => isEarlierPart(assignment.part, part))
    .map(({ slot }) => slot.date)
  const busyDates = new Set([
    ...assignments.map(({ slot }) => slot.date),
    ...listAttendedEntries(context.entries, [context.denId]).map(({ startDate }) => startDate),
  ])
  const slots = listWeekendSlots(plan, context, settings)
    .filter(({ date }) => [today, ...earlierDates].every((earlierDate) => earlierDate < date))
    .filter(({ date }) => settings.dateOverrides[date] !== false)
  return sortBy(
    slots,
    ({ eventId }) => Number(!eventId),
    ({ date }) => Number(!isInSeason(plan.season, date)),
    ({ date }) => Number(busyDates.has(date)),
    ({ date }) => Math.max(getLeadDays(plan) - countDaysBetween(today, date), 0),
    ({ date }) =>
      Number(
        earlierDates.some((other) => countDaysBetween(other, date) < MIN_DAYS_AFTER_EARLIER_PART),
      ),
  )[0]
}

function listWeekendSlots(
  plan: AdventurePlan,
  { denId, entries, noMeetingDates, unplannedEntries }: YearContext,
  { finishDate, startDate }: YearSettings,
): Slot[] {
  const startTime = isOvernight(plan) ? OVERNIGHT_START_TIME : DAYTIME_START_TIME
  const attendedEntries = listAttendedEntries(entries, [denId])
  const campouts = unplannedEntries
    .filter(({ type }) => type === 'campout' && isOvernight(plan))
    .map((entry) => convertToSlot(entry, startTime))
    .filter(({ date }) => startDate <= date && date <= finishDate)
  const saturdays = listPatternDates(SATURDAYS, startDate, finishDate)
    .filter((date) => !findSkipReason(date, noMeetingDates, attendedEntries))
    .map((date) => ({ date, location: '', startTime }))
  return [...campouts, ...saturdays]
}
