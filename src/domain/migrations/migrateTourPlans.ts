import type { Event } from '../../generated/api'
import { getEventTrip, NO_OVERRIDES, TRIP_FIELDS } from '../campouts/trip'
import { indexRecords, indexVisibleRecords } from './indexRecords'
import { mapChanges, type MigrationSet, type Values } from './MigrationSet'

const NO_BASE_VALUES = { baseDepart: null, baseDestination: '', baseReturn: null }

/**
 * A destination or time that equals the event's stops being an override. The others have no base
 * value, so they are flagged until a leader reviews them.
 */
export function migrateTourPlans(set: MigrationSet): MigrationSet {
  const storedEvents = indexRecords<Event>(set, 'event')
  const visibleEvents = indexVisibleRecords<Event>(set, 'event')

  function clearEventValues(values: Values, event: Event | undefined): Values {
    const eventTrip = event && getEventTrip(event, set.timeZone)
    const fields = TRIP_FIELDS.filter((field) => eventTrip && values[field] === eventTrip[field])
    return { ...values, ...Object.fromEntries(fields.map((field) => [field, NO_OVERRIDES[field]])) }
  }

  const campouts = (set.records.campout ?? []).map(({ id, ...values }) => ({
    ...NO_BASE_VALUES,
    ...clearEventValues(values, storedEvents.get(id)),
    id,
  }))
  return mapChanges({ ...set, records: { ...set.records, campout: campouts } }, (change) =>
    change.recordType === 'campout' && change.values
      ? { ...change, values: clearEventValues(change.values, visibleEvents.get(change.recordId)) }
      : change,
  )
}
