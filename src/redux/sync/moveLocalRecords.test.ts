import { v4 as createUuid } from 'uuid'

import { buildDen, buildDenCreates } from '../../../dev/seeding/dens'
import { buildBlock, buildMeeting, buildScout } from '../../../dev/seeding/records'
import { buildRun } from '../../../dev/seeding/runs'
import { flushStore } from '../../../test/support/flushStore'
import { openSyncedPack } from '../../../test/support/sync/openSyncedPack'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import { listRecords } from '../../domain/records/tables'
import { signedOut } from '../appActions'
import { selectActiveSession } from '../live/liveSelectors'
import { selectLocalRecordCount, selectUnsentCount } from '../planning/planningSelectors'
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

test('a second move that starts while the first is being built queues nothing', async () => {
  const { device } = await openSyncedPack([])

  await Promise.all([startMove(device), startMove(device, [])])

  expect(selectUnsentCount(device.store.getState())).toBe(CREATES.length)
})

describe('a roster that the pack also has', () => {
  const AVA = { firstName: 'Ava', lastInitial: 'R' }

  function buildRoster(den, scouts) {
    const scoutCreates = scouts.map((scout) =>
      buildCreate('scout', buildScout({ ...scout, denId: den.id })),
    )
    return [buildCreate('den', den), ...scoutCreates]
  }

  /** Moves a den named "Wolf" with `localScouts`. */
  async function moveRoster(packChanges, localScouts) {
    const { device } = await openSyncedPack(packChanges)
    const localDen = { ...buildDen('Wolf'), id: createUuid() }
    await startMove(device, buildRoster(localDen, localScouts))
    await device.syncChanges()
    expect(device.failures).toEqual([])
    return { dens: device.listRecords('den'), scouts: device.listRecords('scout') }
  }

  test("lists a scout once, in the pack's spelling", async () => {
    const packChanges = buildRoster(buildDen('Wolf'), [{ firstName: 'José', lastInitial: 'Á' }])

    const { scouts } = await moveRoster(packChanges, [{ firstName: 'Jose', lastInitial: 'A' }])

    expect(scouts).toMatchObject([{ firstName: 'José' }])
  })

  test('merges neither of two scouts with one name', async () => {
    const { scouts } = await moveRoster(buildRoster(buildDen('Wolf'), [AVA]), [AVA, AVA])

    expect(scouts).toHaveLength(3)
  })

  test("joins the pack's only den of that rank", async () => {
    const { dens, scouts } = await moveRoster(buildRoster(buildDen('Wolf 3'), [AVA]), [AVA])

    expect(dens).toMatchObject([{ label: '3' }])
    expect(scouts).toHaveLength(1)
  })

  test('joins neither of two dens of that rank', async () => {
    const { dens } = await moveRoster(buildDenCreates(['Wolf 3', 'Wolf 7']), [AVA])

    expect(dens).toHaveLength(3)
  })

  test('follows a den that the pack has merged', async () => {
    const targetDen = buildDen('Wolf 3')
    const packChanges = [
      ...buildRoster(targetDen, [AVA]),
      ...buildDenCreates(['Wolf 7']),
      buildCreate('den', { ...buildDen('Wolf'), mergedIntoId: targetDen.id }),
    ]

    const { scouts } = await moveRoster(packChanges, [AVA])

    expect(scouts).toMatchObject([{ denId: targetDen.id }])
  })
})
