import type { Event } from '../../generated/api'
import { calculateEventEnd, listPublishedPlans } from '../calendar/planTimes'
import { buildRecord } from '../records/buildRecord'
import { buildUpdate, type Change } from '../records/changes'
import { deriveAvailableId } from '../records/deriveId'
import type { Tables } from '../records/tables'
import { convertToTimestamp } from '../time/localTime'
import type { ResolvedMeeting } from './meeting'
import type { MeetingDetails } from './meetingDetails'

/** Two leaders who publish one meeting offline derive the same id, and so create one event. */
export function deriveMeetingEventId(
  packId: string,
  meetingId: string,
  isTaken: (eventId: string) => boolean,
): string {
  return deriveAvailableId(packId, ['meetingEvent', meetingId], isTaken)
}

/** The event stores an end equal to its start, so it lasts as long as its published plan. */
export function createMeetingEvent(
  { date, startTime, title }: Omit<MeetingDetails, 'eventId'>,
  { denIds, id }: Pick<Event, 'denIds' | 'id'>,
  timeZone: string,
): Event {
  const start = convertToTimestamp(date, startTime, timeZone)
  const type = denIds.length > 0 ? 'den_meeting' : 'pack_night'
  return buildRecord('event', { id, type, title, start, end: start, denIds })
}

/** Stores the event's shown end if it comes from `meeting`, which is being unpublished or deleted. */
export function buildEndRetention(
  tables: Tables,
  { event, id }: ResolvedMeeting,
  timeZone: string,
): Change[] {
  if (!event) {
    return []
  }
  const plans = listPublishedPlans(tables, event.id)
  const otherPlans = plans.filter((plan) => plan.id !== id)
  const end = calculateEventEnd(tables, event, plans, timeZone)
  return end === calculateEventEnd(tables, event, otherPlans, timeZone)
    ? []
    : [buildUpdate('event', event, { end })]
}
