import type { PublishedMeeting } from '../../generated/api'
import { sortBy } from '../collections'
import { deriveMeetingEventId } from '../meetings/publishing'
import { calculateTotalMinutes } from '../meetings/schedule'
import { convertToTimestamp, shiftLocalDateTime } from '../time/localTime'
import type { Values } from './MigrationSet'
import type { StoredState } from './StoredState'

type StoredPlan = Omit<PublishedMeeting, 'eventId'>
type StoredFeed = {
  events: (Values & { id: string; publishedMeetingId: string | null })[]
  meetings: StoredPlan[]
}

/** In each cached feed, a plan names its event, and a plan that had none gets one. */
export function migrateFeedPlans(state: StoredState): StoredState {
  const feeds = state.feeds as Record<string, { feed: StoredFeed }>
  const entries = state.packs.memberships.flatMap(({ pack }) => {
    const feed = feeds[pack.id]?.feed
    return feed ? [[pack.id, { etag: '', feed: convertFeed(feed, pack) }]] : []
  })
  return { ...state, feeds: Object.fromEntries(entries) }
}

function convertFeed(feed: StoredFeed, pack: { id: string; timeZone: string }): Values {
  const eventIds = new Map(feed.events.map((event) => [event.publishedMeetingId, event.id]))
  const meetings = feed.meetings.map((plan) => ({
    ...plan,
    eventId: eventIds.get(plan.id) ?? deriveMeetingEventId(pack.id, plan.id, () => false),
  }))
  const events = [
    ...feed.events.map(({ publishedMeetingId: _publishedMeetingId, ...event }): Values => event),
    ...meetings
      .filter(({ id }) => !eventIds.has(id))
      .map((plan) => buildEvent(plan, pack.timeZone)),
  ]
  return { ...feed, events: sortBy(events, ({ start }) => String(start)), meetings }
}

/** Returns an event in version 1's shape, which the later steps convert with the others. */
function buildEvent(plan: PublishedMeeting, timeZone: string): Values {
  const { blocks, date, eventId, startTime, title } = plan
  const end = shiftLocalDateTime({ date, time: startTime }, calculateTotalMinutes(blocks))
  return {
    id: eventId,
    type: 'pack_night',
    title,
    start: convertToTimestamp(date, startTime, timeZone),
    end: convertToTimestamp(end.date, end.time, timeZone),
    isAllDay: false,
    location: '',
    dens: [],
    familyDetails: '',
    canceledAt: null,
    cancelReason: '',
  }
}
