import { diffCalendar } from './diffCalendar'

const HIKE = {
  uid: 'a',
  recurrenceId: '',
  title: 'Hike',
  start: '2027-03-06',
  end: '2027-03-07',
  isAllDay: true,
  location: '',
  notes: '',
}
const LATER_DATES = { start: '2027-04-03', end: '2027-04-04' }
const NO_CHANGES = { added: [], changed: [], removed: [] }

test.each([LATER_DATES, { title: 'Walk' }, { location: 'Park' }, { notes: 'Boots' }])(
  'reports %j as a change',
  (values) => {
    const incoming = { ...HIKE, ...values }

    expect(diffCalendar([HIKE], [incoming])).toMatchObject({
      ...NO_CHANGES,
      changed: [{ previous: HIKE, incoming }],
    })
  },
)

test('matches a regenerated UID by title and start', () => {
  expect(diffCalendar([HIKE], [{ ...HIKE, uid: 'b' }])).toMatchObject(NO_CHANGES)
})

test('pairs events that share a UID by title and start', () => {
  const laterHike = { ...HIKE, ...LATER_DATES }

  expect(diffCalendar([HIKE, laterHike], [laterHike])).toMatchObject({
    ...NO_CHANGES,
    removed: [HIKE],
  })
})

test('does not pair different events that have no UID', () => {
  const hike = { ...HIKE, uid: '' }
  const picnic = { ...hike, title: 'Picnic' }

  expect(diffCalendar([hike], [picnic])).toMatchObject({ added: [picnic], removed: [hike] })
})

test('does not pair different events by a UID that others share', () => {
  const picnic = { ...HIKE, ...LATER_DATES, title: 'Picnic' }
  const parade = { ...HIKE, start: '2027-05-31', title: 'Parade' }

  expect(diffCalendar([HIKE, picnic], [HIKE, parade]).changed).toEqual([])
})

test('follows events whose UIDs are row numbers that shifted', () => {
  const picnic = { ...HIKE, ...LATER_DATES, title: 'Picnic' }

  expect(diffCalendar([HIKE], [picnic, { ...HIKE, uid: 'b' }])).toMatchObject({
    ...NO_CHANGES,
    added: [picnic],
  })
})

describe('a single event with a new UID', () => {
  const derby = {
    ...HIKE,
    isAllDay: false,
    start: '2027-02-06T23:00:00Z',
    title: 'Derby',
    uid: 'b',
  }

  test.each([
    ['matches at another time of its day', '2027-02-07T01:00:00Z', 'a', 1],
    ['does not match on the next day while other UIDs persist', '2027-02-07T23:00:00Z', 'a', 0],
    ['matches a week later if every UID is new', '2027-02-13T23:00:00Z', 'new-a', 1],
    ['does not match a month later', '2027-03-06T23:00:00Z', 'new-a', 0],
  ])('%s', (_name, start, hikeUid, expectedCount) => {
    const incomingEvents = [
      { ...derby, start, uid: 'new-b' },
      { ...HIKE, uid: hikeUid },
    ]

    expect(diffCalendar([derby, HIKE], incomingEvents).changed).toHaveLength(expectedCount)
  })
})

describe('a series', () => {
  /** March 1, 2027 is a Monday. */
  function buildSeries(days: number[], values = {}) {
    return days.map((day) => {
      const date = `2027-03-${String(day).padStart(2, '0')}`
      return { ...HIKE, day, recurrenceId: date, start: date, ...values }
    })
  }

  function listMoves(previousEvents, incomingEvents) {
    return diffCalendar(previousEvents, incomingEvents).changed.map(
      ({ incoming, previous }) => `${previous.day}>${incoming.day}`,
    )
  }

  test.each([
    ['Monday to Friday', [1, 8], [5, 12], ['1>5', '8>12']],
    ['Saturday to Sunday', [6, 13], [7, 14], ['6>7', '13>14']],
    ['Tuesday to Thursday, with an earlier first week', [9, 16], [4, 11, 18], ['9>11', '16>18']],
    ['Friday to the next Tuesday', [5], [9], ['5>9']],
  ])('moves from %s', (_name, previousDays, incomingDays, expected) => {
    expect(listMoves(buildSeries(previousDays), buildSeries(incomingDays))).toEqual(expected)
  })

  test.each([
    ['a new UID', { uid: 'b' }],
    ["Google's split UID and a new title", { title: 'Walk', uid: 'a_R20270304T003000' }],
  ])('continues under %s', (_name, values) => {
    expect(listMoves(buildSeries([2, 9]), buildSeries([4, 11], values))).toEqual(['2>4', '9>11'])
  })

  test('does not continue in an unrelated series', () => {
    const otherSeries = buildSeries([2, 9], { title: 'Swim', uid: 'b' })

    expect(listMoves(buildSeries([2, 9]), otherSeries)).toEqual([])
  })

  test('does not move a dropped week to an added week', () => {
    expect(listMoves(buildSeries([2, 9]), buildSeries([2, 16]))).toEqual([])
  })
})
