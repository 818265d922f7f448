import type { FamilyEvent } from '../../generated/api'
import {
  addDays,
  type ClockTime,
  convertToLocal,
  convertToTimestamp,
  countDaysBetween,
  countMinutesBetween,
  DAY_MINUTES,
  type LocalDate,
  type LocalDateTime,
  shiftLocalDateTime,
} from '../time/localTime'

/** An all-day event stores UTC midnights with an exclusive end, so no time zone shifts its dates. */
export type EventTimes = Pick<FamilyEvent, 'end' | 'isAllDay' | 'start'>

/** An event's times as people read them. The `endDate` of an all-day event is its last day. */
export type LocalEventTimes = {
  isAllDay: boolean
  startDate: LocalDate
  startTime: ClockTime
  endDate: LocalDate
  endTime: ClockTime
}

export function convertToLocalTimes(times: EventTimes, timeZone: string): LocalEventTimes {
  const { isAllDay } = times
  const start = convertToLocal(times.start, isAllDay ? 'UTC' : timeZone)
  const end = convertToLocal(times.end, isAllDay ? 'UTC' : timeZone)
  return {
    isAllDay,
    startDate: start.date,
    startTime: start.time,
    endDate: isAllDay ? addDays(end.date, -1) : end.date,
    endTime: end.time,
  }
}

export function convertToEventTimes(times: LocalEventTimes, timeZone: string): EventTimes {
  const { endDate, endTime, isAllDay, startDate, startTime } = times
  if (isAllDay) {
    return {
      isAllDay,
      start: convertToTimestamp(startDate, '00:00', 'UTC'),
      end: convertToTimestamp(addDays(endDate, 1), '00:00', 'UTC'),
    }
  }
  const start = convertToTimestamp(startDate, startTime, timeZone)
  const end = convertToTimestamp(endDate, endTime, timeZone)
  // A start in the hour that daylight saving skips resolves to an hour later, which can pass `end`.
  return { isAllDay, start, end: end < start ? start : end }
}

export function getLocalStart(times: LocalEventTimes): LocalDateTime {
  return { date: times.startDate, time: times.startTime }
}

export function getLocalEnd(times: LocalEventTimes): LocalDateTime {
  return { date: times.endDate, time: times.endTime }
}

/** Returns the last day that the event occupies. An end at midnight belongs to the day before. */
export function getLastDate(times: LocalEventTimes): LocalDate {
  const { endDate, endTime, isAllDay, startDate } = times
  const lastDate = !isAllDay && endTime === '00:00' ? addDays(endDate, -1) : endDate
  return lastDate < startDate ? startDate : lastDate
}

/** False for an event that is all-day or lasts several days. */
export function isWithinOneDay(times: LocalEventTimes): boolean {
  return !times.isAllDay && getLastDate(times) === times.startDate
}

/** Moves the start and the end by the same number of wall-clock minutes. */
export function shiftLocalTimes(times: LocalEventTimes, minutes: number): LocalEventTimes {
  const start = shiftLocalDateTime(getLocalStart(times), minutes)
  const end = shiftLocalDateTime(getLocalEnd(times), minutes)
  return {
    isAllDay: times.isAllDay,
    startDate: start.date,
    startTime: start.time,
    endDate: end.date,
    endTime: end.time,
  }
}

export function shiftEventTimes(times: EventTimes, minutes: number, timeZone: string): EventTimes {
  return convertToEventTimes(
    shiftLocalTimes(convertToLocalTimes(times, timeZone), minutes),
    timeZone,
  )
}

/** Keeps the clock times and the number of days. */
export function moveToDate(times: LocalEventTimes, startDate: LocalDate): LocalEventTimes {
  return shiftLocalTimes(times, countDaysBetween(times.startDate, startDate) * DAY_MINUTES)
}

export function isEndBeforeStart(times: LocalEventTimes): boolean {
  return times.isAllDay
    ? times.endDate < times.startDate
    : countMinutesBetween(getLocalStart(times), getLocalEnd(times)) < 0
}
