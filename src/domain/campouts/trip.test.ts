import { buildEvent } from '../../../dev/seeding/records'
import { createCampoutRecord } from './campout'
import { convertToOverrides, getEventTrip, listOutdatedOverrides, resolveTrip } from './trip'

const EVENT_TRIP = {
  depart: '2027-01-23T16:00:00.000Z',
  destination: 'Camp Alder',
  return: '2027-01-24T17:00:00.000Z',
}
const MOVED_TRIP = {
  depart: '2027-01-30T15:00:00.000Z',
  destination: 'Camp Birch',
  return: '2027-01-31T18:00:00.000Z',
}

function buildCampout(values, eventTrip = EVENT_TRIP) {
  const overrides = convertToOverrides({ ...eventTrip, ...values }, Object.keys(values), eventTrip)
  return { ...createCampoutRecord('event'), ...overrides }
}

test('gives an all-day event daytime hours on its own dates', () => {
  const event = buildEvent({
    isAllDay: true,
    start: '2027-01-23T00:00:00.000Z',
    end: '2027-01-25T00:00:00.000Z',
  })

  expect(getEventTrip(event, 'America/Chicago')).toMatchObject({
    depart: '2027-01-23T15:00:00.000Z',
    return: '2027-01-24T23:00:00.000Z',
  })
})

test('the fields that are not overridden follow the event', () => {
  const campout = buildCampout({ destination: 'North gate' })

  expect(resolveTrip(campout, MOVED_TRIP)).toEqual({ ...MOVED_TRIP, destination: 'North gate' })
})

test.each(['', 'Camp Alder'])('the destination "%s" is not an override', (destination) => {
  expect(resolveTrip(buildCampout({ destination }), MOVED_TRIP)).toEqual(MOVED_TRIP)
})

test('an override is not flagged while the event is unchanged', () => {
  const campout = buildCampout({ depart: '2027-01-22T23:00:00.000Z' })

  expect(listOutdatedOverrides(campout, EVENT_TRIP)).toEqual([])
})

test('an override is flagged after the event changes', () => {
  const campout = buildCampout({ depart: '2027-01-22T23:00:00.000Z' })

  expect(listOutdatedOverrides(campout, MOVED_TRIP)).toEqual(['depart'])
})

test('an override is not flagged after the event changes to its value', () => {
  expect(listOutdatedOverrides(buildCampout({ destination: 'Camp Birch' }), MOVED_TRIP)).toEqual([])
})
