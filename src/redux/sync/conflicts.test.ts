import { buildBlock, buildEvent, buildMeeting } from '../../../dev/seeding/records'
import { pushRecords } from '../../../dev/seeding/TestApi'
import { openSyncedPack } from '../../../test/support/sync/openSyncedPack'
import { buildRecord } from '../../domain/records/buildRecord'
import { buildCreate, buildDelete, buildUpdate } from '../../domain/records/changes'
import { editUndone, undoExpired } from '../planning/planningSlice'
import { deleteWithUndo } from '../planning/planningThunks'
import { resolveFailures } from './resolveFailures'

const event = buildEvent({ start: '2100-01-10T15:00:00.000Z', end: '2100-01-10T18:00:00.000Z' })
const campout = buildRecord('campout', {
  id: event.id,
  eventId: event.id,
  depart: event.start,
  return: event.end,
})
const meeting = buildMeeting()
const block = buildBlock({ meetingId: meeting.id })
const CREATES = [
  buildCreate('event', event),
  buildCreate('campout', campout),
  buildCreate('meeting', meeting),
  buildCreate('block', block),
]
const ownRetitle = buildUpdate('block', block, { title: 'Mine' })
const otherRetitle = buildUpdate('block', block, { title: 'Theirs' })

/** Returns a device that made `ownChange` offline and synced after another leader's change. */
async function syncAfter(otherChange, ownChange) {
  const { device, leader } = await openSyncedPack(CREATES)
  device.saveChanges(ownChange)
  await pushRecords(leader, [otherChange])
  await device.syncChanges()
  return device
}

test('a form that was open while its event moved does not undo the move', async () => {
  const { device, leader } = await openSyncedPack(CREATES)
  const movedTimes = { start: '2100-01-24T15:00:00.000Z', end: '2100-01-24T18:00:00.000Z' }
  await pushRecords(leader, [buildUpdate('event', event, movedTimes)])
  await device.syncChanges()

  device.saveChanges(buildUpdate('event', event, { end: '2100-01-10T19:00:00.000Z' }))
  await device.syncChanges()

  expect(device.listRecords('event')).toMatchObject([movedTimes])
  expect(device.failures).toMatchObject([{ reason: 'field_conflict' }])
})

test('the later of two new titles becomes a failure', async () => {
  const device = await syncAfter(otherRetitle, ownRetitle)

  expect(device.failures).toMatchObject([
    { change: { values: { title: 'Mine' } }, reason: 'field_conflict' },
  ])
})

test('deleting a block that another leader retitled keeps it', async () => {
  const device = await syncAfter(otherRetitle, buildDelete('block', block))

  expect(device.listRecords('block')).toMatchObject([{ title: 'Theirs' }])
  expect(device.failures).toMatchObject([{ reason: 'delete_conflict' }])
})

test('a conflicting delete can be repeated', async () => {
  const device = await syncAfter(otherRetitle, buildDelete('block', block))

  device.resolveFailures('own')
  await device.syncChanges()

  expect(device.listRecords('block')).toEqual([])
})

test('a retitled block whose meeting another leader deleted can be brought back', async () => {
  const device = await syncAfter(buildDelete('meeting', meeting), ownRetitle)

  device.resolveFailures('own')
  await device.syncChanges()

  expect(device.listRecords('block')).toEqual([{ ...block, title: 'Mine' }])
})

test.each(['drivers', 'readinessChecks'])('two additions to %s are both kept', async (field) => {
  const device = await syncAfter(
    buildUpdate('campout', campout, { [field]: ['first'] }),
    buildUpdate('campout', campout, { [field]: ['second'] }),
  )

  expect(device.listRecords('campout')).toMatchObject([{ [field]: ['first', 'second'] }])
})

test("a delete does not conflict with the phone's own batch in flight", async () => {
  const { device } = await openSyncedPack(CREATES)
  device.saveChanges(ownRetitle)

  await device.syncChanges('none', () => device.saveChanges(buildDelete('meeting', meeting)))

  expect(device.listRecords('meeting')).toEqual([])
})

test("a create restores an id whose delete is in the phone's own batch in flight", async () => {
  const { device } = await openSyncedPack(CREATES)
  device.saveChanges(buildDelete('block', block))

  await device.syncChanges('none', () => device.saveChanges(buildCreate('block', block)))

  expect(device.listRecords('block')).toEqual([block])
})

test('a delete conflicts with a change that was pulled while Undo was offered', async () => {
  const { device, leader } = await openSyncedPack(CREATES)
  device.store.dispatch(deleteWithUndo('meeting', [meeting], 'Deleted'))
  await pushRecords(leader, [otherRetitle])
  await device.syncChanges()

  device.store.dispatch(undoExpired())
  await device.syncChanges()

  expect(device.failures).toMatchObject([{ reason: 'delete_conflict' }])
})

test('Undo reverts a choice and brings its failure back', async () => {
  const device = await syncAfter(otherRetitle, ownRetitle)
  const { failures } = device
  device.store.dispatch(resolveFailures(failures, 'own'))

  device.store.dispatch(editUndone())

  expect(device.listRecords('block')).toMatchObject([{ title: 'Theirs' }])
  expect(device.failures).toEqual(failures)
})

describe('a batch that fails as a whole', () => {
  test.each([400, 413])('with %i becomes failures', async (status) => {
    const { device } = await openSyncedPack(CREATES)
    device.saveChanges(ownRetitle, buildUpdate('meeting', meeting, { notes: 'Rope' }))

    await device.syncChanges(status)

    expect(device.failures).toMatchObject([{ reason: 'invalid' }, { reason: 'invalid' }])
  })

  test('with 500 does not block pulls', async () => {
    const { device, leader } = await openSyncedPack(CREATES)
    device.saveChanges(ownRetitle)
    await pushRecords(leader, [buildUpdate('block', block, { minutes: 5 })])

    await device.syncChanges(500)

    expect(device.listRecords('block')).toMatchObject([{ minutes: 5, title: 'Mine' }])
  })

  test('with 500 is sent again', async () => {
    const { device, leader, openDevice } = await openSyncedPack(CREATES)
    device.saveChanges(ownRetitle)
    await device.syncChanges(500)

    await device.syncChanges()

    expect((await openDevice(leader)).listRecords('block')).toMatchObject([{ title: 'Mine' }])
  })
})
