import { buildEvent } from '../../../dev/seeding/records'
import { buildEntries } from '../calendar/calendarEntries'
import { addDays } from '../time/localTime'
import { groupAgenda } from './familyAgenda'

const TODAY = '2027-03-01'
const CANCELLATION = { canceledAt: `${TODAY}T00:00:00.000Z` }

function buildEventIn(dayCount, values) {
  const date = addDays(TODAY, dayCount)
  return buildEvent({ start: `${date}T18:00:00.000Z`, end: `${date}T19:00:00.000Z`, ...values })
}

function buildNotice(eventId, ageDays = 0) {
  return { createdAt: `${addDays(TODAY, -ageDays)}T00:00:00.000Z`, eventId }
}

/** Two den meetings precede `laterEvents`. */
function groupEvents(laterEvents, values = {}) {
  const events = [buildEventIn(0), buildEventIn(0), ...laterEvents]
  const source = { askedIds: [], events, notices: [], rsvps: [], timeZone: 'UTC', today: TODAY }
  const agenda = events.flatMap((event) => buildEntries([event], [], 'UTC'))
  return groupAgenda(agenda, { ...source, ...values })
}

function getCampoutGroupName(dayCount, values = {}, { answer, ...source } = {}) {
  const groups = groupEvents([buildEventIn(dayCount, { ...values, id: 'campout' })], {
    ...source,
    rsvps: answer ? [{ answer, eventId: 'campout' }] : [],
  })
  return Object.keys(groups).find((name) => groups[name].some(({ id }) => id === 'campout'))
}

test.each([
  [7, 'asked'],
  [8, 'later'],
])('a third event in %d days is in the group %s', (dayCount, expected) => {
  expect(getCampoutGroupName(dayCount)).toBe(expected)
})

test.each([
  ['yes', 'today'],
  ['no', 'answered'],
])('another event today with the answer %s is in the group %s', (answer, expected) => {
  expect(getCampoutGroupName(0, {}, { answer })).toBe(expected)
})

describe('a distant event with a reply-by date', () => {
  test.each([
    [15, 'later'],
    [14, 'asked'],
    [-1, 'asked'],
  ])('in %d days is in the group %s', (dayCount, expected) => {
    expect(getCampoutGroupName(40, { replyByDays: 40 - dayCount })).toBe(expected)
  })

  test.each([
    [['campout'], 'asked'],
    [[], 'later'],
  ])('and an answer, with askedIds %j, is in the group %s', (askedIds, expected) => {
    expect(getCampoutGroupName(40, { replyByDays: 39 }, { answer: 'yes', askedIds })).toBe(expected)
  })

  test('needs no answer if it is canceled', () => {
    expect(getCampoutGroupName(40, { ...CANCELLATION, replyByDays: 39 })).toBe('later')
  })
})

describe('changes', () => {
  test.each([
    ['yes', 'changed'],
    [undefined, 'changed'],
    ['no', 'later'],
  ])('a distant cancellation with the answer %s is in the group %s', (answer, expected) => {
    const notices = [buildNotice('campout')]

    expect(getCampoutGroupName(40, CANCELLATION, { answer, notices })).toBe(expected)
  })

  test.each([
    [13, 'changed'],
    [14, 'answered'],
  ])('an event that moved %d days ago is in the group %s', (ageDays, expected) => {
    const notices = [buildNotice('campout', ageDays)]

    expect(getCampoutGroupName(3, {}, { answer: 'yes', notices })).toBe(expected)
  })

  test('a moved series lists its first three events, and those with a Yes', () => {
    const series = [14, 21, 28, 35, 42].map((days) => buildEventIn(days, { id: `day${days}` }))
    const notices = series.map(({ id }) => buildNotice(id))

    const groups = groupEvents(series, { notices, rsvps: [{ answer: 'yes', eventId: 'day42' }] })

    expect(groups.changed.map(({ id }) => id)).toEqual(['day14', 'day21', 'day28', 'day42'])
  })
})
