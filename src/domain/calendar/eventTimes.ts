import type { FamilyEvent } from '../../generated/api'
import {
  addDays,
  type ClockTime,
  convertToLocal,
  convertToTimestamp,
  type LocalDate,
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
  return {
    isAllDay,
    start: convertToTimestamp(startDate, startTime, timeZone),
    end: convertToTimestamp(endDate, endTime, timeZone),
  }
}
