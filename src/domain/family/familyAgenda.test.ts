import { buildEvent } from '../../../dev/seeding/records'
import { buildEntries } from '../calendar/calendarEntries'
import { addDays } from '../time/localTime'
import { listCurrentEntries } from './familyAgenda'

const TODAY = '2027-03-01'

function buildEventIn(dayCount, values) {
  const date = addDays(TODAY, dayCount)
  return buildEvent({ start: `${date}T18:00:00.000Z`, end: `${date}T19:00:00.000Z`, ...values })
}

/** Two den meetings precede the campout. */
function isCampoutCurrent(dayCount, values = {}, { answeredEventIds = [] } = {}) {
  const events = [
    buildEventIn(0),
    buildEventIn(0),
    buildEventIn(dayCount, { ...values, id: 'campout' }),
  ]
  const rsvps = answeredEventIds.map((eventId) => ({ eventId }))
  const source = { events, rsvps, timeZone: 'UTC', today: TODAY }
  return listCurrentEntries(buildEntries(events, [], 'UTC'), source).some(
    ({ id }) => id === 'campout',
  )
}

test.each([
  [7, true],
  [8, false],
])('a third event in %d days is current: %s', (dayCount, expected) => {
  expect(isCampoutCurrent(dayCount)).toBe(expected)
})

test.each([
  [15, false],
  [14, true],
  [-1, true],
])('a distant event whose reply-by date is in %d days is current: %s', (dayCount, expected) => {
  expect(isCampoutCurrent(40, { replyByDays: 40 - dayCount })).toBe(expected)
})

test('a due event stays current right after its answer', () => {
  expect(
    isCampoutCurrent(40, { replyByDays: 39 }, { answeredEventIds: ['other', 'campout'] }),
  ).toBe(true)
})

test('an answered event stops being current with the next answer', () => {
  expect(
    isCampoutCurrent(40, { replyByDays: 39 }, { answeredEventIds: ['campout', 'other'] }),
  ).toBe(false)
})

test('a canceled event needs no answer', () => {
  expect(isCampoutCurrent(40, { canceledAt: `${TODAY}T00:00:00.000Z`, replyByDays: 39 })).toBe(
    false,
  )
})
