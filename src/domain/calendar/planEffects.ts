import type { Event, Meeting, SignupSheet } from '../../generated/api'
import { buildUpdate, type Change } from '../records/changes'
import { findRecords, getRecord, type Tables } from '../records/tables'
import { calculateOffsetChange, calculatePlanStart } from './planTimes'

/**
 * Adds what an event's deletion, or a change of its `isAllDay`, does to its meetings and shifts.
 * The server does the same in server/denlight/meetings/plan_effects.py, if it accepts `change`.
 */
export function addPlanEffects(tables: Tables, change: Change, timeZone: string): Change {
  const event = change.recordType === 'event' && getRecord(tables, 'event', change.recordId)
  if (!event) {
    return change
  }
  const meetings = findRecords(tables, 'meeting', 'eventId', event.id)
  const addEffects = (effects: Change[]): Change =>
    effects.length > 0 ? { ...change, effects } : change
  if (change.operation === 'delete') {
    return addEffects(
      meetings.map((meeting) =>
        buildUpdate('meeting', meeting, getDetachedValues(meeting, event, timeZone)),
      ),
    )
  }
  const newEvent = { ...event, ...change.values }
  if (change.operation === 'update' && newEvent.isAllDay !== event.isAllDay) {
    const minutes = calculateOffsetChange(event, newEvent, timeZone)
    const sheets = findRecords(tables, 'signupSheet', 'eventId', event.id)
    return addEffects([
      ...meetings.flatMap((meeting) => buildOffsetUpdate('meeting', meeting, minutes)),
      ...sheets.flatMap((sheet) => buildOffsetUpdate('signupSheet', sheet, minutes)),
    ])
  }
  return change
}

/** Returns no change for a sheet that has no time. */
function buildOffsetUpdate(
  recordType: 'meeting' | 'signupSheet',
  record: Meeting | SignupSheet,
  minutes: number,
): Change[] {
  return record.startOffsetMinutes === null
    ? []
    : [buildUpdate(recordType, record, { startOffsetMinutes: record.startOffsetMinutes + minutes })]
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
