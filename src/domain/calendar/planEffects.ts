import type { Event, Meeting } from '../../generated/api'
import { buildUpdate, type Change } from '../records/changes'
import { findRecords, getRecord, type Tables } from '../records/tables'
import { countMinutesBetween } from '../time/localTime'
import type { EventTimes } from './eventTimes'
import { calculatePlanStart } from './planTimes'

/**
 * Adds what an event's deletion, or a change of its `isAllDay`, does to its meetings. The server
 * does the same in server/denlight/meetings/plan_effects.py, if it accepts `change`.
 */
export function addPlanEffects(tables: Tables, change: Change, timeZone: string): Change {
  const event = change.recordType === 'event' && getRecord(tables, 'event', change.recordId)
  if (!event) {
    return change
  }
  const addEffects = (getValues: (meeting: Meeting) => Partial<Meeting>): Change => {
    const effects = findRecords(tables, 'meeting', 'eventId', event.id).map((meeting) =>
      buildUpdate('meeting', meeting, getValues(meeting)),
    )
    return effects.length > 0 ? { ...change, effects } : change
  }
  if (change.operation === 'delete') {
    return addEffects((meeting) => getDetachedValues(meeting, event, timeZone))
  }
  const newEvent = { ...event, ...change.values }
  if (change.operation === 'update' && newEvent.isAllDay !== event.isAllDay) {
    const minutes = getStartMinuteOfDay(event, timeZone) - getStartMinuteOfDay(newEvent, timeZone)
    return addEffects((meeting) => ({ startOffsetMinutes: meeting.startOffsetMinutes + minutes }))
  }
  return change
}

/** The values that make `meeting` a draft with the title, date and time that `event` gave it. */
function getDetachedValues(meeting: Meeting, event: Event, timeZone: string): Partial<Meeting> {
  const { date, time } = calculatePlanStart(event, meeting.startOffsetMinutes, timeZone)
  return {
    eventId: null,
    title: meeting.title || event.title,
    date,
    startTime: time,
    startOffsetMinutes: 0,
    publishedAt: null,
  }
}

function getStartMinuteOfDay(event: EventTimes, timeZone: string): number {
  const start = calculatePlanStart(event, 0, timeZone)
  return countMinutesBetween({ date: start.date, time: '00:00' }, start)
}
