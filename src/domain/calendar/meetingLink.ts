import type { Event, Meeting } from '../../generated/api'
import type { MeetingDetails } from '../meetings/meeting'
import { buildUpdate, type Change } from '../records/changes'
import { findRecords, getRecord, listRecords, type Tables } from '../records/tables'
import {
  countDaysBetween,
  countMinutesBetween,
  DAY_MINUTES,
  shiftLocalDateTime,
} from '../time/localTime'
import { convertToDraft } from './eventDraft'
import {
  convertToEventTimes,
  convertToLocalTimes,
  type EventTimes,
  getLocalStart,
  shiftLocalTimes,
} from './eventTimes'

type MeetingStart = Pick<Meeting, 'date' | 'startTime'>

/** The details of a new meeting that is planned for `event`. */
export function getMeetingDefaults(event: Event, timeZone: string): MeetingDetails {
  const { startDate, startTime } = convertToDraft(event, timeZone).times
  return { eventId: event.id, title: event.title, date: startDate, startTime }
}

/**
 * Moves the meetings linked to `event` by the wall-clock amount that `newTimes` moves its start.
 * An all-day event has no start time, so it moves them by whole days.
 */
export function buildLinkedMeetingMoves(
  tables: Tables,
  event: Event,
  newTimes: EventTimes,
  timeZone: string,
): Change[] {
  const meetings = findRecords(tables, 'meeting', 'eventId', event.id)
  const minutes = meetings.length > 0 ? measureMove(event, newTimes, timeZone) : 0
  return buildMeetingMoves(meetings, minutes)
}

/**
 * An event is an instant and a meeting is a wall-clock time, so a new time zone changes the shown
 * time of events only. This moves each linked meeting by the same amount.
 */
export function buildTimeZoneMoves(tables: Tables, oldZone: string, newZone: string): Change[] {
  return listRecords(tables, 'meeting').flatMap((meeting) => {
    const event = meeting.eventId ? getRecord(tables, 'event', meeting.eventId) : undefined
    if (!event) {
      return []
    }
    const oldStart = getLocalStart(convertToLocalTimes(event, oldZone))
    const newStart = getLocalStart(convertToLocalTimes(event, newZone))
    return buildMeetingMoves([meeting], countMinutesBetween(oldStart, newStart))
  })
}

/** Moves the event of `meeting`, and that event's other meetings, as far as `newStart` moves it. */
export function buildLinkedEventMoves(
  tables: Tables,
  meeting: Meeting,
  newStart: MeetingStart,
  timeZone: string,
): Change[] {
  const event = meeting.eventId ? getRecord(tables, 'event', meeting.eventId) : undefined
  if (!event) {
    return []
  }
  const minutes = countMinutesBetween(
    { date: meeting.date, time: meeting.startTime },
    { date: newStart.date, time: event.isAllDay ? meeting.startTime : newStart.startTime },
  )
  if (minutes === 0) {
    return []
  }
  const localTimes = shiftLocalTimes(convertToLocalTimes(event, timeZone), minutes)
  const newTimes = convertToEventTimes(localTimes, timeZone)
  const otherMeetingMoves = buildLinkedMeetingMoves(tables, event, newTimes, timeZone).filter(
    ({ recordId }) => recordId !== meeting.id,
  )
  return [buildUpdate('event', event, newTimes), ...otherMeetingMoves]
}

function buildMeetingMoves(meetings: readonly Meeting[], minutes: number): Change[] {
  if (minutes === 0) {
    return []
  }
  return meetings.map((meeting) => {
    const { date, time } = shiftLocalDateTime(
      { date: meeting.date, time: meeting.startTime },
      minutes,
    )
    return buildUpdate('meeting', meeting, { date, startTime: time })
  })
}

function measureMove(oldTimes: EventTimes, newTimes: EventTimes, timeZone: string): number {
  const oldStart = getLocalStart(convertToLocalTimes(oldTimes, timeZone))
  const newStart = getLocalStart(convertToLocalTimes(newTimes, timeZone))
  return oldTimes.isAllDay || newTimes.isAllDay
    ? countDaysBetween(oldStart.date, newStart.date) * DAY_MINUTES
    : countMinutesBetween(oldStart, newStart)
}
