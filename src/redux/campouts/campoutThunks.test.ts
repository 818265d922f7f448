import { buildTrip, buildTripChanges } from '../../../test/support/campouts'
import { openTestStore } from '../../../test/support/testStore'
import { sortGear } from '../../domain/campouts/gear'
import { getMaxCount } from '../../domain/records/rules'
import { saveChanges } from '../planning/planningThunks'
import type { AppStore } from '../store'
import { selectGear } from './campoutSelectors'
import { addGear, copyGear, mergeGear } from './campoutThunks'

function saveTrip(store: AppStore, gearCount: number) {
  const trip = buildTrip(gearCount)
  store.dispatch(saveChanges(buildTripChanges(trip)))
  return trip.campout.id
}

function listGearValues(store: AppStore, campoutId: string, field: 'assignee' | 'name' | 'packed') {
  return sortGear(selectGear(store.getState(), campoutId)).map((item) => item[field])
}

test('appends only the gear that is not listed yet', async () => {
  const store = await openTestStore()
  const campoutId = saveTrip(store, 1)
  const drafts = ['Axe', 'FIRST AID KIT'].map((name) => ({ assignee: '', name }))

  store.dispatch(mergeGear(campoutId, drafts))

  expect(listGearValues(store, campoutId, 'name')).toEqual(['First aid kit', 'Axe'])
})

test('copies gear as not packed', async () => {
  const store = await openTestStore()
  const [sourceId, targetId] = [saveTrip(store, 3), saveTrip(store, 0)]

  store.dispatch(copyGear({ keepsAssignees: true, sourceId, targetId }))

  expect(listGearValues(store, targetId, 'packed')).toEqual([false, false, false])
})

test.each([
  [true, ['Maria', '', 'Chris']],
  [false, ['', '', '']],
])('with keepsAssignees %s, copies the assignees %j', async (keepsAssignees, expected) => {
  const store = await openTestStore()
  const [sourceId, targetId] = [saveTrip(store, 3), saveTrip(store, 0)]

  store.dispatch(copyGear({ keepsAssignees, sourceId, targetId }))

  expect(listGearValues(store, targetId, 'assignee')).toEqual(expected)
})

test('rejects gear past the limit and names the limit', async () => {
  const store = await openTestStore()
  const campoutId = saveTrip(store, getMaxCount('gearItem'))

  store.dispatch(addGear(campoutId, [{ assignee: '', name: 'Axe' }]))

  expect(selectGear(store.getState(), campoutId)).toHaveLength(getMaxCount('gearItem'))
  expect(store.getState().toast).toBe('A campout can hold up to 500 gear items.')
})
