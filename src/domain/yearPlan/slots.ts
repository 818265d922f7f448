import type { CalendarEntry } from '../calendar/calendarEntries'
import { listPatternDates } from '../calendar/meetingPattern'
import { findNoMeetingDate } from '../calendar/noMeetingDates'
import { sortBy } from '../collections'
import {
  type ClockTime,
  countDaysBetween,
  countMinutesBetween,
  getWeekday,
  type LocalDate,
  type LocalDateTime,
} from '../time/localTime'
import { findSkipReason, type SkipReason } from './skipReasons'
import { listAttendedEntries, type YearContext } from './yearContext'
import type { YearSettings } from './yearSettings'

// A den meeting within this distance of a pattern's date is that week's meeting.
const SAME_WEEK_DAYS = 3

/** A time at which a plan can run. Without `eventId`, saving the plan creates its event. */
export type Slot = {
  date: LocalDate
  eventId?: string
  location: string
  skipReason?: SkipReason
  startTime: ClockTime
}

/** Returns the den's unplanned meeting dates, and the pattern's dates in weeks that have none. */
export function listSlots(
  context: YearContext,
  settings: YearSettings,
  now: LocalDateTime,
): Slot[] {
  const { dateOverrides, finishDate, startDate } = settings
  const slots = [...listExistingSlots(context, settings), ...listNewSlots(context, settings)]
    .filter(({ date }) => startDate <= date && date <= finishDate)
    .filter(({ date, startTime }) => countMinutesBetween(now, { date, time: startTime }) > 0)
    .map((slot) => {
      const meetsOnDate = dateOverrides[slot.date]
      return meetsOnDate === undefined
        ? slot
        : { ...slot, skipReason: meetsOnDate ? undefined : (slot.skipReason ?? { label: '' }) }
    })
  return sortBy(slots, ({ date }) => date)
}

/** `allDayStartTime` is the plan's start if the event has no time of its own. */
export function convertToSlot(entry: CalendarEntry, allDayStartTime: ClockTime): Slot {
  const { id, isAllDay, location, startDate, startTime } = entry
  return {
    date: startDate,
    eventId: id,
    location,
    startTime: isAllDay ? allDayStartTime : startTime,
  }
}

function listExistingSlots(context: YearContext, { startTime }: YearSettings): Slot[] {
  return context.unplannedEntries
    .filter(({ type }) => type === 'den_meeting')
    .map((entry) => {
      const noMeetingDate = findNoMeetingDate(context.noMeetingDates, entry.startDate)
      const skipReason = noMeetingDate && { label: noMeetingDate.label }
      return { ...convertToSlot(entry, startTime), skipReason }
    })
}

function listNewSlots(
  { denId, entries, noMeetingDates }: YearContext,
  settings: YearSettings,
): Slot[] {
  const { finishDate, location, pattern, startDate, startTime } = settings
  const attendedEntries = listAttendedEntries(entries, [denId])
  const meetingDates = entries
    .filter(({ denIds, type }) => type === 'den_meeting' && denIds.includes(denId))
    .map((entry) => entry.startDate)
  const anchorDate = meetingDates.filter((date) => getWeekday(date) === pattern.weekday).at(-1)
  return listPatternDates(pattern, startDate, finishDate, anchorDate)
    .filter((date) =>
      meetingDates.every((other) => Math.abs(countDaysBetween(date, other)) > SAME_WEEK_DAYS),
    )
    .map((date) => ({
      date,
      location,
      skipReason: findSkipReason(date, noMeetingDates, attendedEntries),
      startTime,
    }))
}
