import type { Event } from '../../generated/api'
import { convertToEventTimes } from '../calendar/eventTimes'
import { convertPlanToItem } from '../library/adventurePlanItems'
import { buildMeetingCopy } from '../library/copying'
import { convertToStoredDetails } from '../meetings/meetingDetails'
import { deriveMeetingEventId } from '../meetings/publishing'
import { buildRecord } from '../records/buildRecord'
import { buildCreate, type Change } from '../records/changes'
import { deriveAvailableId, deriveId } from '../records/deriveId'
import { getRecord, type Tables } from '../records/tables'
import { calculatePlanTimes, type ScheduledPlan } from './scheduleYear'
import { isOvernight } from './weekends'

type YearTarget = {
  denId: string
  /** The title of each new event on a meeting night. */
  eventTitle: string
  packId: string
  tables: Tables
  timeZone: string
  year: number
}

/**
 * Creates the plan's meeting and blocks, and its event if the slot has none. Every id derives from
 * the den and the plan, so two leaders create one year even if they chose different dates.
 */
export function buildPlanChanges(scheduledPlan: ScheduledPlan, target: YearTarget): Change[] {
  const { part, slot } = scheduledPlan
  const { denId, packId, tables, timeZone } = target
  const item = convertPlanToItem(part.adventure, part.plan)
  const { blocks, notes } = buildMeetingCopy(item)
  const meetingId = deriveAvailableId(packId, ['denPlan', denId, item.id], (id) =>
    Boolean(getRecord(tables, 'meeting', id)),
  )
  const existingEvent = slot.eventId ? getRecord(tables, 'event', slot.eventId) : undefined
  const event = existingEvent ?? buildPlanEvent(scheduledPlan, meetingId, target)
  const details = convertToStoredDetails({ ...slot, title: item.title }, event, timeZone)
  return [
    ...(existingEvent ? [] : [buildCreate('event', event)]),
    buildCreate('meeting', { ...details, id: meetingId, notes }),
    ...blocks.map((block, order) => {
      const id = deriveId(packId, 'planBlock', meetingId, order)
      return buildCreate('block', { ...block, id, meetingId, order })
    }),
  ]
}

function buildPlanEvent(
  scheduledPlan: ScheduledPlan,
  meetingId: string,
  target: YearTarget,
): Event {
  const { denId, eventTitle, packId, tables, timeZone, year } = target
  const { plan } = scheduledPlan.part
  const values = {
    ...convertToEventTimes(calculatePlanTimes(scheduledPlan), timeZone),
    denIds: [denId],
    location: scheduledPlan.slot.location.trim(),
    id: deriveMeetingEventId(packId, meetingId, (id) => Boolean(getRecord(tables, 'event', id))),
  }
  if (!scheduledPlan.isMeetingNight) {
    const type = isOvernight(plan) ? 'campout' : 'other'
    return buildRecord('event', { ...values, title: plan.title, type })
  }
  const seriesId = deriveId(packId, 'denYear', denId, year)
  return buildRecord('event', { ...values, seriesId, title: eventTitle, type: 'den_meeting' })
}
