import { v4 as createUuid } from 'uuid'

import { buildRecord } from '../../src/domain/records/buildRecord'
import { buildCreate, type Change } from '../../src/domain/records/changes'
import { addDays, convertToLocal, convertToTimestamp } from '../../src/domain/time/localTime'
import type { AwardItem, Block, Event, Meeting, Scout } from '../../src/generated/api'

const MEETING_TITLE = 'January Pack Night'
const TIME_ZONE = 'America/Chicago'

/** Counts from today in the test pack's time zone, as the app does. */
export function getDateFromToday(days: number): string {
  return addDays(convertToLocal(Date.now(), TIME_ZONE).date, days)
}

/** With an `eventId`, the meeting has its event's title, date and start. */
export function buildMeeting(values: Partial<Meeting> = {}): Meeting {
  const draftValues = { title: MEETING_TITLE, date: getDateFromToday(7), startTime: '18:30' }
  return buildRecord('meeting', {
    id: createUuid(),
    ...(!values.eventId && draftValues),
    ...values,
  })
}

/** Returns what Publish makes of a draft at 6:30 PM, Chicago time, and the changes that create it. */
export function buildPublishedMeeting({
  title = MEETING_TITLE,
  ...values
}: Partial<Meeting> = {}): {
  changes: Change[]
  event: Event
  meeting: Meeting
} {
  const start = convertToTimestamp(getDateFromToday(7), '18:30', TIME_ZONE)
  const event = buildEvent({ end: start, start, title, type: 'pack_night' })
  const meeting = buildMeeting({
    eventId: event.id,
    publishedAt: new Date().toISOString(),
    ...values,
  })
  return { changes: [buildCreate('event', event), buildCreate('meeting', meeting)], event, meeting }
}

export function buildBlock(values: Partial<Block> = {}): Block {
  return buildRecord('block', {
    id: createUuid(),
    meetingId: createUuid(),
    order: 0,
    type: 'activity',
    title: 'Relay',
    minutes: 10,
    ...values,
  })
}

export function buildBlocks(meeting: Meeting, valueList: Partial<Block>[]): Block[] {
  return valueList.map((values, order) => buildBlock({ meetingId: meeting.id, order, ...values }))
}

export function buildScout(values: Partial<Scout> = {}): Scout {
  return buildRecord('scout', {
    id: createUuid(),
    firstName: 'Ava',
    lastInitial: 'R',
    ...values,
  })
}

export function buildAwardItem(values: Partial<AwardItem> = {}): AwardItem {
  return buildRecord('awardItem', {
    id: createUuid(),
    meetingId: createUuid(),
    scoutId: createUuid(),
    award: 'Paws on the Path',
    ...values,
  })
}

export function buildEvent(values: Partial<Event> = {}): Event {
  return buildRecord('event', {
    id: createUuid(),
    type: 'derby',
    title: 'Pinewood Derby',
    start: `${getDateFromToday(7)}T15:00:00.000Z`,
    end: `${getDateFromToday(7)}T18:00:00.000Z`,
    ...values,
  })
}
