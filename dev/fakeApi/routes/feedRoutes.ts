import { sortBy } from '../../../src/domain/collections'
import { sortBlocks } from '../../../src/domain/meetings/blocks'
import { sortMeetings } from '../../../src/domain/meetings/meeting'
import { findRecords, listRecords, type Tables } from '../../../src/domain/records/tables'
import type { Event, FamilyEvent, Meeting, PublishedMeeting } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, getCurrentTables } from '../FakeBackend'

export function createFeedRoutes(backend: FakeBackend): Route[] {
  return [
    defineRoute('get', '/packs/{packId}/feed', ({ path, token }) => {
      const tables = getCurrentTables(backend.getMember(token, path.packId).pack)
      const meetings = sortMeetings(listRecords(tables, 'meeting')).filter(
        ({ publishedAt }) => publishedAt,
      )
      const events = sortBy(listRecords(tables, 'event'), ({ start }) => start)
      return {
        events: events.map((event) => serializeEvent(event, meetings)),
        meetings: meetings.map((meeting) => serializeMeeting(meeting, tables)),
      }
    }),
  ]
}

function serializeMeeting(
  { date, id, startTime, title }: Meeting,
  tables: Tables,
): PublishedMeeting {
  const blocks = sortBlocks(findRecords(tables, 'block', 'meetingId', id)).map((block) => ({
    type: block.type,
    title: block.title,
    minutes: block.minutes,
  }))
  return { id, title, date, startTime, blocks }
}

function serializeEvent(event: Event, publishedMeetings: Meeting[]): FamilyEvent {
  const {
    canceledAt,
    cancelReason,
    dens,
    end,
    familyDetails,
    id,
    isAllDay,
    location,
    start,
    title,
    type,
  } = event
  const publishedMeetingId = publishedMeetings.find(({ eventId }) => eventId === id)?.id ?? null
  return {
    id,
    type,
    title,
    start,
    end,
    isAllDay,
    location,
    dens,
    familyDetails,
    canceledAt,
    cancelReason,
    publishedMeetingId,
  }
}
