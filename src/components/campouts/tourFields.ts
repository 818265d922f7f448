import { joinDetails } from '../../domain/text'
import { type ClockFormat, formatDate } from '../../domain/time/formatting'
import { convertToLocal, type Timestamp } from '../../domain/time/localTime'
import type { Campout } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'

export type TourFieldId = 'departure' | 'destination' | 'drivers' | 'emergencyContact' | 'return'
type TourField = { id: TourFieldId; label: string; value: string }

/** The tour plan as the planner and the packet show it. A field that is not set has the value ''. */
export function listTourFields(
  campout: Campout,
  clock: ClockFormat,
  timeZone: string,
): TourField[] {
  function formatTimestamp(timestamp: Timestamp): string {
    const { date, time } = convertToLocal(timestamp, timeZone)
    return joinDetails(formatDate(date, 'full'), clock.formatTime(time))
  }

  return [
    createField('destination', campout.destination),
    createField('departure', formatTimestamp(campout.depart)),
    createField('return', formatTimestamp(campout.return)),
    // Semicolons, because a driver's line may contain a comma, as in "Dana, 4 seats".
    createField('drivers', campout.drivers.join('; ')),
    createField('emergencyContact', campout.emergencyContactRole),
  ]
}

function createField(id: TourFieldId, value: string): TourField {
  return { id, label: i18n.t(`campouts.tour.${id}`), value }
}
