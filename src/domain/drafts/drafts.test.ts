import { buildEvent } from '../../../dev/seeding/records'
import { buildEntries } from '../calendar/calendarEntries'
import { findDefaultEntry, listDraftEntries } from './draftEntries'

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
    buildEventOn('2027-01-23', { title: 'Cabin Trip', type: 'campout' }),
  ],
  [],
  'UTC',
)

test.each([
  ['reminder', 'Den Meeting'],
  ['welcome', 'Pack Night'],
  ['campout', 'Cabin Trip'],
  ['cancellation', 'Skating'],
  ['thanks', 'Hike'],
] as const)('the %s draft defaults to %s', (kind, expectedTitle) => {
  expect(findDefaultEntry(kind, entries, NOW)?.title).toBe(expectedTitle)
})

test('a campout notice has no default without a campout', () => {
  expect(findDefaultEntry('campout', entries.slice(0, -1), NOW)).toBeUndefined()
})

test('a thank-you lists the events that have started, latest first', () => {
  expect(listDraftEntries('thanks', entries, NOW)).toMatchObject([
    { title: 'Hike' },
    { title: 'Food Drive' },
  ])
})
