import { moment } from './moment'

/** A calendar date without a zone, as YYYY-MM-DD. */
export type LocalDate = string
/** A wall-clock time without a zone, as HH:mm. */
export type ClockTime = string
/** An instant in the format of Date.toISOString, so timestamps compare as strings. */
export type Timestamp = string
export type LocalDateTime = { date: LocalDate; time: ClockTime }

export const DATE_FORMAT = 'YYYY-MM-DD'
export const TIME_FORMAT = 'HH:mm'
export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS
export const DAY_MINUTES = DAY_MS / MINUTE_MS
export const WEEK_DAYS = 7
export const WEEK_MS = WEEK_DAYS * DAY_MS

export function addMinutes(time: ClockTime, minutes: number): ClockTime {
  return parseClockTime(time).add(minutes, 'minutes').format(TIME_FORMAT)
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return splitWallClockMs(Date.parse(date) + days * DAY_MS).date
}

export function addMonths(date: LocalDate, months: number): LocalDate {
  return parseLocalDate(date).add(months, 'months').format(DATE_FORMAT)
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay()
}

/** Returns the first date on or after `date` that falls on `weekday`. */
export function findNextWeekday(date: LocalDate, weekday: number): LocalDate {
  return addDays(date, (weekday - getWeekday(date) + WEEK_DAYS) % WEEK_DAYS)
}

/** The weeks, from Sunday to Saturday, that contain a day of the month. */
export function listMonthWeeks(monthStart: LocalDate): LocalDate[][] {
  const firstSunday = addDays(monthStart, -getWeekday(monthStart))
  const weekCount = Math.ceil(countDaysBetween(firstSunday, addMonths(monthStart, 1)) / WEEK_DAYS)
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: WEEK_DAYS }, (_day, dayIndex) =>
      addDays(firstSunday, weekIndex * WEEK_DAYS + dayIndex),
    ),
  )
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

/** Counts wall-clock minutes, so a day has 24 hours even across a daylight saving change. */
export function countMinutesBetween(from: LocalDateTime, to: LocalDateTime): number {
  return (getWallClockMs(to) - getWallClockMs(from)) / MINUTE_MS
}

export function shiftLocalDateTime(dateTime: LocalDateTime, minutes: number): LocalDateTime {
  return splitWallClockMs(getWallClockMs(dateTime) + minutes * MINUTE_MS)
}

export function convertToTimestamp(date: LocalDate, time: ClockTime, timeZone: string): Timestamp {
  const wallClockMs = getWallClockMs({ date, time })
  const offsetMinutes = moment.tz.zone(timeZone)?.parse(wallClockMs) ?? 0
  return new Date(wallClockMs + offsetMinutes * MINUTE_MS).toJSON()
}

export function convertToLocal(instant: Timestamp | number, timeZone: string): LocalDateTime {
  const instantMs = new Date(instant).getTime()
  // A zone's utcOffset is in minutes west of UTC.
  const offsetMinutes = moment.tz.zone(timeZone)?.utcOffset(instantMs) ?? 0
  return splitWallClockMs(instantMs - offsetMinutes * MINUTE_MS)
}

export function parseLocalDate(date: LocalDate): moment.Moment {
  return moment.utc(Date.parse(date))
}

export function parseClockTime(time: ClockTime): moment.Moment {
  return moment.utc(Date.parse(`1970-01-01T${time}Z`))
}

function getWallClockMs({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}Z`)
}

function splitWallClockMs(wallClockMs: number): LocalDateTime {
  const isoText = new Date(wallClockMs).toISOString()
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) }
}
