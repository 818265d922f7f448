import coleaderPhone from '../../../test/fixtures/demo-v1/coleader-phone.json'
import demoExport from '../../../test/fixtures/demo-v1/export.json'
import leaderPhone from '../../../test/fixtures/demo-v1/leader-phone.json'
import parentPhone from '../../../test/fixtures/demo-v1/parent-phone.json'
import { flushStore } from '../../../test/support/flushStore'
import { interruptWrites } from '../../../test/support/interruptWrites'
import { omitConvertedFields } from '../../../test/support/migrations'
import { createStoredStateServices } from '../../../test/support/storedState'
import { openTestStore } from '../../../test/support/testStore'
import { getDefinition } from '../../domain/records/definitions'
import {
  selectIsFirstPullPending,
  selectRecord,
  selectRecords,
} from '../planning/planningSelectors'
import { selectEventReplies } from '../responses/responseSelectors'

const PACK_ID = leaderPhone['state/packs'].activePackId
const REPLICA_PATH = `state/planning/replicas/${PACK_ID}`
const [{ recordId: DELETED_GEAR_ID }] = leaderPhone['state/planning/undoableEdit'].changes

beforeEach(() => jest.useFakeTimers({ now: new Date(demoExport.exportedAt) }))

async function openPhone(storedValues) {
  return (await openTestStore(createStoredStateServices(storedValues))).getState()
}

describe.each([
  ['leader', leaderPhone],
  ['parent', parentPhone],
])("with no signal, the %s's phone", (_role, phone) => {
  test('keeps the queued RSVP', async () => {
    const { responses } = await openPhone(phone)

    expect(responses.queuedRsvps).toMatchObject(phone['state/responses/queuedRsvps'])
  })

  test('keeps the unsent message and the draft', async () => {
    expect((await openPhone(phone)).chat).toMatchObject({
      drafts: phone['state/chat/drafts'],
      outgoingMessages: phone['state/chat/outgoingMessages'],
    })
  })

  test("shows the feed's plans", async () => {
    const { feeds } = await openPhone(phone)

    expect(feeds[PACK_ID].feed.meetings).toMatchObject(
      phone[`state/feeds/${PACK_ID}`].feed.meetings,
    )
  })
})

test.each(Object.entries(demoExport.packs[0].records))(
  'the leader sees each %s that version 1 showed',
  async (recordType, records) => {
    const state = await openPhone(leaderPhone)

    for (const record of records.filter(({ id }) => id !== DELETED_GEAR_ID)) {
      expect(selectRecord(state, recordType, record.id)).toMatchObject(
        omitConvertedFields(recordType, record),
      )
    }
  },
)

test('the records are shown before the pull from zero', async () => {
  expect(selectIsFirstPullPending(await openPhone(leaderPhone))).toBe(false)
})

test('the delete that was awaiting Undo is made', async () => {
  const gear = selectRecords(await openPhone(leaderPhone), 'gearItem')

  expect(gear).toHaveLength(demoExport.packs[0].records.gearItem.length - 1)
})

test('the notification choices are kept', async () => {
  expect((await openPhone(leaderPhone)).notifications.disabledKinds).toEqual(['announcement'])
})

test('a whole-pack event still lists the households that have not replied', async () => {
  const { households } = leaderPhone[`state/responses/cachedByPackId/${PACK_ID}`].responses
  const campout = demoExport.packs[0].records.event.find(({ type }) => type === 'campout')

  const replies = selectEventReplies(await openPhone(leaderPhone), campout.id)

  expect(replies).toHaveLength(households.length)
})

test('the failures keep their text', async () => {
  expect((await openPhone(leaderPhone)).planning.failures).toMatchObject([
    { change: { values: { notes: 'Bring rope.' } }, reason: 'field_conflict' },
    { change: { values: { notes: 'Use the red cups.' } }, reason: 'record_deleted' },
    { label: 'Spare plan', reason: 'delete_conflict' },
  ])
})

test('the pending batch keeps its id, length and order, after the dens that it needs', async () => {
  const pendingBatch = coleaderPhone[`${REPLICA_PATH}/batch`]
  const pendingChanges = coleaderPhone[`${REPLICA_PATH}/outbox/000000`].slice(0, pendingBatch.size)

  const { batches, outbox } = (await openPhone(coleaderPhone)).planning.replicas[PACK_ID]

  expect(batches).toMatchObject([{ size: 2 }, pendingBatch])
  expect(outbox.slice(0, 2 + pendingBatch.size)).toMatchObject([
    { recordType: 'den' },
    { recordType: 'den' },
    ...pendingChanges.map(({ operation, recordId }) => ({ operation, recordId })),
  ])
})

test.each([leaderPhone, coleaderPhone])(
  'no queued change names a removed field (%#)',
  async (phone) => {
    const { outbox } = (await openPhone(phone)).planning.replicas[PACK_ID]

    const removedFields = outbox.flatMap(({ recordType, values = {} }) =>
      Object.keys(values).filter((field) => !(field in getDefinition(recordType).fields)),
    )

    expect(removedFields).toEqual([])
  },
)

test('a queued start names the event that its offset counts from', async () => {
  const { outbox } = (await openPhone(leaderPhone)).planning.replicas[PACK_ID]

  const change = outbox.find(
    ({ recordType, values }) => recordType === 'meeting' && values?.eventId,
  )!

  expect(change.baseEvent?.id).toBe(change.values!.eventId)
})

test.each(['state/chat/drafts', `state/feeds/${PACK_ID}`, 'state/members', 'state/packs'])(
  'a corrupt %s does not stop the upgrade',
  async (path) => {
    const services = createStoredStateServices(leaderPhone)
    await services.storage.setMany({ [path]: '{"truncated":' })

    const { planning } = (await openTestStore(services)).getState()

    expect(planning.replicas[PACK_ID].batches).toContainEqual(leaderPhone[`${REPLICA_PATH}/batch`])
  },
)

describe('version 1 storage with more than 1,000 keys', () => {
  const replicaEntries = Object.entries(leaderPhone).filter(([key]) => key.startsWith(REPLICA_PATH))
  const copiedEntries = [1, 2, 3, 4, 5, 6, 7, 8].flatMap((index) =>
    replicaEntries.map(([key, value]) => [key.replace(PACK_ID, `pack${index}`), value]),
  )
  const largePhone = { ...leaderPhone, ...Object.fromEntries(copiedEntries) }

  test('is rewritten in a quarter as many', async () => {
    const services = createStoredStateServices(largePhone)
    const keyCount = services.storage.values.size

    await flushStore(await openTestStore(services))

    expect(keyCount).toBeGreaterThan(1000)
    expect(services.storage.values.size).toBeLessThan(keyCount / 4)
  })

  test.each([0, 1, 2, 3, 4, 5, 6])(
    'loses nothing if the upgrade stops after %d writes',
    async (callCount) => {
      const services = createStoredStateServices(largePhone)
      const storage = interruptWrites(services.storage, callCount)
      const store = await openTestStore({ ...services, storage })
      await flushStore(store)

      const restartedStore = await openTestStore(services)

      expect(restartedStore.getState().planning).toEqual(store.getState().planning)
    },
  )
})
