import { groupBy } from '../../collections'
import { DAY_MS } from '../../time/localTime'
import { CalendarError } from './CalendarError'
import { convertToInstantMs, type Zone } from './dateValues'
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
  private readonly events: ParsedEvent[] = []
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
    const { isDate, localMs, zone } = occurrence.start
    const startMs = convertToInstantMs(localMs, zone)
    const window = isDate ? this.dateWindow : this.instantWindow
    if (startMs >= window.startMs && startMs < window.endMs) {
      this.addEvent(occurrence, startMs)
    }
  }

  /** Returns the events in order of start, title and end. */
  listEvents(): ParsedEvent[] {
    // Sorting strings needs no comparator, which an interpreter is slow to call.
    const eventsByStart = groupBy(this.events, ({ start }) => start)
    const starts = [...eventsByStart.keys()].sort()
    return starts.flatMap((start) => listDistinctEvents(eventsByStart.get(start)!))
  }

  private addEvent(occurrence: Occurrence, startMs: number): void {
    const { events, formatter } = this
    if (events.length === MAX_OCCURRENCE_COUNT) {
      throw new CalendarError('tooManyEvents')
    }
    const { originalMs, schedule } = occurrence
    const { uid } = schedule
    const { isPrivate, location, notes, title } = this.getDetails(schedule)
    const isAllDay = occurrence.start.isDate
    const endMs = Math.min(calculateEndMs(occurrence, startMs), MAX_END_MS)
    const start = isAllDay ? formatter.formatDate(startMs) : formatter.formatInstant(startMs)
    const end = isAllDay ? formatter.formatDate(endMs) : formatter.formatInstant(endMs)
    const recurrenceId = originalMs === undefined ? '' : formatter.formatDate(originalMs)
    events.push({ uid, recurrenceId, title, start, end, isAllDay, location, notes, isPrivate })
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
      this.warnings.push({ kind: 'corruptText', subject: details.title })
    }
    return details
  }
}

/** Sorts events that have one start, and keeps the last revision of each repeated event. */
function listDistinctEvents(events: ParsedEvent[]): ParsedEvent[] {
  return events.sort(compareEvents).filter((event, index) => {
    const nextEvent = events[index + 1]
    return !nextEvent || compareEvents(event, nextEvent) !== 0
  })
}

function compareEvents(left: ParsedEvent, right: ParsedEvent): number {
  if (left.title !== right.title) {
    return left.title < right.title ? -1 : 1
  }
  const leftKey = formatTieBreakKey(left)
  const rightKey = formatTieBreakKey(right)
  return leftKey < rightKey ? -1 : Number(leftKey > rightKey)
}

/** Without a UID, only the remaining fields tell two simultaneous events apart. */
function formatTieBreakKey({ end, location, notes, recurrenceId, uid }: ParsedEvent): string {
  return uid ? `${end}\0${uid}\0${recurrenceId}` : `${end}\0${location}\0${notes}`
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
