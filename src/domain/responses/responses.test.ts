import type { HouseholdRsvp } from '../../generated/api'
import { calculateHeadcount, listReplies } from './headcount'
import { calculateAnswerAgeMs, findRsvpError } from './rsvp'
import { findCapError } from './sheets'

const HOUSEHOLDS = [
  { id: 'wolf', memberNames: ['Jordan Tate', 'Alex Tate'] },
  { id: 'bear', memberNames: ['Priya Nair'] },
  { id: 'unassigned', memberNames: ['Dana Wu'] },
]

function buildRsvp(values: Partial<HouseholdRsvp> = {}): HouseholdRsvp {
  const party = { adults: 2, scouts: 2, siblingCount: 1 }
  return { eventId: 'derby', householdId: 'wolf', answer: 'yes', ...party, ...values }
}

describe('headcount', () => {
  test('adds adults, scouts and siblings over "yes" only', () => {
    const rsvps = [buildRsvp(), buildRsvp({ householdId: 'bear', answer: 'maybe' })]

    expect(
      calculateHeadcount(listReplies(HOUSEHOLDS, rsvps, new Set(['unassigned']))),
    ).toMatchObject({
      total: 5,
      householdCounts: { yes: 1, maybe: 1, no: 0, noReply: 1 },
    })
  })

  test("expects no reply from a household outside the event's audience", () => {
    const replies = listReplies(HOUSEHOLDS, [], new Set(['wolf', 'unassigned']))

    expect(replies.map(({ household }) => household.id)).toEqual(['wolf', 'unassigned'])
  })

  test("counts an answer from outside the event's audience", () => {
    const replies = listReplies(
      HOUSEHOLDS,
      [buildRsvp({ householdId: 'bear' })],
      new Set(['wolf', 'unassigned']),
    )

    expect(calculateHeadcount(replies).total).toBe(5)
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
