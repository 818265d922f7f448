import type { Event } from '../../generated/api'
import { writeChange } from '../records/applyChanges'
import type { Change } from '../records/changes'
import { getRecord, type Tables, TableWriter } from '../records/tables'
import type { Values } from '../records/values'
import { calculateOffsetChange } from './planTimes'

// An offset counts from its event's start, or from midnight if the event is all-day. Another leader
// can switch that origin, so a change that sets an offset carries the event that it was made for.

type BaseEvent = Pick<Event, 'end' | 'id' | 'isAllDay' | 'start'>

/** Sets `baseEvent` if `change` sets an offset. */
export function addBaseEvent(change: Change, { end, id, isAllDay, start }: BaseEvent): Change {
  return hasOffset(change.values) ? { ...change, baseEvent: { id, start, end, isAllDay } } : change
}

/**
 * Returns `change` with the same clock time, based on its event in `tables`. Without a `baseEvent`,
 * the offset already counts from that event. server/denlight/sync/offsets.py does the same.
 */
export function rebaseOffset(tables: Tables, change: Change, timeZone: string): Change {
  const { baseEvent, baseValues, recordId, recordType, values } = change
  if (!hasOffset(values)) {
    return change
  }
  const record: Values = { ...getRecord(tables, recordType, recordId), ...values }
  const event = getRecord(tables, 'event', String(record.eventId))
  if (!event) {
    return change
  }
  const minutes = calculateOffsetChange(baseEvent ?? event, event, timeZone)
  const isSameEvent = baseValues?.eventId === values.eventId
  return {
    ...addBaseEvent(change, event),
    values: shiftOffset(values, minutes),
    baseValues: shiftOffset(baseValues, isSameEvent ? minutes : 0),
  }
}

/** Rebases each of `changes` on its event as the preceding ones leave it. */
export function rebaseOffsets(
  tables: Tables,
  changes: readonly Change[],
  timeZone: string,
): Change[] {
  if (!changes.some(({ values }) => hasOffset(values))) {
    return [...changes]
  }
  const writer = new TableWriter(tables)
  return changes.map((change) => {
    if (change.recordType === 'event') {
      writeChange(writer, change)
    }
    return rebaseOffset(writer.tables, change, timeZone)
  })
}

function hasOffset(values: Values | undefined): values is Values & { startOffsetMinutes: number } {
  return typeof values?.startOffsetMinutes === 'number'
}

function shiftOffset(values: Values | undefined, minutes: number): Values | undefined {
  return hasOffset(values)
    ? { ...values, startOffsetMinutes: values.startOffsetMinutes + minutes }
    : values
}
