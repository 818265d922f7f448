import { buildDen } from '../../../dev/seeding/dens'
import { buildBlock, buildMeeting, buildScout } from '../../../dev/seeding/records'
import { buildRun } from '../../../dev/seeding/runs'
import { pushRecords } from '../../../dev/seeding/TestApi'
import { flushStore } from '../../../test/support/flushStore'
import { openSyncedPack } from '../../../test/support/sync/openSyncedPack'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import { listRecords } from '../../domain/records/tables'
import { signedOut } from '../appActions'
import { selectActiveSession } from '../live/liveSelectors'
import { selectLocalRecordCount } from '../planning/planningSelectors'
import { editMade } from '../planning/planningSlice'
import { moveLocalRecords } from './moveLocalRecords'

const meeting = buildMeeting({ notes: 'Original' })
const CREATES = [
  buildCreate('meeting', meeting),
  buildCreate('block', buildBlock({ meetingId: meeting.id })),
]
const notesEdit = buildUpdate('meeting', meeting, { notes: 'Edited copy' })

/** A restored export has the ids of the pack that it came from, as `CREATES` has here. */
async function startMove(device, localChanges = CREATES) {
  device.store.dispatch(editMade({ packId: null, changes: localChanges }))
  await device.store.dispatch(moveLocalRecords(device.member.packId))
}

test("a successor's new pack gets the plans restored from the old pack's export", async () => {
  const { api, openDevice } = await openSyncedPack(CREATES)
  const device = await openDevice(await api.createLeader())

  await startMove(device)
  await device.syncChanges()

  expect(device.failures).toEqual([])
  expect(device.listRecords('block')).toMatchObject([
    { meetingId: device.listRecords('meeting')[0].id },
  ])
})

test('an edited copy moved into its original pack offers a choice', async () => {
  const { device } = await openSyncedPack(CREATES)

  await startMove(device, [...CREATES, notesEdit])
  await device.syncChanges()

  expect(device.listRecords('meeting')).toEqual([meeting])
  expect(device.failures).toMatchObject([{ change: { values: { notes: 'Edited copy' } } }])
  expect(device.store.getState().toast).toContain('need a look')
})

test('the phone keeps its own records until the server accepts them', async () => {
  const { device } = await openSyncedPack([])

  await startMove(device)
  await device.syncChanges('lostResponse')

  expect(selectLocalRecordCount(device.store.getState())).toBe(2)
  expect(device.store.getState().toast).toBeNull()
})

test('a move finishes after a restart', async () => {
  const { device } = await openSyncedPack([])
  await startMove(device)
  await flushStore(device.store)

  await device.restartApp()
  await device.syncChanges()

  expect(selectLocalRecordCount(device.store.getState())).toBe(0)
  expect(device.store.getState().toast).toBe('Your plans are now in Pack 214.')
})

test('rejected records stay on the phone', async () => {
  const { device } = await openSyncedPack([])

  await startMove(device)
  await device.syncChanges(400)

  expect(selectLocalRecordCount(device.store.getState())).toBe(2)
})

test('an edit made while the move is being built reaches the pack', async () => {
  const { device } = await openSyncedPack([])

  const move = startMove(device)
  device.store.dispatch(editMade({ packId: null, changes: [notesEdit] }))
  await move
  await device.syncChanges()

  expect(device.listRecords('meeting')).toMatchObject([{ notes: 'Edited copy' }])
})

test('a sign-out while the move is being built cancels it', async () => {
  const { device } = await openSyncedPack([])

  const move = startMove(device)
  device.store.dispatch(signedOut())
  await move

  expect(device.store.getState().planning).toMatchObject({ failures: [], pendingMove: null })
})

test('a record edited during the move stays on the phone', async () => {
  const { device } = await openSyncedPack([])
  await startMove(device)

  device.store.dispatch(editMade({ packId: null, changes: [notesEdit] }))
  await device.syncChanges()

  const { localTables } = device.store.getState().planning
  expect(listRecords(localTables, 'meeting')).toMatchObject([{ notes: 'Edited copy' }])
})

test('a run in progress continues under the new ids', async () => {
  const { device } = await openSyncedPack([])
  const block = buildBlock({ meetingId: meeting.id })
  const runnerDeviceId = device.store.getState().settings.localProfile.id
  const run = { ...buildRun([block], new Date().toISOString()), runnerDeviceId }

  await startMove(device, [CREATES[0], buildCreate('block', block), buildCreate('meetingRun', run)])
  await device.syncChanges()

  expect(selectActiveSession(device.store.getState())).toMatchObject({
    currentBlock: { id: device.listRecords('block')[0].id },
    role: 'runner',
  })
})

describe("a pack whose roster has the phone's scout", () => {
  async function moveNamesakes(localScoutCount: number) {
    const { device, leader } = await openSyncedPack([])
    const packDen = buildDen('Wolf', leader.membership.pack)
    const localDen = buildDen('Wolf')
    const buildScoutCreate = ({ id }) =>
      buildCreate('scout', buildScout({ denId: id, firstName: 'Ava', lastInitial: 'R' }))
    await pushRecords(leader, [buildCreate('den', packDen), buildScoutCreate(packDen)])
    await device.syncChanges()
    await startMove(device, [
      buildCreate('den', localDen),
      ...Array.from({ length: localScoutCount }, () => buildScoutCreate(localDen)),
    ])
    await device.syncChanges()
    return device.listRecords('scout')
  }

  test('lists that scout once after the move', async () => {
    expect(await moveNamesakes(1)).toHaveLength(1)
  })

  test('merges neither of two scouts with that name', async () => {
    expect(await moveNamesakes(2)).toHaveLength(3)
  })
})
