import { buildEvent } from '../../dev/seeding/records'
import { pushRecords, type TestApi } from '../../dev/seeding/TestApi'
import { pullChanges } from '../../src/api/sync'
import { sortBy } from '../../src/domain/collections'
import { MAX_BATCH_SIZE } from '../../src/domain/limits'
import { buildCreate } from '../../src/domain/records/changes'
import { REFERENCES } from '../../src/domain/records/references'
import { RECORD_TYPES } from '../../src/domain/records/types'
import type { Resolution } from '../../src/domain/sync/resolution'
import type { RecordType } from '../../src/generated/api'
import { selectUnsentCount } from '../../src/redux/planning/planningSelectors'
import { undoExpired } from '../../src/redux/planning/planningSlice'
import { flushStore } from '../support/flushStore'
import { RecordGenerator } from '../support/sync/RecordGenerator'
import { type Fault, SyncDevice } from '../support/sync/SyncDevice'
import { SyncUser } from '../support/sync/SyncUser'
import { expect, test } from './fixtures'

const SEED = Number(process.env.SYNC_SEED ?? 1)
const STEP_COUNT = 150
const FAULTS: Fault[] = ['none', 'lostRequest', 'lostResponse', 'lostPull', 500]
const RESOLUTIONS: Resolution[] = ['both', 'current', 'own']

type Options = { fault: Fault; recordType: RecordType; resolution: Resolution }
type Action = (user: SyncUser, options: Options) => unknown

const ACTIONS: Record<string, [weight: number, action: Action]> = {
  edit: [7, (user, { recordType }) => user.editRecord(recordType)],
  openForm: [2, (user, { recordType }) => user.openForm(recordType)],
  submitForm: [2, (user) => user.submitForm()],
  create: [1, (user, { recordType }) => user.createRecord(recordType)],
  createWithDerivedId: [3, (user, { recordType }) => user.createRecord(recordType, true)],
  delete: [1, (user, { recordType }) => user.deleteRecord(recordType)],
  resolveFailure: [5, (user, { resolution }) => user.resolveOldestFailure(resolution)],
  sync: [4, ({ device }) => device.syncChanges()],
  syncWithFault: [2, ({ device }, { fault }) => device.syncChanges(fault)],
  editDuringSync: [
    2,
    (user, { fault, recordType }) =>
      user.device.syncChanges(fault, () => user.editRecord(recordType)),
  ],
  deleteDuringSync: [
    1,
    (user, { fault, recordType }) =>
      user.device.syncChanges(fault, () => user.deleteRecord(recordType)),
  ],
  restartAfterSync: [
    2,
    ({ device }, { fault }) => device.syncChanges(fault).then(() => device.restartApp()),
  ],
  restart: [1, ({ device }) => device.restartApp()],
}
const WEIGHTED_ACTIONS = Object.values(ACTIONS).flatMap(([weight, action]) =>
  Array<Action>(weight).fill(action),
)

const openDevices: SyncDevice[] = []

test.afterEach(() => openDevices.splice(0).forEach((device) => device.closeApp()))

/** Returns three users of a pack that has one record of each type. Two share an account. */
async function createUsers(api: TestApi, seed: number) {
  const leader = await api.createLeader()
  const members = [leader, leader, await api.createColeader(leader)]
  const devices = await Promise.all(members.map((member) => SyncDevice.openDevice(api, member)))
  openDevices.push(...devices)
  const generator = new RecordGenerator(leader.packId, seed)
  const users = devices.map((device) => new SyncUser(device, generator))
  RECORD_TYPES.forEach((recordType) => users[0].createRecord(recordType))
  await expectConvergence(users)
  expect(devices[0].failures, 'the API accepts generated records').toEqual([])
  expect(RECORD_TYPES.filter((type) => devices[2].listRecords(type).length === 0)).toEqual([])
  return { generator, users }
}

async function runSteps(users: SyncUser[], generator: RecordGenerator, recordType: RecordType) {
  const relatedTypes = REFERENCES.map(({ from, to }) => [from, to])
    .filter((types) => types.includes(recordType))
    .flat()
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const user = generator.pickItem(users)
    await generator.pickItem(WEIGHTED_ACTIONS)(user, {
      fault: generator.pickItem(FAULTS),
      recordType: generator.pickItem([recordType, ...relatedTypes]),
      resolution: generator.pickItem(RESOLUTIONS),
    })
    user.device.store.dispatch(undoExpired())
    await flushStore(user.device.store)
  }
}

async function expectConvergence(users: SyncUser[]) {
  // The first round pushes every outbox, and the second pulls what the later devices pushed.
  for (const { device } of [...users, ...users]) {
    await device.syncChanges()
    await flushStore(device.store)
  }
  const { http, packId } = users[0].device.member
  const { records } = await pullChanges(http, packId, 0)
  const sortById = (list: readonly { id: string }[]) => sortBy(list, ({ id }) => id)
  for (const { device } of users) {
    expect(selectUnsentCount(device.store.getState())).toBe(0)
    for (const recordType of RECORD_TYPES) {
      expect(sortById(device.listRecords(recordType))).toEqual(sortById(records[recordType]))
    }
  }
}

function listLostValues(users: SyncUser[]) {
  const accountedKeys = new Set(
    users.flatMap((user) => [...user.listVisibleKeys(), ...user.removedKeys]),
  )
  return users.flatMap((user) => user.enteredKeys).filter((key) => !accountedKeys.has(key))
}

for (const [index, recordType] of RECORD_TYPES.entries()) {
  test(`three devices that edit ${recordType} records under faults converge and lose no value`, async ({
    api,
  }) => {
    const { generator, users } = await createUsers(api, SEED * RECORD_TYPES.length + index + 1)

    await runSteps(users, generator, recordType)

    await expectConvergence(users)
    expect(listLostValues(users)).toEqual([])
  })
}

test('a pull of several pages delivers every record', async ({ api }) => {
  const leader = await api.createLeader()
  for (let batchIndex = 0; batchIndex < 3; batchIndex += 1) {
    await pushRecords(
      leader,
      Array.from({ length: MAX_BATCH_SIZE }, () => buildCreate('event', buildEvent())),
    )
  }

  const device = await SyncDevice.openDevice(api, leader)
  openDevices.push(device)

  expect(device.listRecords('event')).toHaveLength(3 * MAX_BATCH_SIZE)
})
