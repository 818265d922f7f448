import type { Feed, PublishedMeeting } from '../../generated/api'
import { convertToLocalTimes, isWithinOneDay } from '../calendar/eventTimes'
import { calculateEndTime } from '../meetings/schedule'
import type { ClockTime } from '../time/localTime'

/** A plan that is its whole event shows the event's end, so that families see one pickup time. */
export function getShownPlanEnd(
  plan: PublishedMeeting,
  { events, meetings }: Pick<Feed, 'events' | 'meetings'>,
  timeZone: string,
): ClockTime {
  const event = events.find(({ id, title }) => id === plan.eventId && title === plan.title)
  const times = event && convertToLocalTimes(event, timeZone)
  const hasOtherPlans = meetings.some(
    ({ eventId, id }) => eventId === plan.eventId && id !== plan.id,
  )
  return times && isWithinOneDay(times) && !hasOtherPlans
    ? times.endTime
    : calculateEndTime(plan.startTime, plan.blocks)
}
