import type { Event, SeriesFrequency } from '../../generated/api'
import { convertToEventTimes } from '../calendar/eventTimes'
import { convertPlanToItem } from '../library/adventurePlanItems'
import { buildMeetingCopy } from '../library/copying'
import { convertToStoredDetails } from '../meetings/meetingDetails'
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
  seriesFrequency: SeriesFrequency
  tables: Tables
  timeZone: string
  year: number
}

/**
 * Creates each plan's meeting and blocks, and its event if the slot has none. A meeting's id derives
 * from its plan, and an event's from its index in the year. Two leaders who are offline therefore
 * create one set of events, even with different dates or electives.
 */
export function buildYearChanges(plans: readonly ScheduledPlan[], target: YearTarget): Change[] {
  const { denId, packId, tables, year } = target
  const newEventIds = new Set<string>()
  return plans.flatMap((plan) => {
    const existingEvent = plan.slot.eventId && getRecord(tables, 'event', plan.slot.eventId)
    if (existingEvent) {
      return buildMeetingChanges(plan, existingEvent, target)
    }
    const id = deriveAvailableId(
      packId,
      ['denYearEvent', denId, year, plan.isMeetingNight ? null : plan.part.plan.id],
      (eventId) => newEventIds.has(eventId) || Boolean(getRecord(tables, 'event', eventId)),
    )
    newEventIds.add(id)
    const event = buildPlanEvent(plan, id, target)
    return [buildCreate('event', event), ...buildMeetingChanges(plan, event, target)]
  })
}

function buildMeetingChanges(
  { part, slot }: ScheduledPlan,
  event: Event,
  target: YearTarget,
): Change[] {
  const { denId, packId, tables, timeZone } = target
  const item = convertPlanToItem(part.adventure, part.plan)
  const { blocks, notes } = buildMeetingCopy(item)
  const meetingId = deriveAvailableId(packId, ['denPlan', denId, item.id], (id) =>
    Boolean(getRecord(tables, 'meeting', id)),
  )
  const details = convertToStoredDetails({ ...slot, title: item.title }, event, timeZone)
  return [
    buildCreate('meeting', { ...details, id: meetingId, notes }),
    ...blocks.map((block, order) => {
      const id = deriveId(packId, 'planBlock', meetingId, order)
      return buildCreate('block', { ...block, id, meetingId, order })
    }),
  ]
}

function buildPlanEvent(scheduledPlan: ScheduledPlan, id: string, target: YearTarget): Event {
  const { denId, eventTitle, packId, seriesFrequency, timeZone, year } = target
  const { plan } = scheduledPlan.part
  const values = {
    ...convertToEventTimes(calculatePlanTimes(scheduledPlan), timeZone),
    denIds: [denId],
    location: scheduledPlan.slot.location.trim(),
    id,
  }
  if (!scheduledPlan.isMeetingNight) {
    const type = isOvernight(plan) ? 'campout' : 'other'
    return buildRecord('event', { ...values, title: plan.title, type })
  }
  const seriesId = deriveId(packId, 'denYear', denId, year)
  return buildRecord('event', {
    ...values,
    seriesFrequency,
    seriesId,
    title: eventTitle,
    type: 'den_meeting',
  })
}
