import type { SeriesFrequency } from '../../generated/api'
import { applyChanges } from '../records/applyChanges'
import { buildCreate } from '../records/changes'
import { createEventDraft } from './eventDraft'
import { createEventRecord } from './eventEdits'
import { describeSeries, moveSeriesDate } from './series'

const TIME_ZONE = 'America/Chicago'

/** `monthDays` holds MM-DD dates of 2027, in which January 5 is a Tuesday. */
function describeDates(
  monthDays: string,
  editedIndex = 0,
  seriesFrequency: SeriesFrequency = 'unspecified',
) {
  const dates = monthDays.split(' ').map((monthDay) => `2027-${monthDay}`)
  const events = dates.map((date) => ({
    ...createEventRecord(createEventDraft(date), TIME_ZONE),
    seriesId: 'series',
    seriesFrequency,
  }))
  const tables = applyChanges(
    {},
    events.map((event) => buildCreate('event', event)),
  )
  return describeSeries(tables, events[editedIndex]!, TIME_ZONE)
}

function listExceptions(monthDays: string, editedIndex?: number) {
  return describeDates(monthDays, editedIndex).following.map(({ exception }) => exception)
}

function moveSeries(monthDays: string, newMonthDay: string, frequency?: SeriesFrequency) {
  const series = describeDates(monthDays, 0, frequency)
  const move = { from: series.dates[0]!, to: `2027-${newMonthDay}` }
  return series.dates.map((date) => moveSeriesDate(date, series, move).slice(5)).join(' ')
}

test.each([
  ['a weekly series keeps its skipped week', '03-16 03-23 04-06', '03-18', '03-18 03-25 04-08'],
  ['a biweekly series keeps its interval', '03-09 03-23 04-06', '03-11', '03-11 03-25 04-08'],
  ['two first Tuesdays stay monthly', '03-02 04-06', '03-04', '03-04 04-01'],
  ['first Tuesdays become second Thursdays', '03-02 04-06 05-04', '03-11', '03-11 04-08 05-13'],
  ['last Tuesdays become last Thursdays', '02-23 03-30 04-27', '02-25', '02-25 03-25 04-29'],
  ['first Tuesdays move into the month before', '03-02 04-06 05-04', '02-25', '02-25 03-25 04-22'],
  [
    'first and third Tuesdays become first and third Thursdays',
    '03-02 03-16 04-06 04-20',
    '03-04',
    '03-04 03-18 04-01 04-15',
  ],
  [
    'first and third Tuesdays become second and fourth Thursdays',
    '03-02 03-16 04-06 04-20',
    '03-11',
    '03-11 03-25 04-08 04-22',
  ],
  ['an edit of a moved event sets the weekday', '03-11 03-16 03-23', '03-10', '03-10 03-17 03-24'],
  [
    'an event on Saturday moves back without a double',
    '03-13 03-16 03-23',
    '03-11',
    '03-11 03-18 03-25',
  ],
  [
    'a fourth and a fifth Tuesday stay two dates',
    '01-05 01-12 01-26 02-02 02-09 02-23 03-02 03-09 03-23 03-30 04-06 04-13 04-27',
    '01-07',
    '01-07 01-14 01-28 02-04 02-11 02-25 03-04 03-11 03-25 04-01 04-08 04-15 04-29',
  ],
])('%s', (_title, monthDays, newMonthDay, expectedMonthDays) => {
  expect(moveSeries(monthDays, newMonthDay)).toBe(expectedMonthDays)
})

test('an event moved to another week of a monthly series is an exception', () => {
  expect(listExceptions('01-05 02-02 03-09 04-06 05-04')).toEqual([
    undefined,
    'moved',
    undefined,
    undefined,
  ])
})

test('events that moved together are not exceptions of each other', () => {
  expect(listExceptions('01-05 01-12 01-19 01-28 02-04', 3)).toEqual([undefined])
})

test('the only other event of a series is an exception if it was moved', () => {
  expect(listExceptions('01-05 01-14')).toEqual(['moved'])
})

test.each([
  ['biweekly', '04-01 04-15 04-29 05-13'],
  ['monthly', '04-01 04-15 05-06 05-20'],
] as const)('dates that fit two patterns move as a %s series', (frequency, expectedMonthDays) => {
  expect(moveSeries('04-06 04-20 05-04 05-18', '04-01', frequency)).toBe(expectedMonthDays)
})

test('a weekly series with many skipped weeks has no exception', () => {
  const { following } = describeDates('01-05 01-19 02-02 02-09 02-16 03-02 03-16', 0, 'weekly')

  expect(following.filter(({ exception }) => exception)).toEqual([])
})

test('a later event on Saturday returns to its own week', () => {
  expect(moveSeries('03-02 03-13 03-16', '03-04', 'weekly')).toBe('03-04 03-11 03-18')
})
