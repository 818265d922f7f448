import { expect, test } from '@playwright/test'
import * as fc from 'fast-check'

import { createServerApi } from '../../dev/seeding/createServerApi'
import { buildBlock, buildEvent, buildMeeting } from '../../dev/seeding/records'
import { pushRecords, type TestLeader } from '../../dev/seeding/TestApi'
import { runQuery } from '../../dev/stack/databases'
import { pullChanges } from '../../src/api/sync'
import { sortBy } from '../../src/domain/collections'
import { buildCreate } from '../../src/domain/records/changes'
import type { Resolution } from '../../src/domain/sync/resolution'
import { selectRecords, selectUnsentCount } from '../../src/redux/planning/planningSelectors'
import { flushStore } from '../support/flushStore'
import { type Fault, FAULTS, SyncDevice } from './support/SyncDevice'
import { EDITED_TYPES, SyncUser, type Target } from './support/SyncUser'

const SEED = Number(process.env.SYNC_SEED ?? 1)
const RUN_COUNT = 12
const STEP_COUNT = 80
const MEETING_TARGET = { recordType: 'meeting', index: 0 } as const

const optionsArbitrary = fc.record({
  fault: fc.constantFrom(...FAULTS),
  resolution: fc.constantFrom('both', 'current', 'typed'),
  target: fc.record({ recordType: fc.constantFrom(...EDITED_TYPES), index: fc.nat(2) }),
})

type Options = { fault: Fault; resolution: Resolution; target: Target }
type Action = (user: SyncUser, options: Options) => unknown

const ACTIONS: Record<string, [weight: number, action: Action]> = {
  appendNotes: [8, (user, { target }) => user.appendNotes(target)],
  replaceNotes: [1, (user, { target }) => user.replaceNotes(target)],
  renameRecord: [2, (user, { target }) => user.renameRecord(target)],
  createMeeting: [1, (user, { target }) => user.createMeeting(target)],
  createBlock: [2, (user, { target }) => user.createBlock(target)],
  deleteRecord: [1, (user, { target }) => user.deleteRecord(target)],
  resolveFailure: [3, (user, { resolution }) => user.resolveOldestFailure(resolution)],
  sync: [3, ({ device }) => device.syncChanges()],
  syncWithFault: [3, ({ device }, { fault }) => device.syncChanges(fault)],
  typeDuringSync: [
    2,
    (user, { fault, target }) => user.device.syncChanges(fault, () => user.appendNotes(target)),
  ],
  restartAfterSync: [
    2,
    ({ device }, { fault }) => device.syncChanges(fault).then(() => device.restartApp()),
  ],
  restart: [1, ({ device }) => device.restartApp()],
}

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  options: optionsArbitrary,
  userIndex: fc.nat(2),
})

const openUsers: SyncUser[] = []

function closeDevices() {
  openUsers.splice(0).forEach(({ device }) => device.closeApp())
}

test.afterEach(closeDevices)

async function createPackWithUsers() {
  const api = createServerApi()
  const leader = await api.createLeader()
  const event = buildEvent()
  const meeting = buildMeeting({ eventId: event.id })
  await pushRecords(leader, [
    buildCreate('event', event),
    buildCreate('meeting', meeting),
    buildCreate('block', buildBlock({ meetingId: meeting.id })),
  ])
  const members = [leader, leader, await api.createColeader(leader)]
  const devices = await Promise.all(members.map(SyncDevice.openDevice))
  const users = devices.map((device, index) => new SyncUser(device, index))
  openUsers.push(...users)
  return { leader, users }
}

async function expectConvergence({ http, packId }: TestLeader, users: SyncUser[]) {
  // The first round pushes every outbox, and the second pulls what the later devices pushed.
  for (const { device } of [...users, ...users]) {
    await device.syncChanges()
  }
  const { records } = await pullChanges(http, packId, 0)
  const sortById = (list: readonly { id: string }[]) => sortBy(list, ({ id }) => id)
  for (const state of users.map(({ device }) => device.store.getState())) {
    expect(selectUnsentCount(state)).toBe(0)
    for (const recordType of EDITED_TYPES) {
      expect(sortById(selectRecords(state, recordType))).toEqual(sortById(records[recordType]))
    }
  }
}

/** Stands in for restoring a backup from `revision`, after which only blocks were created. */
async function restorePack(packId: string, revision: number) {
  const databaseName = process.env.TEST_DATABASE_NAME
  const deleteSql = 'DELETE FROM meetings_block WHERE pack_id = $1 AND revision > $2'
  const updateSql =
    'UPDATE packs_pack SET revision = $2, sync_epoch = gen_random_uuid() WHERE id = $1'
  await runQuery(deleteSql, [packId, revision], databaseName)
  await runQuery(updateSql, [packId, revision], databaseName)
}

function listLostWords(users: SyncUser[]) {
  const accountedWords = users.flatMap((user) => [...user.listVisibleWords(), ...user.removedWords])
  return users.flatMap((user) => user.typedWords).filter((word) => !accountedWords.includes(word))
}

test('three devices converge under faults, and lose no text unseen', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT })
  const property = fc.asyncProperty(fc.noBias(fc.noShrink(stepsArbitrary)), async (steps) => {
    const { leader, users } = await createPackWithUsers()

    for (const { actionName, options, userIndex } of steps) {
      const [, runAction] = ACTIONS[actionName]
      await runAction(users[userIndex], options)
      await flushStore(users[userIndex].device.store)
    }

    await expectConvergence(leader, users)
    expect(listLostWords(users)).toEqual([])
    closeDevices()
  })
  await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED })
})

test('a batch resent after a restart does not overwrite a later edit', async () => {
  const [first, second] = (await createPackWithUsers()).users
  first.renameRecord(MEETING_TARGET)
  await first.device.syncChanges('lostResponse')
  await first.device.restartApp()
  second.renameRecord(MEETING_TARGET)
  await second.device.syncChanges()

  await first.device.syncChanges()

  const listMeetings = ({ device }: SyncUser) => selectRecords(device.store.getState(), 'meeting')
  expect(listMeetings(first)).toEqual(listMeetings(second))
})

test('text that a restored database lacks can be saved again', async () => {
  const { leader, users } = await createPackWithUsers()
  const [user] = users
  const { revision } = await pullChanges(leader.http, leader.packId, 0)
  user.createBlock(MEETING_TARGET)
  await user.device.syncChanges()
  await restorePack(leader.packId, revision)

  await user.device.syncChanges()
  expect(user.device.store.getState().planning.failures).toMatchObject([
    { reason: 'server_restored' },
  ])
  user.resolveOldestFailure('typed')

  await expectConvergence(leader, users)
  expect(users[2].listVisibleWords()).toEqual(user.typedWords)
})
