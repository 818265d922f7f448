import { buildEvent } from '../../../dev/seeding/records'
import { buildSheet } from '../../../dev/seeding/responses'
import { openTestStore } from '../../../test/support/testStore'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import { saveChanges } from '../planning/planningThunks'
import { selectEventSheets } from './responseSelectors'

const event = buildEvent({ start: '2027-03-06T15:00:00.000Z', end: '2027-03-06T20:00:00.000Z' })

async function openStoreWithShift() {
  const store = await openTestStore()
  const sheet = buildSheet({ eventId: event.id, startOffsetMinutes: 30 })
  store.dispatch(saveChanges([buildCreate('event', event), buildCreate('signupSheet', sheet)]))
  return { store, initialSheets: selectEventSheets(store.getState(), event.id) }
}

test('a shift moves with its event', async () => {
  const { store } = await openStoreWithShift()

  store.dispatch(saveChanges([buildUpdate('event', event, { start: '2027-03-06T16:00:00.000Z' })]))

  expect(selectEventSheets(store.getState(), event.id)[0].shift?.start.time).toBe('10:30')
})

test("the sheets keep their identity when their event's title changes", async () => {
  const { initialSheets, store } = await openStoreWithShift()

  store.dispatch(saveChanges([buildUpdate('event', event, { title: 'Derby' })]))

  expect(selectEventSheets(store.getState(), event.id)).toBe(initialSheets)
})
