import type { Campout, Event } from '../../generated/api'
import { convertToLocalTimes, type EventTimes } from '../calendar/eventTimes'
import { convertToTimestamp, type Timestamp } from '../time/localTime'

/** Where and when a campout goes. The event owns each field unless the campout overrides it. */
export type Trip = { depart: Timestamp; destination: string; return: Timestamp }
export type TripField = keyof Trip

const ALL_DAY_TIMES = { depart: '09:00', return: '17:00' }
export const TRIP_FIELDS: readonly TripField[] = ['destination', 'depart', 'return']
/** Where a campout stores the event's value as of the last time a leader set or kept an override. */
const BASE_FIELDS = {
  depart: 'baseDepart',
  destination: 'baseDestination',
  return: 'baseReturn',
} as const
export const NO_OVERRIDES = { depart: null, destination: '', return: null }

/** Returns the event's own place and times, with daytime hours for an all-day event. */
export function getEventTrip(event: EventTimes & Pick<Event, 'location'>, timeZone: string): Trip {
  if (!event.isAllDay) {
    return { depart: event.start, destination: event.location, return: event.end }
  }
  const { endDate, startDate } = convertToLocalTimes(event, timeZone)
  return {
    depart: convertToTimestamp(startDate, ALL_DAY_TIMES.depart, timeZone),
    destination: event.location,
    return: convertToTimestamp(endDate, ALL_DAY_TIMES.return, timeZone),
  }
}

export function resolveTrip(campout: Campout, eventTrip: Trip): Trip {
  return {
    depart: campout.depart ?? eventTrip.depart,
    destination: campout.destination || eventTrip.destination,
    return: campout.return ?? eventTrip.return,
  }
}

/** Returns what a campout stores for `fields`. A blank, or the event's value, is no override. */
export function convertToOverrides(
  trip: Trip,
  fields: readonly TripField[],
  eventTrip: Trip,
): Partial<Campout> {
  const entries = fields.flatMap((field) => {
    const isOverride = trip[field] !== '' && trip[field] !== eventTrip[field]
    return [
      [field, isOverride ? trip[field] : NO_OVERRIDES[field]],
      [BASE_FIELDS[field], isOverride ? eventTrip[field] : NO_OVERRIDES[field]],
    ]
  })
  return Object.fromEntries(entries)
}

/** Lists the overridden fields whose value in the event has since changed to another value. */
export function listOutdatedOverrides(campout: Campout, eventTrip: Trip): TripField[] {
  const trip = resolveTrip(campout, eventTrip)
  return TRIP_FIELDS.filter(
    (field) => !['', trip[field], campout[BASE_FIELDS[field]]].includes(eventTrip[field]),
  )
}
