import { type ClockTime, type LocalDate, parseClockTime, parseLocalDate } from './localTime'
import { moment } from './moment'

const DATE_PATTERNS = {
  day: 'D',
  full: 'ddd, MMM D, YYYY',
  long: 'dddd, MMMM D',
  longMonthDay: 'MMMM D',
  longWeekday: 'dddd',
  month: 'MMMM',
  monthDay: 'MMM D',
  monthDayYear: 'MMMM D, YYYY',
  monthYear: 'MMMM YYYY',
  short: 'ddd, MMM D',
  shortMonth: 'MMM',
  weekday: 'ddd',
  weekdayDay: 'ddd D',
}

export function formatDate(date: LocalDate, style: keyof typeof DATE_PATTERNS = 'short'): string {
  return parseLocalDate(date).format(DATE_PATTERNS[style])
}

/** "March", with the year added when it is not the year of `today`. */
export function formatMonth(date: LocalDate, today: LocalDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'month' : 'monthYear')
}

/** 0 is Sunday. */
export function formatWeekday(weekday: number, style: 'longWeekday' | 'weekday'): string {
  return moment.utc(0).day(weekday).format(DATE_PATTERNS[style])
}

/** Starts with Sunday. */
export function listWeekdayInitials(): string[] {
  return moment.weekdays().map((weekday) => weekday.charAt(0))
}

export type ClockFormat = {
  /** "6:30 PM" or "18:30" */
  formatTime: (time: ClockTime) => string
  /** "6:30" or "18:30" */
  formatShortTime: (time: ClockTime) => string
  /** "6:30–7:30 PM" or "18:30–19:30" */
  formatTimeRange: (start: ClockTime, end: ClockTime) => string
}

export function createClockFormat(uses24HourClock: boolean): ClockFormat {
  function formatTime(time: ClockTime): string {
    return uses24HourClock ? time : parseClockTime(time).format('h:mm A')
  }
  function formatShortTime(time: ClockTime): string {
    return uses24HourClock ? time : parseClockTime(time).format('h:mm')
  }
  function formatTimeRange(start: ClockTime, end: ClockTime): string {
    if (start === end) {
      return formatTime(start)
    }
    const formatStart = isMorning(start) === isMorning(end) ? formatShortTime : formatTime
    return `${formatStart(start)}–${formatTime(end)}`
  }
  return { formatShortTime, formatTime, formatTimeRange }
}

function isMorning(time: ClockTime): boolean {
  return time < '12:00'
}
