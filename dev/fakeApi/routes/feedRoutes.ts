import { v4 as createUuid } from 'uuid'

import { type ResolvedEvent, resolveEvent } from '../../../src/domain/calendar/planTimes'
import { sortBy } from '../../../src/domain/collections'
import { sortBlocks } from '../../../src/domain/meetings/blocks'
import {
  type ResolvedMeeting,
  resolveMeetings,
  sortMeetings,
} from '../../../src/domain/meetings/meeting'
import { findRecords, listRecords, type Tables } from '../../../src/domain/records/tables'
import { pickRsvpValues } from '../../../src/domain/responses/rsvp'
import type { CalendarLink, FamilyEvent, PublishedMeeting } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, type FakeMember, getCurrentTables } from '../FakeBackend'
import { isEventForHousehold, listFakeDens } from '../fakeDens'
import { serializeFamilyChecklists } from '../fakeHouseholds'
import { listFakeNotices } from '../fakeNotices'
import { getFakeResponses, serializeSheet } from '../fakeResponses'

export function createFeedRoutes(backend: FakeBackend): Route[] {
  const calendarLinks = new Map<FakeMember, CalendarLink>()

  function createCalendarLink(member: FakeMember): CalendarLink {
    const baseUrl = `https://denlight.invalid/calendars/${createUuid()}`
    const link = { packUrl: `${baseUrl}/pack.ics`, densUrl: `${baseUrl}/dens.ics` }
    calendarLinks.set(member, link)
    return link
  }

  return [
    defineRoute('get', '/packs/{packId}/feed', ({ path, token }) => {
      const member = backend.getMember(token, path.packId)
      const tables = getCurrentTables(member.pack)
      const { timeZone } = member.pack.profile
      const records = listRecords(tables, 'meeting').filter(
        ({ eventId, publishedAt }) => eventId && publishedAt,
      )
      const meetings = sortMeetings(resolveMeetings(tables, records, timeZone))
      const events = sortBy(listRecords(tables, 'event'), ({ start }) => start)
      return {
        dens: listFakeDens(member.pack),
        events: events.map((event) => ({
          ...serializeEvent(resolveEvent(tables, event, timeZone)),
          isForHousehold: isEventForHousehold(backend, event, member),
        })),
        meetings: meetings.map((meeting) => serializeMeeting(meeting, tables)),
        sheets: listRecords(tables, 'signupSheet').map((sheet) => serializeSheet(sheet, member)),
        notices: listFakeNotices(member.pack).map(({ notice }) => notice),
        checklists: serializeFamilyChecklists(backend, member),
        rsvps: getFakeResponses(member.pack)
          .rsvps.filter(({ householdId }) => householdId === member.householdId)
          .map((rsvp) => ({ ...pickRsvpValues(rsvp), eventId: rsvp.eventId })),
      }
    }),
    defineRoute('put', '/packs/{packId}/calendar-link', ({ path, token }) => {
      const member = backend.getMember(token, path.packId)
      return calendarLinks.get(member) ?? createCalendarLink(member)
    }),
    defineRoute('post', '/packs/{packId}/calendar-link/replace', ({ path, token }) =>
      createCalendarLink(backend.getMember(token, path.packId)),
    ),
  ]
}

function serializeMeeting(
  { date, eventId, id, startTime, title }: ResolvedMeeting,
  tables: Tables,
): PublishedMeeting {
  const blocks = sortBlocks(findRecords(tables, 'block', 'meetingId', id)).map((block) => ({
    type: block.type,
    title: block.title,
    minutes: block.minutes,
  }))
  return { id, eventId: eventId!, title, date, startTime, blocks }
}

function serializeEvent(event: ResolvedEvent): Omit<FamilyEvent, 'isForHousehold'> {
  return {
    id: event.id,
    type: event.type,
    title: event.title,
    start: event.start,
    end: event.end,
    isAllDay: event.isAllDay,
    location: event.location,
    denIds: event.denIds,
    familyDetails: event.familyDetails,
    replyByDays: event.replyByDays,
    question: event.question,
    packingList: event.packingList,
    canceledAt: event.canceledAt,
    cancelReason: event.cancelReason,
  }
}
