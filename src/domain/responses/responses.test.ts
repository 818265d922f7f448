import type { HouseholdRsvp } from '../../generated/api'
import { calculateHeadcount, listReplies } from './headcount'
import { calculateAnswerAgeMs, findRsvpError, getDefaultParty } from './rsvp'
import { findCapError } from './sheets'

const HOUSEHOLDS = [
  { id: 'wolf', dens: ['Wolf'], memberNames: ['Jordan Tate', 'Alex Tate'] },
  { id: 'bear', dens: ['Bear'], memberNames: ['Priya Nair'] },
  { id: 'unassigned', dens: [], memberNames: ['Dana Wu'] },
]

function buildRsvp(values: Partial<HouseholdRsvp> = {}): HouseholdRsvp {
  const party = { adults: 2, scouts: 2, siblingCount: 1 }
  return { eventId: 'derby', householdId: 'wolf', answer: 'yes', ...party, ...values }
}

describe('headcount', () => {
  test('adds adults, scouts and siblings over "yes" only', () => {
    const rsvps = [buildRsvp(), buildRsvp({ householdId: 'bear', answer: 'maybe' })]

    expect(calculateHeadcount(listReplies(HOUSEHOLDS, rsvps, []))).toMatchObject({
      total: 5,
      householdCounts: { yes: 1, maybe: 1, no: 0, noReply: 1 },
    })
  })

  test("expects no reply from a household outside the event's dens", () => {
    const replies = listReplies(HOUSEHOLDS, [], ['Wolf'])

    expect(replies.map(({ household }) => household.id)).toEqual(['wolf', 'unassigned'])
  })

  test("counts an answer from outside the event's dens", () => {
    const replies = listReplies(HOUSEHOLDS, [buildRsvp({ householdId: 'bear' })], ['Wolf'])

    expect(calculateHeadcount(replies).total).toBe(5)
  })
})

describe('getDefaultParty', () => {
  const rsvps = [buildRsvp({ adults: 3 }), buildRsvp({ eventId: 'hike', adults: 4 })]

  test('reuses the last counts for a new event', () => {
    expect(getDefaultParty(rsvps, 'campout', []).adults).toBe(4)
  })

  test("keeps an answered event's own counts", () => {
    expect(getDefaultParty(rsvps, 'derby', []).adults).toBe(3)
  })

  test('skips the counts of a "no" with nobody in it', () => {
    const emptyRsvp = buildRsvp({ answer: 'no', adults: 0, scouts: 0, siblingCount: 0 })

    expect(getDefaultParty([emptyRsvp], 'derby', []).adults).toBe(1)
  })

  test('starts with one adult and a scout for each den', () => {
    expect(getDefaultParty([], 'derby', ['Wolf', 'Bear'])).toMatchObject({ adults: 1, scouts: 2 })
  })
})

test('an answer has age 0 after the clock is set back', () => {
  expect(calculateAnswerAgeMs(2000, 1000)).toBe(0)
})

test.each([NaN, -1, 21])('an RSVP with %d adults is out of range', (adults) => {
  expect(findRsvpError(buildRsvp({ adults }))).toBe('outOfRange')
})

test.each([
  [NaN, 'outOfRange'],
  [100, 'outOfRange'],
  [2, 'belowClaims'],
  [3, undefined],
])('a cap of %d with 3 claims has error %s', (cap, expectedError) => {
  expect(findCapError(cap, 3)).toBe(expectedError)
})
