import type { Event, Meeting } from '../../generated/api'
import { convertToDraft } from '../calendar/eventDraft'
import { convertToLocalTimes, isWithinOneDay, shiftEventTimes } from '../calendar/eventTimes'
import { addBaseEvent } from '../calendar/offsetOrigins'
import { calculateStartOffset } from '../calendar/planTimes'
import { buildUpdate, type Change, isEmptyUpdate } from '../records/changes'
import { findRecords, getRecord, type Tables } from '../records/tables'
import { countMinutesBetween, type LocalDateTime } from '../time/localTime'
import { type ResolvedMeeting, resolveMeeting } from './meeting'

/** What the editor's header shows and edits. */
export type MeetingDetails = Pick<ResolvedMeeting, 'date' | 'eventId' | 'startTime' | 'title'>
type StoredDetails = Pick<Meeting, 'startOffsetMinutes' | keyof MeetingDetails>

const START_FIELDS = ['eventId', 'date', 'startTime', 'startOffsetMinutes']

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
    const values = convertToStoredDetails(details, shownEvent, timeZone)
    return [addBaseEvent(buildUpdate('meeting', record, values), shownEvent)]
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

/**
 * Repeats an edit of a draft's title or start after another leader gave the meeting an event, which
 * now owns them. Returns null for any other change.
 */
export function redirectDraftEdit(
  tables: Tables,
  change: Change,
  timeZone: string,
): Change[] | null {
  const { baseValues = {}, recordId, recordType, values = {} } = change
  const record = recordType === 'meeting' && getRecord(tables, 'meeting', recordId)
  const meeting = record ? resolveMeeting(tables, record, timeZone) : undefined
  const isMove = baseValues.eventId === null && values.eventId === null
  const isRename = Boolean(baseValues.title && values.title) && meeting?.record.title === ''
  const fields = [...(isMove ? START_FIELDS : []), ...(isRename ? ['title'] : [])]
  if (!meeting?.event || fields.length === 0 || fields.length !== Object.keys(values).length) {
    return null
  }
  const details = { ...meeting, ...values, eventId: meeting.eventId }
  return buildDetailsChanges(tables, meeting, details, timeZone).filter(
    (update) => !isEmptyUpdate(update),
  )
}

function getStart(details: Pick<MeetingDetails, 'date' | 'startTime'>): LocalDateTime {
  return { date: details.date, time: details.startTime }
}
