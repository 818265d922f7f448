import { v4 as createUuid } from 'uuid'

import { buildRecord } from '../../src/domain/records/buildRecord'
import { addDays } from '../../src/domain/time/localTime'
import type { AwardItem, Block, Event, Meeting, Scout } from '../../src/generated/api'

export function getDateFromToday(days: number): string {
  return addDays(new Date().toISOString().slice(0, 10), days)
}

export function buildMeeting(values: Partial<Meeting> = {}): Meeting {
  return buildRecord('meeting', {
    id: createUuid(),
    title: 'January Pack Night',
    date: getDateFromToday(7),
    startTime: '18:30',
    ...values,
  })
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
    den: 'Wolf',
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
