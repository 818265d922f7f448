import { buildEvent } from '../../../dev/seeding/records'
import { buildEntries } from '../calendar/calendarEntries'
import { findCancelDay, isCheckedByDefault } from './cancelDay'
import { listHouseholdReach } from './reach'

const households = Object.fromEntries(
  ['Al', 'Ángel', 'Bo', 'Cy', 'Di'].map((id) => [id, { id, memberNames: [id], profile: null }]),
)

function buildAudience(noticeId: string, answers: Record<string, string | null>, seenIds = []) {
  const replies = Object.entries(answers).map(([id, answer]) => ({
    household: households[id],
    rsvp: answer ? { answer } : undefined,
  }))
  return { noticeId, replies, seenHouseholdIds: new Set(seenIds) }
}

describe('listHouseholdReach', () => {
  test('lists those who said yes first, and those who said no last', () => {
    const audience = buildAudience('hike', { Al: 'no', Bo: null, Cy: 'maybe', Di: 'yes' })

    const rows = listHouseholdReach([audience], [])

    expect(rows.map(({ household }) => household.id)).toEqual(['Di', 'Cy', 'Bo', 'Al'])
  })

  test('sorts a name by its letters without accents', () => {
    const rows = listHouseholdReach([buildAudience('hike', { Bo: null, Ángel: null })], [])

    expect(rows.map(({ household }) => household.id)).toEqual(['Ángel', 'Bo'])
  })

  test('lists a household of several events once, with its most positive reply', () => {
    const audiences = [buildAudience('hike', { Al: 'no' }), buildAudience('derby', { Al: 'yes' })]

    expect(listHouseholdReach(audiences, [])).toMatchObject([{ replyStatus: 'yes' }])
  })

  test('a household that saw one of its two notices is unreached', () => {
    const audiences = [
      buildAudience('hike', { Al: null }, ['Al']),
      buildAudience('derby', { Al: null }),
    ]

    expect(listHouseholdReach(audiences, [])).toMatchObject([
      { status: 'unreached', unseenNoticeIds: ['derby'] },
    ])
  })

  test("a household need not see another den's notice", () => {
    const audiences = [
      buildAudience('wolf', { Al: null }, ['Al']),
      buildAudience('bear', { Bo: null }),
    ]

    expect(listHouseholdReach(audiences, [])).toMatchObject([
      { status: 'seen' },
      { status: 'unreached' },
    ])
  })
})

describe('a Wolf event from 7 to 8 PM on January 19', () => {
  const times = { start: '2027-01-19T19:00:00.000Z', end: '2027-01-19T20:00:00.000Z' }
  const entries = buildEntries([buildEvent({ ...times, denIds: ['wolf'] })], [], 'UTC')

  test.each([
    ['2027-01-18', '17:59', undefined],
    ['2027-01-18', '18:00', 'tomorrow'],
    ['2027-01-19', '19:30', 'today'],
    ['2027-01-19', '20:01', undefined],
  ])('on %s at %s, Home offers to cancel: %s', (date, time, expectedDay) => {
    expect(findCancelDay(entries, { date, time })).toBe(expectedDay)
  })

  test.each([
    [[], true],
    [['wolf'], true],
    [['bear'], false],
  ])('for a leader of the dens %j, it starts checked: %s', (ledDenIds, expected) => {
    expect(isCheckedByDefault(entries[0], ledDenIds)).toBe(expected)
  })
})
