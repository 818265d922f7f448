import { getActiveLanguage } from '../languages/activeLanguage'
import { capitalizeText } from '../text'
import { DATE_PATTERNS, type DateStyle } from './datePatterns'
import { type ClockTime, type LocalDate, parseClockTime, parseLocalDate } from './localTime'
import { moment } from './moment'

/** For a date after other text, where Spanish months and weekdays are lowercase. */
export function formatDate(date: LocalDate, style: DateStyle = 'short'): string {
  return formatMoment(parseLocalDate(date), style)
}

/** For a date that starts a heading or a line. */
export function formatStandaloneDate(date: LocalDate, style: DateStyle = 'short'): string {
  return capitalizeText(formatDate(date, style))
}

/** The heading "March", with the year added when it is not the year of `today`. */
export function formatMonth(date: LocalDate, today: LocalDate): string {
  return formatStandaloneDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'month' : 'monthYear')
}

/** 0 is Sunday. */
export function formatWeekday(weekday: number, style: 'longWeekday' | 'weekday'): string {
  return formatMoment(moment.utc(0).day(weekday), style)
}

/** Starts with Sunday. */
export function listWeekdayInitials(): string[] {
  const weekdays = moment.localeData(getActiveLanguage()).weekdays()
  return weekdays.map((weekday) => weekday.charAt(0).toUpperCase())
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
    return uses24HourClock
      ? time
      : parseClockTime(time).locale(getActiveLanguage()).format('h:mm A')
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

function formatMoment(value: moment.Moment, style: DateStyle): string {
  const language = getActiveLanguage()
  return value.locale(language).format(DATE_PATTERNS[language][style])
}

function isMorning(time: ClockTime): boolean {
  return time < '12:00'
}
