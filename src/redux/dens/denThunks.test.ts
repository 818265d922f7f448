import { buildEvent, buildScout } from '../../../dev/seeding/records'
import { DEN_DATE } from '../../../test/support/dens'
import { createTestServices } from '../../../test/support/testServices'
import { openTestStore } from '../../../test/support/testStore'
import { listActiveDens } from '../../domain/dens/denDirectory'
import { parseDenName } from '../../domain/dens/denNames'
import { buildCreate } from '../../domain/records/changes'
import { selectRecord } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import { selectDenDirectory } from './denSelectors'
import { addDen, editDen, endDen, mergeDens } from './denThunks'

let store

function createDen(name) {
  const denId = store.dispatch(addDen(parseDenName(name), DEN_DATE))
  return selectRecord(store.getState(), 'den', denId)
}

function createRecord(recordType, record) {
  store.dispatch(saveChanges([buildCreate(recordType, record)]))
  return () => selectRecord(store.getState(), recordType, record.id)
}

function listDens() {
  return listActiveDens(selectDenDirectory(store.getState()), DEN_DATE)
}

beforeEach(async () => {
  jest.useFakeTimers()
  store = await openTestStore(createTestServices())
})

test('adding a den twice makes one den', () => {
  createDen('Wolf')
  createDen('Wolf')

  expect(listDens()).toHaveLength(1)
})

test('renaming keeps the id', () => {
  const den = createDen('Wolf')

  store.dispatch(editDen(den, { label: ' 3 ', rank: 'wolf' }, DEN_DATE))

  expect(listDens()).toMatchObject([{ id: den.id, label: '3' }])
})

test("renaming rejects another den's name", () => {
  createDen('Wolf 3')

  expect(store.dispatch(editDen(createDen('Wolf 7'), { label: '3', rank: 'wolf' }, DEN_DATE))).toBe(
    'duplicate',
  )
})

test('correcting the rank gives the den that rank on the date', () => {
  store.dispatch(editDen(createDen('Dragons'), { label: 'Dragons', rank: 'bear' }, DEN_DATE))

  expect(listDens()).toMatchObject([{ label: 'Dragons', rank: 'bear' }])
})

test('a den without a label cannot lose its rank', () => {
  expect(store.dispatch(editDen(createDen('Wolf'), { label: '', rank: undefined }, DEN_DATE))).toBe(
    'unnamed',
  )
})

test('the events of an ended den do not become whole-pack events', () => {
  const den = createDen('Wolf')
  const getEvent = createRecord('event', buildEvent({ denIds: [den.id] }))

  store.dispatch(endDen(den, '2027-01-01'))

  expect([listDens(), getEvent().denIds]).toEqual([[], [den.id]])
})

test('merging moves scouts and events to the remaining den', () => {
  const [source, target] = ['Wolf 7', 'Wolf 3'].map(createDen)
  const getScout = createRecord('scout', buildScout({ denId: source.id }))
  const getEvent = createRecord('event', buildEvent({ denIds: [source.id, target.id] }))

  store.dispatch(mergeDens(source.id, target.id))

  expect(listDens()).toMatchObject([target])
  expect([getScout().denId, getEvent().denIds]).toEqual([target.id, [target.id]])
})
