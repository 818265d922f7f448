import type { LocalDate } from '../../time/localTime'

/** One occurrence. Times are YYYY-MM-DDTHH:mm:ssZ, or dates with an exclusive end if `isAllDay`. */
export type ParsedEvent = {
  /** Empty if the source has none. */
  uid: string
  /** The original local date of an occurrence in a series. Empty for a single event. */
  recurrenceId: string
  title: string
  start: string
  end: string
  isAllDay: boolean
  location: string
  notes: string
  isPrivate: boolean
}

export type CalendarWarning =
  | { kind: 'skippedEvent'; subject: string; uid: string }
  | { kind: 'corruptText' | 'unknownZone'; subject: string }

export type ParsedCalendar = {
  name: string
  events: ParsedEvent[]
  /** The occurrences with STATUS:CANCELLED, which `events` omits. */
  canceledEvents: ParsedEvent[]
  warnings: CalendarWarning[]
}

/** Selects the occurrences that start in [windowStart, windowEnd), as dates in `timeZone`. */
export type ImportWindow = { timeZone: string; windowStart: LocalDate; windowEnd: LocalDate }
