import type { Event, Meeting } from '../../generated/api'
import { calculatePlanStart } from '../calendar/planTimes'
import { createComparator } from '../collections'
import { getRecord, type Tables } from '../records/tables'
import {
  type ClockTime,
  convertToTimestamp,
  type LocalDate,
  type Timestamp,
} from '../time/localTime'

export type MeetingStatus = 'done' | 'draft' | 'published'

/**
 * A meeting as every screen shows it, with the title, date and start that its event gives it.
 * Changes are built from `record`.
 */
export type ResolvedMeeting = Omit<Meeting, 'date' | 'startOffsetMinutes' | 'startTime'> & {
  date: LocalDate
  startTime: ClockTime
  event: Event | undefined
  record: Meeting
}

const resolvedMeetingCache = new WeakMap<Meeting, { meeting: ResolvedMeeting; timeZone: string }>()

/**
 * Returns the same object until the record, its event or `timeZone` changes. Returns undefined for
 * an unsent meeting whose event another leader has deleted, until the server responds to it.
 */
export function resolveMeeting(
  tables: Tables,
  record: Meeting,
  timeZone: string,
): ResolvedMeeting | undefined {
  const event = record.eventId ? getRecord(tables, 'event', record.eventId) : undefined
  const cached = resolvedMeetingCache.get(record)
  if (cached?.timeZone === timeZone && cached.meeting.event === event) {
    return cached.meeting
  }
  const { date, time } = event
    ? calculatePlanStart(event, record.startOffsetMinutes, timeZone)
    : { date: record.date, time: record.startTime }
  if (date === null || time === null) {
    return undefined
  }
  // Unlike a spread, a literal gives all meetings one hidden class, which keeps lists fast to scan.
  const meeting: ResolvedMeeting = {
    absentScoutIds: record.absentScoutIds,
    completedAt: record.completedAt,
    date,
    event,
    eventId: record.eventId,
    expectedScoutIds: record.expectedScoutIds,
    finishedRequirements: record.finishedRequirements,
    id: record.id,
    isWrappedUp: record.isWrappedUp,
    notes: record.notes,
    publishedAt: record.publishedAt,
    readinessChecks: record.readinessChecks,
    record,
    startTime: time,
    title: record.title || (event?.title ?? ''),
  }
  resolvedMeetingCache.set(record, { meeting, timeZone })
  return meeting
}

export function resolveMeetings(
  tables: Tables,
  records: readonly Meeting[],
  timeZone: string,
): ResolvedMeeting[] {
  return records.flatMap((record) => resolveMeeting(tables, record, timeZone) ?? [])
}

export function getPlannedStart({ date, startTime }: ResolvedMeeting, timeZone: string): Timestamp {
  return convertToTimestamp(date, startTime, timeZone)
}

export function getMeetingStatus(meeting: ResolvedMeeting): MeetingStatus {
  if (meeting.completedAt) {
    return 'done'
  }
  return meeting.publishedAt ? 'published' : 'draft'
}

export function isUpcomingMeeting(meeting: ResolvedMeeting, today: LocalDate): boolean {
  return meeting.date >= today && !meeting.completedAt
}

/** True unless the meeting was completed or its event was canceled. */
export function isPendingMeeting({ completedAt, event }: ResolvedMeeting): boolean {
  return !completedAt && !event?.canceledAt
}

export const compareMeetings = createComparator<ResolvedMeeting>(
  (meeting) => meeting.date,
  (meeting) => meeting.startTime,
  (meeting) => meeting.id,
)

export function sortMeetings(meetings: readonly ResolvedMeeting[]): ResolvedMeeting[] {
  return [...meetings].sort(compareMeetings)
}
