import type { Event, Meeting } from '../../generated/api'
import { convertToDraft } from '../calendar/eventDraft'
import { convertToLocalTimes, isWithinOneDay, shiftEventTimes } from '../calendar/eventTimes'
import { calculateStartOffset } from '../calendar/planTimes'
import { buildUpdate, type Change } from '../records/changes'
import { findRecords, getRecord, type Tables } from '../records/tables'
import { countMinutesBetween, type LocalDateTime } from '../time/localTime'
import type { ResolvedMeeting } from './meeting'

/** What the editor's header shows and edits. */
export type MeetingDetails = Pick<ResolvedMeeting, 'date' | 'eventId' | 'startTime' | 'title'>
type StoredDetails = Pick<Meeting, 'startOffsetMinutes' | keyof MeetingDetails>

/** The details of a new meeting that is planned for `event`. */
export function getMeetingDefaults(event: Event, timeZone: string): MeetingDetails {
  const { startDate, startTime } = convertToDraft(event, timeZone).times
  return { eventId: event.id, title: event.title, date: startDate, startTime }
}

/** Returns the fields that a meeting of `event`, or of no event, stores to show `details`. */
export function convertToStoredDetails(
  details: Omit<MeetingDetails, 'eventId'>,
  event: Event | undefined,
  timeZone: string,
): StoredDetails {
  const { date, startTime, title } = details
  if (!event) {
    return { eventId: null, title, date, startTime, startOffsetMinutes: 0 }
  }
  return {
    eventId: event.id,
    title: title === event.title ? '' : title,
    date: null,
    startTime: null,
    startOffsetMinutes: calculateStartOffset(event, getStart(details), timeZone),
  }
}

/** False if a plan is only part of `event`: it is all-day, lasts several days or has other plans. */
export function isSingleMeetingEvent(tables: Tables, event: Event, timeZone: string): boolean {
  return (
    isWithinOneDay(convertToLocalTimes(event, timeZone)) &&
    findRecords(tables, 'meeting', 'eventId', event.id).length === 1
  )
}

/** Writes each changed detail to its owner: the event if it is this one meeting, else the meeting. */
export function buildDetailsChanges(
  tables: Tables,
  shownMeeting: ResolvedMeeting,
  details: MeetingDetails,
  timeZone: string,
): Change[] {
  const { event: shownEvent, record } = shownMeeting
  const event = details.eventId ? getRecord(tables, 'event', details.eventId) : undefined
  if (!shownEvent || event?.id !== shownEvent.id) {
    return [buildUpdate('meeting', record, convertToStoredDetails(details, event, timeZone))]
  }
  if (!isSingleMeetingEvent(tables, shownEvent, timeZone)) {
    return [buildUpdate('meeting', record, convertToStoredDetails(details, shownEvent, timeZone))]
  }
  const isRenamed = details.title !== shownMeeting.title
  const minutes = countMinutesBetween(getStart(shownMeeting), getStart(details))
  return [
    buildUpdate('event', shownEvent, {
      ...(isRenamed && { title: details.title }),
      ...(minutes !== 0 && shiftEventTimes(shownEvent, minutes, timeZone)),
    }),
    buildUpdate('meeting', record, isRenamed ? { title: '' } : {}),
  ]
}

function getStart(details: Pick<MeetingDetails, 'date' | 'startTime'>): LocalDateTime {
  return { date: details.date, time: details.startTime }
}
