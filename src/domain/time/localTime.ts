import moment from 'moment-timezone'

/** A calendar date without a zone, as YYYY-MM-DD. */
export type LocalDate = string
/** A wall-clock time without a zone, as HH:mm. */
export type ClockTime = string
/** An instant in the format of Date.toISOString, so timestamps compare as strings. */
export type Timestamp = string

export const DATE_FORMAT = 'YYYY-MM-DD'
export const TIME_FORMAT = 'HH:mm'
export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export function addMinutes(time: ClockTime, minutes: number): ClockTime {
  return parseClockTime(time).add(minutes, 'minutes').format(TIME_FORMAT)
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return parseLocalDate(date).add(days, 'days').format(DATE_FORMAT)
}

export function convertToTimestamp(date: LocalDate, time: ClockTime, timeZone: string): Timestamp {
  return moment.tz(`${date}T${time}`, timeZone).toISOString()
}

export function convertToLocal(
  instant: Timestamp | number,
  timeZone: string,
): { date: LocalDate; time: ClockTime } {
  const zoned = moment.tz(new Date(instant), timeZone)
  return { date: zoned.format(DATE_FORMAT), time: zoned.format(TIME_FORMAT) }
}

export function parseLocalDate(date: LocalDate): moment.Moment {
  return moment.utc(Date.parse(date))
}

export function parseClockTime(time: ClockTime): moment.Moment {
  return moment.utc(Date.parse(`1970-01-01T${time}Z`))
}
