import { buildEvent } from '../../../dev/seeding/records'
import {
  coversEventDates,
  createCampoutEventDraft,
  createCampoutRecord,
  parseDrivers,
} from './campout'
import { createGearRecords, groupGearByAssignee } from './gear'
import { getReadinessProgress } from './readiness'

const TIME_ZONE = 'America/Chicago'
const EVENT = buildEvent({ start: '2027-01-23T16:00:00.000Z', end: '2027-01-24T17:00:00.000Z' })

function listAssignees(assignees: string[]) {
  const drafts = assignees.map((assignee) => ({ assignee, name: 'Tarp' }))
  return groupGearByAssignee(createGearRecords(EVENT.id, drafts, [])).map(
    ({ assignee }) => assignee,
  )
}

test('starts the tour plan from the event', () => {
  const campout = createCampoutRecord({ ...EVENT, location: 'Camp Alder' }, TIME_ZONE)

  expect(campout).toMatchObject({
    id: EVENT.id,
    destination: 'Camp Alder',
    depart: EVENT.start,
    return: EVENT.end,
  })
})

test('gives an all-day event daytime hours on its own dates', () => {
  const event = buildEvent({
    isAllDay: true,
    start: '2027-01-23T00:00:00.000Z',
    end: '2027-01-25T00:00:00.000Z',
  })

  expect(createCampoutRecord(event, TIME_ZONE)).toMatchObject({
    depart: '2027-01-23T15:00:00.000Z',
    return: '2027-01-24T23:00:00.000Z',
  })
})

test.each([
  ['2027-01-22', '2027-01-23'],
  ['2027-01-23', '2027-01-30'],
  ['2027-01-24', '2027-01-30'],
])('on %s, proposes the Saturday %s', (today, expectedDate) => {
  expect(createCampoutEventDraft(today).times.startDate).toBe(expectedDate)
})

test('accepts a departure on the day before the event', () => {
  const trip = { depart: '2027-01-22T23:00:00.000Z', return: EVENT.end }

  expect(coversEventDates(trip, EVENT, TIME_ZONE)).toBe(true)
})

test('detects a tour plan that a rescheduled event left behind', () => {
  const trip = { depart: '2027-01-16T16:00:00.000Z', return: '2027-01-17T17:00:00.000Z' }

  expect(coversEventDates(trip, EVENT, TIME_ZONE)).toBe(false)
})

test('reads one driver from each line that is not blank', () => {
  expect(parseDrivers(' Dana, 4 seats\r\n\nChris \n')).toEqual(['Dana, 4 seats', 'Chris'])
})

test('does not count an unknown readiness check', () => {
  const campout = { ...createCampoutRecord(EVENT, TIME_ZONE), readinessChecks: ['baloo', 'other'] }

  expect(getReadinessProgress(campout).checkedCount).toBe(1)
})

test('sorts assignees alphabetically, with unassigned gear last', () => {
  expect(listAssignees(['', 'Zoe', 'Élise', 'chris'])).toEqual(['chris', 'Élise', 'Zoe', ''])
})

test('groups the capitalizations of an assignee together', () => {
  expect(listAssignees(['Maria', 'maria'])).toEqual(['Maria'])
})
