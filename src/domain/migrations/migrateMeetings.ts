import type { Event, Meeting } from '../../generated/api'
import { convertToLocalTimes, getLastDate } from '../calendar/eventTimes'
import { groupBy } from '../collections'
import { MAX_START_OFFSET_MINUTES } from '../limits'
import { convertToStoredDetails, type MeetingDetails } from '../meetings/meetingDetails'
import { createMeetingEvent, deriveMeetingEventId } from '../meetings/publishing'
import { indexRecords, indexVisibleRecords } from './indexRecords'
import { addRecords, type MigrationSet, type StoredChange, type Values } from './MigrationSet'

/** Version 1 stored a title, date and start time, with or without an event. */
type StoredMeeting = MeetingDetails & Pick<Meeting, 'id' | 'publishedAt'>
type State = { events: Map<string, Event>; meetings: Map<string, StoredMeeting> }
type Conversion = { newEvent?: Event; values: Values }

const START_FIELDS = ['eventId', 'date', 'startTime', 'startOffsetMinutes']
const CONVERTED_FIELDS = [...START_FIELDS, 'title', 'publishedAt']

/**
 * Gives each event the title, date and start of its meetings, as the database migration
 * meetings/0003_event_owns_start does. Meetings and events keep what they showed.
 */
export function migrateMeetings(set: MigrationSet): MigrationSet {
  const stored: State = {
    events: indexRecords(set, 'event'),
    meetings: indexRecords(set, 'meeting'),
  }
  const visible: State = {
    events: indexVisibleRecords(set, 'event'),
    meetings: indexVisibleRecords(set, 'meeting'),
  }
  // The phone's own records have no outbox, but a delete may be awaiting Undo.
  const conversions = [...stored.meetings.values()].map((meeting) =>
    set.isReplica
      ? convertMeeting(meeting, stored, set)
      : convertMeeting(
          visible.meetings.get(meeting.id) ?? { ...meeting, publishedAt: null },
          visible,
          set,
        ),
  )
  const meetings = conversions.map(({ values }) => values as Meeting)
  const newEvents = conversions.flatMap(({ newEvent }) => newEvent ?? [])
  return {
    ...addRecords({ ...set, records: { ...set.records, meeting: meetings } }, 'event', newEvents),
    outbox: [
      ...set.outbox.map(removeConvertedFields),
      ...(set.isReplica ? buildFinalChanges(stored, visible, set) : []),
    ],
    failures: set.failures.map((failure) => ({
      ...failure,
      change: convertFailedChange(failure.change, visible, set),
    })),
  }
}

/** A published meeting that has no event, or cannot keep its event, gets one. */
function convertMeeting(meeting: StoredMeeting, { events }: State, set: MigrationSet): Conversion {
  const event = events.get(meeting.eventId ?? '')
  const keptEvent = event && canKeepEvent(meeting, event, set.timeZone) ? event : undefined
  const newEvent = meeting.publishedAt && !keptEvent ? createEvent(meeting, event, set) : undefined
  const details = convertToStoredDetails(meeting, keptEvent ?? newEvent, set.timeZone)
  return { newEvent, values: { ...meeting, ...details } }
}

/** A published plan on a later day would extend `event` to that day. */
function canKeepEvent(meeting: StoredMeeting, event: Event, timeZone: string): boolean {
  const { startOffsetMinutes } = convertToStoredDetails(meeting, event, timeZone)
  const isOnLaterDay = meeting.date > getLastDate(convertToLocalTimes(event, timeZone))
  return (
    Math.abs(startOffsetMinutes) <= MAX_START_OFFSET_MINUTES &&
    !(meeting.publishedAt && isOnLaterDay)
  )
}

function createEvent(
  meeting: StoredMeeting,
  formerEvent: Event | undefined,
  set: MigrationSet,
): Event {
  const id = deriveMeetingEventId(set.ownerId, meeting.id, () => false)
  const event = createMeetingEvent(meeting, { denIds: [], id }, set.timeZone)
  const copiedFields = ['type', 'location', 'dens', 'familyDetails', 'canceledAt', 'cancelReason']
  return { ...event, ...pickFields(formerEvent ?? {}, copiedFields) }
}

/**
 * A queued date means nothing without the event's state at that point of the queue. So queued
 * changes leave these fields alone, and buildFinalChanges sets their final values.
 */
function removeConvertedFields(change: StoredChange): StoredChange {
  const { operation, recordType, values } = change
  if (recordType !== 'meeting' || !values) {
    return change
  }
  const otherFields = Object.keys(values).filter((field) => !CONVERTED_FIELDS.includes(field))
  const draftValues = { ...values, eventId: null, publishedAt: null, startOffsetMinutes: 0 }
  return {
    ...change,
    values: operation === 'create' ? draftValues : pickFields(values, otherFields),
  }
}

/** The changes are repeatable, because the server may have applied the pending batch already. */
function buildFinalChanges(stored: State, visible: State, set: MigrationSet): StoredChange[] {
  const meetingIds = new Set([...stored.meetings.keys(), ...visible.meetings.keys()])
  const changesByRecordId = groupBy(set.outbox, ({ recordId }) => recordId)
  return [...meetingIds].flatMap((id) => {
    const [before, after] = [stored, visible].map((state) => {
      const meeting = state.meetings.get(id)
      return meeting && convertMeeting(meeting, state, set)
    })
    const queuedFields = (changesByRecordId.get(id) ?? []).flatMap(({ values = {} }) =>
      Object.keys(values),
    )
    const changes = after ? buildMeetingChanges(id, before, after, queuedFields) : []
    return before?.newEvent && !after?.newEvent
      ? [...changes, { operation: 'delete', recordType: 'event', recordId: before.newEvent.id }]
      : changes
  })
}

function buildMeetingChanges(
  meetingId: string,
  before: Conversion | undefined,
  { newEvent, values }: Conversion,
  queuedFields: readonly string[],
): StoredChange[] {
  const isQueued = (field: string) => queuedFields.includes(field)
  const isChanged = (field: string) => isQueued(field) || values[field] !== before?.values[field]
  const meetingUpdates = buildUpdates('meeting', meetingId, values, [
    ...(isChanged('title') ? ['title'] : []),
    ...(START_FIELDS.some(isChanged) ? START_FIELDS : []),
    // The server unpublishes a meeting when it deletes its event.
    ...(['eventId', 'publishedAt'].some(isChanged) ? ['publishedAt'] : []),
  ])
  if (!newEvent) {
    return meetingUpdates
  }
  const { id: recordId, ...eventValues } = newEvent
  const create: StoredChange = {
    operation: 'create',
    recordType: 'event',
    recordId,
    values: eventValues,
  }
  const eventUpdates = buildUpdates('event', recordId, eventValues, [
    ...(isQueued('title') ? ['title'] : []),
    ...(START_FIELDS.some(isQueued) ? ['start', 'end', 'isAllDay'] : []),
  ])
  return [...(before?.newEvent ? eventUpdates : [create]), ...meetingUpdates]
}

function buildUpdates(
  recordType: string,
  recordId: string,
  values: Values,
  fields: readonly string[],
): StoredChange[] {
  return fields.length > 0
    ? [{ operation: 'update', recordType, recordId, values: pickFields(values, fields) }]
    : []
}

/** A failed change keeps its title, and its start is restated for the event that it would have. */
function convertFailedChange(
  change: StoredChange,
  visible: State,
  set: MigrationSet,
): StoredChange {
  const { recordId, recordType, values = {} } = change
  const current = visible.meetings.get(recordId)
  const hasStart = START_FIELDS.some((field) => field in values)
  if (recordType !== 'meeting' || !hasStart || !(current || change.operation === 'create')) {
    return change
  }
  const meeting = { ...current, ...values } as StoredMeeting
  const event =
    visible.events.get(meeting.eventId ?? '') ??
    (current && convertMeeting(current, visible, set).newEvent)
  const details = convertToStoredDetails(meeting, event, set.timeZone)
  return { ...change, values: { ...values, ...pickFields(details, START_FIELDS) } }
}

function pickFields(values: Values, fields: readonly string[]): Values {
  return Object.fromEntries(Object.entries(values).filter(([field]) => fields.includes(field)))
}
