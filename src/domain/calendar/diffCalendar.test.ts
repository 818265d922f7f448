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
