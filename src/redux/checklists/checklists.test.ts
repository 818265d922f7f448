import { createChecklist as pushChecklist } from '../../../dev/seeding/checklists'
import { buildHousehold } from '../../../dev/seeding/households'
import { buildEvent } from '../../../dev/seeding/records'
import { openSyncedPack } from '../../../test/support/sync/openSyncedPack'
import { buildCreate, buildDelete, buildUpdate } from '../../domain/records/changes'
import { editMade } from '../planning/planningSlice'
import { moveLocalRecords } from '../sync/moveLocalRecords'
import { selectEventColumns } from './checklistSelectors'
import {
  addColumn,
  createChecklist,
  deleteColumn,
  moveColumnLeft,
  remindUncheckedHouseholds,
  toggleCheck,
} from './checklistThunks'

const event = buildEvent()
const [tates, nairs] = [buildHousehold(), buildHousehold()]

function buildColumnValues(name) {
  return { familyLabel: '', isForFamilies: true, name }
}

function listColumns(device) {
  return selectEventColumns(device.store.getState(), event.id)
}

function createEventChecklist(device, ...names) {
  device.store.dispatch(
    createChecklist({ eventId: event.id, title: '' }, names.map(buildColumnValues)),
  )
  return listColumns(device)
}

function openPack() {
  return openSyncedPack([buildCreate('event', event)])
}

test('two leaders who each start a checklist offline get one, with the checks of both', async () => {
  const { device, leader, openDevice } = await openPack()
  const otherDevice = await openDevice(leader)
  device.store.dispatch(toggleCheck(createEventChecklist(device, 'Fee')[0].id, tates))
  otherDevice.store.dispatch(toggleCheck(createEventChecklist(otherDevice, 'Fee')[0].id, nairs))

  await device.syncChanges()
  await otherDevice.syncChanges()

  expect(otherDevice.failures).toEqual([])
  expect(listColumns(otherDevice)).toMatchObject([{ checkedHouseholdIds: [tates.id, nairs.id] }])
})

test('a second tap removes the check', async () => {
  const { device } = await openPack()
  const [column] = createEventChecklist(device, 'Fee')

  device.store.dispatch(toggleCheck(column.id, tates))
  device.store.dispatch(toggleCheck(column.id, tates))

  expect(listColumns(device)).toMatchObject([{ checkedHouseholdIds: [] }])
})

test('a new column can take the former name of a renamed one', async () => {
  const { device } = await openPack()
  const [column] = createEventChecklist(device, 'Fee')
  device.saveChanges(buildUpdate('checklistColumn', column, { name: 'Deposit' }))

  device.store.dispatch(addColumn(column.checklistId, buildColumnValues('Fee')))

  expect(listColumns(device).map(({ name }) => name)).toEqual(['Deposit', 'Fee'])
})

test('a column moves left by one', async () => {
  const { device } = await openPack()
  const columns = createEventChecklist(device, 'Fee', 'Form', 'Arrived')

  device.store.dispatch(moveColumnLeft(columns[2]))

  expect(listColumns(device).map(({ name }) => name)).toEqual(['Fee', 'Arrived', 'Form'])
})

test("an event's checklist is deleted with its last column", async () => {
  const { device } = await openPack()
  const [column] = createEventChecklist(device, 'Fee')

  device.store.dispatch(deleteColumn(column))

  expect(device.listRecords('checklist')).toEqual([])
})

test("an event's checklist is deleted with the event, and the pack's persists", async () => {
  const { device } = await openPack()
  createEventChecklist(device, 'Fee')
  device.store.dispatch(createChecklist({ eventId: null, title: 'Dues' }, []))

  device.saveChanges(buildDelete('event', event))

  expect(device.listRecords('checklist')).toMatchObject([{ title: 'Dues' }])
})

test('no reminder is sent while a check is unsent', async () => {
  const { device } = await openPack()
  const [column] = createEventChecklist(device, 'Fee')

  await expect(device.store.dispatch(remindUncheckedHouseholds(column.id))).rejects.toThrow(
    'has unsent changes',
  )
})

test("a checklist restored from another pack's export moves into a new pack", async () => {
  const { api, leader, openDevice } = await openPack()
  const { checklist, columns } = await pushChecklist(leader, { eventId: event.id }, [
    { checkedHouseholdIds: [tates.id] },
  ])
  const device = await openDevice(await api.createLeader())
  const changes = [
    buildCreate('event', event),
    buildCreate('checklist', checklist),
    buildCreate('checklistColumn', columns[0]),
  ]
  device.store.dispatch(editMade({ packId: null, changes }))

  await device.store.dispatch(moveLocalRecords(device.member.packId))
  await device.syncChanges()

  const [movedEvent] = device.listRecords('event')
  expect(device.failures).toEqual([])
  expect(selectEventColumns(device.store.getState(), movedEvent.id)).toMatchObject([
    { name: 'Fee' },
  ])
})
