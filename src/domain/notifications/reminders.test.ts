import { buildEvent } from '../../../dev/seeding/records'
import { buildFamilySheet } from '../../../dev/seeding/responses'
import type { FamilyEvent, FamilySheet, RsvpAnswer } from '../../generated/api'
import { DAY_MS } from '../time/localTime'
import { listReminders, MAX_REMINDER_COUNT, type PackFeed } from './reminders'

const NOW = '2027-03-01T12:00:00.000Z'
const TIMES = { start: '2027-03-06T15:00:00.000Z', end: '2027-03-06T18:00:00.000Z' }

function buildPackFeed(valueList: Partial<FamilyEvent>[], answer?: RsvpAnswer): PackFeed {
  const events = valueList.map((values) => ({
    ...buildEvent({ ...TIMES, ...values }),
    isForHousehold: values.isForHousehold ?? true,
    publishedMeetingId: null,
  }))
  const party = { adults: 1, scouts: 1, siblingCount: 0 }
  const rsvps = answer ? events.map(({ id }) => ({ ...party, answer, eventId: id })) : []
  return {
    feed: { events, rsvps, sheets: [] },
    membership: { pack: { id: 'pack', timeZone: 'America/Chicago' } },
  }
}

function listDueTimes(packFeeds: PackFeed[], now = NOW) {
  return listReminders(packFeeds, Date.parse(now)).map(({ dueAt }) =>
    new Date(dueAt).toISOString().slice(0, 16),
  )
}

test('an event reminds the day before and two hours before', () => {
  expect(listDueTimes([buildPackFeed([{}])])).toEqual(['2027-03-05T15:00', '2027-03-06T13:00'])
})

test('the day-before reminder keeps the local time across a daylight saving change', () => {
  const times = { start: '2027-03-14T14:00:00.000Z', end: '2027-03-14T15:00:00.000Z' }

  expect(listDueTimes([buildPackFeed([times])])[0]).toBe('2027-03-13T15:00')
})

test('an all-day event reminds the evening before and in the morning', () => {
  const times = {
    isAllDay: true,
    start: '2027-03-06T00:00:00.000Z',
    end: '2027-03-07T00:00:00.000Z',
  }

  expect(listDueTimes([buildPackFeed([times])])).toEqual(['2027-03-06T00:00', '2027-03-06T14:00'])
})

test('a reminder whose time has passed is left out', () => {
  expect(listDueTimes([buildPackFeed([{}])], '2027-03-06T00:00:00Z')).toEqual(['2027-03-06T13:00'])
})

test.each([
  ['a canceled event', buildPackFeed([{ canceledAt: NOW }])],
  ['an event that the household declined', buildPackFeed([{}], 'no')],
  ['an event that is not for the household', buildPackFeed([{ isForHousehold: false }])],
])('%s has no reminders', (_name, packFeed) => {
  expect(listDueTimes([packFeed])).toEqual([])
})

test('only the nearest reminders of all packs are kept', () => {
  const laterEvents = Array.from({ length: 100 }, (_value, index) => {
    const start = new Date(Date.parse(TIMES.start) + (index + 10) * DAY_MS).toISOString()
    return { start, end: start }
  })

  const dueTimes = listDueTimes([buildPackFeed(laterEvents), buildPackFeed([{}])])

  expect(dueTimes).toHaveLength(MAX_REMINDER_COUNT)
  expect(dueTimes[0]).toBe('2027-03-05T15:00')
})

describe('own spots', () => {
  /** The household declined the event, so only its spots have reminders. */
  function buildClaimFeed(valueList: Partial<FamilySheet>[], eventValues = {}): PackFeed {
    const { feed, membership } = buildPackFeed([eventValues], 'no')
    const eventId = feed.events[0]!.id
    const sheets = valueList.map((values) =>
      buildFamilySheet({ eventId, hasOwnClaim: true, ...values }),
    )
    return { feed: { ...feed, sheets }, membership }
  }

  test('a shift reminds the day before and an hour before', () => {
    expect(listDueTimes([buildClaimFeed([{ startOffsetMinutes: 30 }])])).toEqual([
      '2027-03-05T15:30',
      '2027-03-06T14:30',
    ])
  })

  test('a spot without a time reminds the day before', () => {
    expect(listDueTimes([buildClaimFeed([{}])])).toEqual(['2027-03-05T15:00'])
  })

  test.each([
    ["another user's shift", buildClaimFeed([{ hasOwnClaim: false, startOffsetMinutes: 0 }])],
    ["a canceled event's shift", buildClaimFeed([{ startOffsetMinutes: 0 }], { canceledAt: NOW })],
  ])('%s has no reminders', (_name, packFeed) => {
    expect(listDueTimes([packFeed])).toEqual([])
  })

  test('shifts share the limit of scheduled reminders', () => {
    const shifts = Array.from({ length: 100 }, (_value, index) => ({ startOffsetMinutes: index }))

    expect(listDueTimes([buildClaimFeed(shifts), buildPackFeed([{}])])).toHaveLength(
      MAX_REMINDER_COUNT,
    )
  })
})
