import { buildEvent } from '../../../dev/seeding/records'
import { buildDatedDen, buildDirectory, DEN_DATE } from '../../../test/support/dens'
import { findLastParty, getDefaultParty } from './defaultParty'

const [wolf, webelos] = ['Wolf', 'Webelos'].map(buildDatedDen)
const TIMES = { start: `${DEN_DATE}T18:00:00.000Z`, end: `${DEN_DATE}T19:00:00.000Z` }
const EVENTS = [
  buildEvent({ ...TIMES, id: 'wolfMeeting', type: 'den_meeting', denIds: [wolf.id] }),
  buildEvent({ ...TIMES, id: 'packNight', type: 'pack_night' }),
  buildEvent({ ...TIMES, id: 'lastPackNight', type: 'pack_night' }),
]
const LAST_RSVP = { eventId: 'lastPackNight', answer: 'yes', adults: 2, scouts: 3, siblingCount: 1 }

function getParty(eventId, overrides = {}) {
  return getDefaultParty(eventId, {
    dens: [wolf, webelos].map(({ id }) => ({ denId: id, scoutCount: 1 })),
    directory: buildDirectory([wolf, webelos]),
    events: EVENTS,
    rsvps: [LAST_RSVP],
    timeZone: 'UTC',
    ...overrides,
  })
}

test('a family with a Wolf and a Webelos brings one scout to a Wolf meeting', () => {
  expect(getParty('wolfMeeting')).toEqual({ adults: 1, scouts: 1, siblingCount: 0 })
})

test('reuses the adults and siblings of the last event of the same type', () => {
  expect(getParty('packNight')).toEqual({ adults: 2, scouts: 2, siblingCount: 1 })
})

test("keeps an answered event's own counts", () => {
  expect(getParty('lastPackNight').scouts).toBe(3)
})

test('ignores the counts of a "no"', () => {
  expect(getParty('packNight', { rsvps: [{ ...LAST_RSVP, answer: 'no' }] }).adults).toBe(1)
})

test('omits the scouts of a den that has ended', () => {
  const directory = buildDirectory([wolf, { ...webelos, crossedOverOn: '2026-12-01' }])

  expect(getParty('packNight', { directory }).scouts).toBe(1)
})

test('reuses the last scout count until the household has chosen its dens', () => {
  expect(getParty('packNight', { dens: null }).scouts).toBe(3)
})

test('has one adult where it would have nobody', () => {
  const rsvps = [{ ...LAST_RSVP, adults: 0, siblingCount: 0 }]

  expect(getParty('packNight', { dens: [], rsvps })).toEqual({
    adults: 1,
    scouts: 0,
    siblingCount: 0,
  })
})

test('the party is unknown for a type of event that the household has not answered', () => {
  expect(findLastParty('wolfMeeting', { events: EVENTS, rsvps: [LAST_RSVP] })).toBeUndefined()
})
