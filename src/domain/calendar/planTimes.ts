import type { Event, Meeting } from '../../generated/api'
import { sumBy } from '../collections'
import { findRecords, type Tables } from '../records/tables'
import {
  convertToLocal,
  convertToTimestamp,
  countMinutesBetween,
  DAY_MINUTES,
  type LocalDateTime,
  shiftLocalDateTime,
  type Timestamp,
} from '../time/localTime'
import type { EventTimes } from './eventTimes'

// server/denlight/meetings/schedule.py has the same rules.

/** An event as every screen shows it. Changes are built from `record`. */
export type ResolvedEvent = Omit<Event, 'lastImportedValues'> & { record: Event }

/** `endKey` holds what the event's end was derived from, apart from its record. */
const resolvedEventCache = new WeakMap<Event, { endKey: string; event: ResolvedEvent }>()

/** The offset is wall-clock time in `timeZone`, counted from midnight for an all-day event. */
export function calculatePlanStart(
  event: EventTimes,
  startOffsetMinutes: number,
  timeZone: string,
): LocalDateTime {
  const start = convertToLocal(event.start, event.isAllDay ? 'UTC' : timeZone)
  return shiftLocalDateTime(start, startOffsetMinutes)
}

/** The inverse of calculatePlanStart. */
export function calculateStartOffset(
  event: EventTimes,
  planStart: LocalDateTime,
  timeZone: string,
): number {
  return countMinutesBetween(calculatePlanStart(event, 0, timeZone), planStart)
}

/** Returns what an offset gains to keep its clock time, if only one of the two is all-day. */
export function calculateOffsetChange(
  times: EventTimes,
  newTimes: EventTimes,
  timeZone: string,
): number {
  return times.isAllDay === newTimes.isAllDay
    ? 0
    : getStartMinuteOfDay(times, timeZone) - getStartMinuteOfDay(newTimes, timeZone)
}

export function listPublishedPlans(tables: Tables, eventId: string): Meeting[] {
  return findRecords(tables, 'meeting', 'eventId', eventId).filter(({ publishedAt }) => publishedAt)
}

/** Returns the latest of the event's stored end and the ends of `plans`. */
export function calculateEventEnd(
  tables: Tables,
  event: EventTimes,
  plans: readonly Meeting[],
  timeZone: string,
): Timestamp {
  return plans
    .map((plan) => calculatePlanEnd(event, calculateEndOffset(tables, plan), timeZone))
    .reduce((latest, end) => (end > latest ? end : latest), event.end)
}

/** Returns the same object until the record or its derived end changes. */
export function resolveEvent(tables: Tables, record: Event, timeZone: string): ResolvedEvent {
  const plans = listPublishedPlans(tables, record.id)
  const endKey = `${timeZone} ${plans.map((plan) => calculateEndOffset(tables, plan))}`
  const cached = resolvedEventCache.get(record)
  if (cached?.endKey === endKey) {
    return cached.event
  }
  const end = calculateEventEnd(tables, record, plans, timeZone)
  const event = cached?.event.end === end ? cached.event : { ...record, end, record }
  resolvedEventCache.set(record, { endKey, event })
  return event
}

function calculateEndOffset(tables: Tables, { id, startOffsetMinutes }: Meeting): number {
  const blocks = findRecords(tables, 'block', 'meetingId', id)
  return startOffsetMinutes + sumBy(blocks, ({ minutes }) => minutes)
}

/** For an all-day event, the end is rounded up to a UTC midnight, like the event's own. */
function calculatePlanEnd(
  event: EventTimes,
  endOffsetMinutes: number,
  timeZone: string,
): Timestamp {
  const end = calculatePlanStart(event, endOffsetMinutes, timeZone)
  return event.isAllDay
    ? convertToTimestamp(shiftLocalDateTime(end, DAY_MINUTES - 1).date, '00:00', 'UTC')
    : convertToTimestamp(end.date, end.time, timeZone)
}

function getStartMinuteOfDay(event: EventTimes, timeZone: string): number {
  const start = calculatePlanStart(event, 0, timeZone)
  return countMinutesBetween({ date: start.date, time: '00:00' }, start)
}
