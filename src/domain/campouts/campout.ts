import type { Campout, Event } from '../../generated/api'
import { createEventDraft, type EventDraft } from '../calendar/eventDraft'
import { convertToLocalTimes, type EventTimes, getLastDate } from '../calendar/eventTimes'
import {
  addDays,
  convertToLocal,
  convertToTimestamp,
  type LocalDate,
  parseLocalDate,
} from '../time/localTime'

const SATURDAY = 6
const OVERNIGHT_TIMES = { startTime: '10:00', endTime: '11:00' }
const ALL_DAY_TIMES = { depart: '09:00', return: '17:00' }

type TripTimes = Pick<Campout, 'depart' | 'return'>

/** A campout has its event's id, so two leaders who start it offline create one record. */
export function createCampoutRecord(event: Event, timeZone: string): Campout {
  return {
    ...getDefaultTripTimes(event, timeZone),
    id: event.id,
    eventId: event.id,
    destination: event.location,
    drivers: [],
    emergencyContactRole: '',
    readinessChecks: [],
  }
}

/** Describes an overnight event that starts on the first Saturday after `today`. */
export function createCampoutEventDraft(today: LocalDate): EventDraft {
  const startDate = addDays(today, SATURDAY - parseLocalDate(today).day() || 7)
  return {
    ...createEventDraft(startDate),
    type: 'campout',
    times: { ...OVERNIGHT_TIMES, isAllDay: false, startDate, endDate: addDays(startDate, 1) },
  }
}

/** Returns the event's own times, or daytime hours on the dates of an all-day event. */
export function getDefaultTripTimes(event: EventTimes, timeZone: string): TripTimes {
  if (!event.isAllDay) {
    return { depart: event.start, return: event.end }
  }
  const { endDate, startDate } = convertToLocalTimes(event, timeZone)
  return {
    depart: convertToTimestamp(startDate, ALL_DAY_TIMES.depart, timeZone),
    return: convertToTimestamp(endDate, ALL_DAY_TIMES.return, timeZone),
  }
}

/** False if a day of `event` lies outside `trip`, as it does after the event is rescheduled. */
export function coversEventDates(trip: TripTimes, event: EventTimes, timeZone: string): boolean {
  const eventTimes = convertToLocalTimes(event, timeZone)
  return (
    convertToLocal(trip.depart, timeZone).date <= eventTimes.startDate &&
    convertToLocal(trip.return, timeZone).date >= getLastDate(eventTimes)
  )
}

/** Returns one driver for each line of `text` that is not blank. */
export function parseDrivers(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
}
