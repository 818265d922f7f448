import { DAY_MS } from '../../time/localTime'
import { CalendarError } from './CalendarError'
import { convertToInstantMs, getDayStart, getInstantMs, type Zone } from './dateValues'
import type { Occurrence } from './expandSeries'
import { type EventDetails, readDetails } from './readDetails'
import type { Period, Schedule } from './readSchedule'
import { TimeFormatter } from './TimeFormatter'
import type { CalendarWarning, ImportWindow, ParsedEvent } from './types'

const MAX_OCCURRENCE_COUNT = 10_000
const MAX_END_MS = Date.UTC(9999, 0)
const REPLACEMENT_CHARACTER = '\ufffd'

/** Converts the occurrences that start in the window to events, and drops exact repeats. */
export class EventCollector {
  readonly warnings: CalendarWarning[] = []
  private readonly eventsByKey = new Map<string, ParsedEvent>()
  private readonly detailsCache = new Map<Schedule, EventDetails>()
  private readonly formatter = new TimeFormatter()
  private readonly dateWindow: { startMs: number; endMs: number }
  private readonly instantWindow: { startMs: number; endMs: number }

  constructor({ windowEnd, windowStart }: ImportWindow, packZone: Zone) {
    this.dateWindow = { startMs: Date.parse(windowStart), endMs: Date.parse(windowEnd) }
    this.instantWindow = {
      startMs: convertToInstantMs(this.dateWindow.startMs, packZone),
      endMs: convertToInstantMs(this.dateWindow.endMs, packZone),
    }
  }

  addOccurrence(occurrence: Occurrence): void {
    const isAllDay = occurrence.start.isDate
    const startMs = getInstantMs(occurrence.start)
    const window = isAllDay ? this.dateWindow : this.instantWindow
    if (startMs < window.startMs || startMs >= window.endMs) {
      return
    }
    const { originalMs, schedule } = occurrence
    const { uid } = schedule
    const { isPrivate, location, notes, title } = this.getDetails(schedule)
    const { formatter } = this
    const endMs = Math.min(calculateEndMs(occurrence, startMs), MAX_END_MS)
    const start = isAllDay ? formatter.formatDate(startMs) : formatter.formatInstant(startMs)
    const end = isAllDay ? formatter.formatDate(endMs) : formatter.formatInstant(endMs)
    const recurrenceId =
      originalMs === undefined ? '' : formatter.formatDate(getDayStart(originalMs))
    const event = { uid, recurrenceId, title, start, end, isAllDay, location, notes, isPrivate }
    // Without a UID, only the remaining fields tell two simultaneous events apart.
    const identity = uid ? `${uid}\0${recurrenceId}` : `${location}\0${notes}`
    this.eventsByKey.set(`${start}\0${title}\0${end}\0${identity}`, event)
    if (this.eventsByKey.size > MAX_OCCURRENCE_COUNT) {
      throw new CalendarError('tooManyEvents')
    }
  }

  /** Returns the events in order of start, title and end. */
  listEvents(): ParsedEvent[] {
    return [...this.eventsByKey.keys()].sort().map((key) => this.eventsByKey.get(key)!)
  }

  private getDetails(schedule: Schedule): EventDetails {
    const cachedDetails = this.detailsCache.get(schedule)
    if (cachedDetails) {
      return cachedDetails
    }
    const details = readDetails(schedule.component)
    this.detailsCache.set(schedule, details)
    if (schedule.unknownZoneId) {
      this.warnings.push({ kind: 'unknownZone', subject: schedule.unknownZoneId })
    }
    if (`${details.title}${details.location}${details.notes}`.includes(REPLACEMENT_CHARACTER)) {
      this.warnings.push({ kind: 'damagedText', subject: details.title })
    }
    return details
  }
}

/** An all-day event lasts at least one day, and no event ends before it starts. */
function calculateEndMs({ duration, start }: Period, startMs: number): number {
  const { dayCount, exactMs } = duration
  if (start.isDate) {
    return startMs + Math.max(1, dayCount + Math.ceil(exactMs / DAY_MS)) * DAY_MS
  }
  const lastDayMs =
    dayCount === 0 ? startMs : convertToInstantMs(start.localMs + dayCount * DAY_MS, start.zone)
  return Math.max(startMs, lastDayMs + exactMs)
}
