import { buildEvent } from '../../../dev/seeding/records'
import { buildEntries } from '../calendar/calendarEntries'
import { findDefaultEntry, listDraftEntries } from './draftEntries'
import { buildWeekAgenda } from './weekAgenda'

const NOW = { date: '2027-01-10', time: '20:00' }

function buildEventOn(date: string, values: Parameters<typeof buildEvent>[0]) {
  return buildEvent({ start: `${date}T15:00:00.000Z`, end: `${date}T16:00:00.000Z`, ...values })
}

const entries = buildEntries(
  [
    buildEventOn('2027-01-03', { title: 'Food Drive' }),
    buildEventOn('2027-01-10', { title: 'Hike' }),
    buildEventOn('2027-01-11', { title: 'Skating', canceledAt: '2027-01-09T00:00:00.000Z' }),
    buildEventOn('2027-01-12', { title: 'Den Meeting', denIds: ['Wolf'] }),
    buildEventOn('2027-01-19', { title: 'Pack Night' }),
    buildEventOn('2027-01-23', { id: 'trip', title: 'Cabin Trip', type: 'campout' }),
  ],
  [{ id: 'draft', title: 'Surprise party', date: '2027-01-11', startTime: '18:00' }],
  'UTC',
)

test.each([
  ['reminder', 'Den Meeting'],
  ['welcome', 'Pack Night'],
  ['campout', 'Cabin Trip'],
  ['volunteers', 'Cabin Trip'],
  ['cancellation', 'Skating'],
  ['thanks', 'Hike'],
] as const)('the %s draft defaults to %s', (kind, expectedTitle) => {
  expect(findDefaultEntry(kind, entries, NOW, (id) => id === 'trip')?.title).toBe(expectedTitle)
})

test('a campout notice has no default without a campout', () => {
  expect(findDefaultEntry('campout', entries.slice(0, -1), NOW, () => false)).toBeUndefined()
})

test('a thank-you lists the events that have started, latest first', () => {
  expect(listDraftEntries('thanks', entries, NOW)).toMatchObject([
    { title: 'Hike' },
    { title: 'Food Drive' },
  ])
})

test.each(['reminder', 'welcome'] as const)(
  'a %s cannot be about an unpublished meeting',
  (kind) => {
    expect(listDraftEntries(kind, entries, NOW).map(({ id }) => id)).not.toContain('draft')
  },
)

describe('buildWeekAgenda', () => {
  const options = { denId: undefined, findReplyByDate: () => null, now: NOW }

  test.each([
    [undefined, ['Skating', 'Den Meeting', 'Pack Night', 'Cabin Trip']],
    ['Bear', ['Skating', 'Pack Night', 'Cabin Trip']],
  ])('for den %s, lists %j', (denId, expectedTitles) => {
    const agenda = buildWeekAgenda(entries, { ...options, denId })

    expect(agenda.entries.map(({ title }) => title)).toEqual(expectedTitles)
  })

  test('lists only the deadline of an event that is 15 days away', () => {
    const agenda = buildWeekAgenda(entries.slice(-1), {
      ...options,
      findReplyByDate: () => '2027-01-16',
      now: { ...NOW, date: '2027-01-08' },
    })

    expect(agenda).toMatchObject({ deadlines: [{ date: '2027-01-16' }], entries: [] })
  })
})
