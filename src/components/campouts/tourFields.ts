import { resolveTrip, type Trip, type TripField } from '../../domain/campouts/trip'
import { joinDetails } from '../../domain/text'
import { type ClockFormat, formatStandaloneDate } from '../../domain/time/formatting'
import { convertToLocal, type Timestamp } from '../../domain/time/localTime'
import type { Campout } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'

export type TourFieldId = 'departure' | 'destination' | 'drivers' | 'emergencyContact' | 'return'
type TourField = { id: TourFieldId; label: string; value: string }

export function formatTrip(
  trip: Trip,
  clock: ClockFormat,
  timeZone: string,
): Record<TripField, string> {
  function formatTimestamp(timestamp: Timestamp): string {
    const { date, time } = convertToLocal(timestamp, timeZone)
    return joinDetails(formatStandaloneDate(date, 'full'), clock.formatTime(time))
  }

  return { ...trip, depart: formatTimestamp(trip.depart), return: formatTimestamp(trip.return) }
}

/** The tour plan as the planner and the packet show it. A field that is not set has the value ''. */
export function listTourFields(
  campout: Campout,
  eventTrip: Trip,
  clock: ClockFormat,
  timeZone: string,
): TourField[] {
  const texts = formatTrip(resolveTrip(campout, eventTrip), clock, timeZone)
  return [
    createField('destination', texts.destination),
    createField('departure', texts.depart),
    createField('return', texts.return),
    // Semicolons, because a driver's line may contain a comma, as in "Dana, 4 seats".
    createField('drivers', campout.drivers.join('; ')),
    createField('emergencyContact', campout.emergencyContactRole),
  ]
}

function createField(id: TourFieldId, value: string): TourField {
  return { id, label: i18n.t(`campouts.tour.${id}`), value }
}
