import { buildEvent } from '../../../dev/seeding/records'
import { buildMigrationSet } from '../../../test/support/migrations'
import { getEventTrip, listOutdatedOverrides } from '../campouts/trip'
import { migrateTourPlans } from './migrateTourPlans'

const event = buildEvent({ location: 'Camp Alder' })
const values = { depart: event.start, destination: 'Camp Alder', return: event.end }
const NO_OVERRIDES = { depart: null, destination: '', return: null }

function migrateCampout(campoutValues) {
  const records = { campout: [{ ...campoutValues, id: event.id }], event: [event] }
  return migrateTourPlans(buildMigrationSet({ records })).records.campout[0]
}

test("values that equal the event's stop being overrides", () => {
  expect(migrateCampout(values)).toMatchObject(NO_OVERRIDES)
})

test("a destination that differs from the event's is flagged", () => {
  const campout = migrateCampout({ ...values, destination: 'Camp Oak' })

  expect(listOutdatedOverrides(campout, getEventTrip(event, 'UTC'))).toEqual(['destination'])
})

test('a queued campout is compared with its queued event', () => {
  const outbox = [
    { operation: 'create', recordType: 'event', recordId: event.id, values: event },
    { operation: 'create', recordType: 'campout', recordId: event.id, values },
  ]

  expect(migrateTourPlans(buildMigrationSet({ outbox })).outbox[1].values).toEqual(NO_OVERRIDES)
})
