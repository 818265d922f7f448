import { buildEvent } from '../../../dev/seeding/records'
import { createCampoutEventDraft, createCampoutRecord, parseDrivers } from './campout'
import { createGearRecords, groupGearByAssignee } from './gear'
import { getReadinessProgress } from './readiness'

const EVENT = buildEvent()

function listAssignees(assignees: string[]) {
  const drafts = assignees.map((assignee) => ({ assignee, name: 'Tarp' }))
  return groupGearByAssignee(createGearRecords(EVENT.id, drafts, [])).map(
    ({ assignee }) => assignee,
  )
}

test.each([
  ['2027-01-22', '2027-01-23'],
  ['2027-01-23', '2027-01-30'],
  ['2027-01-24', '2027-01-30'],
])('on %s, proposes the Saturday %s', (today, expectedDate) => {
  expect(createCampoutEventDraft(today).times.startDate).toBe(expectedDate)
})

test('reads one driver from each line that is not blank', () => {
  expect(parseDrivers(' Dana, 4 seats\r\n\nChris \n')).toEqual(['Dana, 4 seats', 'Chris'])
})

test('does not count an unknown readiness check', () => {
  const campout = { ...createCampoutRecord(EVENT.id), readinessChecks: ['baloo', 'other'] }

  expect(getReadinessProgress(campout).checkedCount).toBe(1)
})

test('sorts assignees alphabetically, with unassigned gear last', () => {
  expect(listAssignees(['', 'Zoe', 'Élise', 'chris'])).toEqual(['chris', 'Élise', 'Zoe', ''])
})

test('groups the capitalizations of an assignee together', () => {
  expect(listAssignees(['Maria', 'maria'])).toEqual(['Maria'])
})
