import type { Event, Pack, RecordType } from '../../generated/api'
import { sortBy } from '../collections'
import type { Change } from '../records/changes'
import { type CopyRule, getDefinition } from '../records/definitions'
import { deriveAvailableId } from '../records/deriveId'
import { type Reference, REFERENCES } from '../records/references'
import { findRecords, type Tables } from '../records/tables'
import type { AnyRecord } from '../records/types'
import type { Values } from '../records/values'
import {
  convertToLocal,
  convertToTimestamp,
  shiftLocalDateTime,
  type Timestamp,
} from '../time/localTime'
import { getCopyRules } from './copyRules'
import type { EventDraft } from './eventDraft'
import { convertToEventTimes } from './eventTimes'
import { calculateOffsetChange, calculatePlanStart, calculateStartOffset } from './planTimes'
import type { SeriesValues } from './series'

/** The fields of `draft` take precedence over those of `source`. */
type EventCopy = SeriesValues & { draft: EventDraft; id: string; source: Event }

type Shift = { offsetMinutes: number; timestampMinutes: number; timeZone: string }

/**
 * Creates an event and its descendants from `copy.source`, following their copyRules. The ids of the
 * descendants derive from `copy.id`, so two leaders who make the same copy create one.
 */
export function buildEventCopy(
  tables: Tables,
  copy: EventCopy,
  { id: packId, timeZone }: Pick<Pack, 'id' | 'timeZone'>,
): Change[] {
  const { draft, id: eventId, seriesFrequency, seriesId, source } = copy
  const { times: localTimes, ...details } = draft
  const times = convertToEventTimes(localTimes, timeZone)
  const offsetMinutes = calculateOffsetChange(source, times, timeZone)
  const startMinutes = calculateStartOffset(
    source,
    calculatePlanStart(times, 0, timeZone),
    timeZone,
  )
  const shift = { offsetMinutes, timestampMinutes: startMinutes + offsetMinutes, timeZone }
  const changes: Change[] = []
  const usedIds = new Set<string>()

  function deriveChildId(recordType: RecordType, child: AnyRecord): string {
    const parts = getDefinition(recordType).listIdParts?.(child) ?? ['copy', eventId, child.id]
    return deriveAvailableId(packId, parts, (id) => usedIds.has(id))
  }

  function addCopy(recordType: RecordType, sourceId: string, { id, ...values }: AnyRecord): void {
    usedIds.add(id)
    changes.push({ operation: 'create', recordType, recordId: id, values })
    for (const { field, from, sharesId } of listChildReferences(recordType)) {
      const children: AnyRecord[] = findRecords(tables, from, field, sourceId)
      for (const child of sortBy(children, (record) => record.id)) {
        const childCopy = { ...copyValues(from, child, shift), [field]: id, id: child.id }
        addCopy(from, child.id, {
          ...childCopy,
          id: sharesId ? id : deriveChildId(from, childCopy),
        })
      }
    }
  }

  const eventValues = { ...copyValues('event', source, shift), ...details, ...times }
  addCopy('event', source.id, { ...eventValues, id: eventId, seriesFrequency, seriesId })
  return changes
}

function listChildReferences(recordType: RecordType): Reference[] {
  return REFERENCES.filter(
    ({ field, from, to }) => to === recordType && getCopyRules(from)[field] === 'parent',
  )
}

function copyValues(recordType: RecordType, record: AnyRecord, shift: Shift): Values {
  const { fields } = getDefinition(recordType)
  return Object.fromEntries(
    Object.entries(getCopyRules(recordType)).map(([name, rule]) => [
      name,
      rule === 'reset' ? fields[name]?.default : shiftValue(record[name], rule, shift),
    ]),
  )
}

function shiftValue(value: unknown, rule: CopyRule, shift: Shift): unknown {
  if (rule === 'offset' && typeof value === 'number') {
    return value + shift.offsetMinutes
  }
  return rule === 'shift' && typeof value === 'string' ? shiftTimestamp(value, shift) : value
}

/** Shifts wall-clock time, so the result does not depend on daylight saving. */
function shiftTimestamp(timestamp: Timestamp, { timestampMinutes, timeZone }: Shift): Timestamp {
  const { date, time } = shiftLocalDateTime(convertToLocal(timestamp, timeZone), timestampMinutes)
  return convertToTimestamp(date, time, timeZone)
}
