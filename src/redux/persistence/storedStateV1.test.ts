import exportV1 from '../../../test/fixtures/export-v1.json'
import storedStateV1 from '../../../test/fixtures/stored-state-v1.json'
import { flushStore } from '../../../test/support/flushStore'
import { omitConvertedFields } from '../../../test/support/migrations'
import { createStoredStateServices, STORED_STATE_TIME } from '../../../test/support/storedState'
import { openTestStore } from '../../../test/support/testStore'
import { sortBy } from '../../domain/collections'
import { getRemainingMs } from '../../domain/live/timing'
import { buildUpdate } from '../../domain/records/changes'
import { listRecords } from '../../domain/records/tables'
import { MINUTE_MS } from '../../domain/time/localTime'
import { selectConversations } from '../chat/chatSelectors'
import { selectOwnRsvp } from '../feeds/feedSelectors'
import { selectLibraryItem } from '../library/librarySelectors'
import { selectActiveSession } from '../live/liveSelectors'
import { selectUnreadNotificationCount } from '../notifications/notificationsSlice'
import { selectActiveMembership, selectActivePackId } from '../packs/packSelectors'
import { selectPackTables, selectRecords } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import { selectEventHeadcount } from '../responses/responseSelectors'
import { rootReducer } from '../rootReducer'
import { selectUser } from '../session/sessionSlice'
import { resolveFailures } from '../sync/resolveFailures'

// Phones hold this format. When a test here fails, add a migration: never edit the fixture.

const { records } = exportV1.phone
const [cabinTrip, packNight] = records.event
let services, store, state

beforeEach(async () => {
  jest.useFakeTimers({ now: STORED_STATE_TIME })
  services = createStoredStateServices()
  store = await openTestStore(services)
  state = store.getState()
})

function expectExportedRecords(tables, recordType) {
  const sortById = (list) => sortBy(list, ({ id }) => id)
  expect(sortById(listRecords(tables, recordType))).toMatchObject(
    sortById(records[recordType]).map((record) => omitConvertedFields(recordType, record)),
  )
}

test('every slice has the fields of a new install', () => {
  for (const [name, initialSlice] of Object.entries(rootReducer(undefined, { type: 'init' }))) {
    for (const field of Object.keys(initialSlice ?? {})) {
      expect(state).toHaveProperty([name, field])
    }
  }
})

test('the leader is signed in to the pack', () => {
  expect(selectUser(state).displayName).toBe('Maria Lopez')
  expect(selectActiveMembership(state)).toMatchObject({ pack: { number: '214' }, role: 'leader' })
})

test('the preferences are read', () => {
  expect(state.settings).toMatchObject(exportV1.preferences)
})

test.each(Object.keys(records))("the phone's own %s records are read", (recordType) => {
  expectExportedRecords(selectPackTables(state, null), recordType)
})

test.each(Object.keys(records))("the pack's %s records are read", (recordType) => {
  expectExportedRecords(state.planning.replicas[selectActivePackId(state)].tables, recordType)
})

test("the outbox shows over the pack's rows", () => {
  expect(selectRecords(state, 'awardItem')).toMatchObject([{ given: true }])
})

test('the pending batch keeps its id', () => {
  expect(state.planning.replicas[selectActivePackId(state)].batches).toContainEqual({
    id: '0c5b1d7e-52f3-4a86-9d41-7be2a90c6f18',
    size: 1,
  })
})

test('the failure can be resolved', () => {
  store.dispatch(resolveFailures(state.planning.failures, 'both'))

  const [meeting] = selectRecords(store.getState(), 'meeting')
  expect(meeting.notes).toBe('Unlock the gym at 6.\n\nBring rope.')
})

test('the live run continues', () => {
  const { currentBlock, role, run } = selectActiveSession(state)

  expect([role, getRemainingMs(run, currentBlock, Date.now())]).toEqual(['runner', 3 * MINUTE_MS])
})

test('a paused run that started off schedule continues as practice', async () => {
  const { run: storedRun } = storedStateV1['state/live']
  const progress = {
    [storedRun.currentBlockId]: { addedMs: MINUTE_MS, elapsedMs: 2 * MINUTE_MS, isSkipped: false },
  }
  const live = { run: { ...storedRun, isOffSchedule: true, progress, resumedAt: null } }

  store = await openTestStore(createStoredStateServices({ ...storedStateV1, 'state/live': live }))

  const { currentBlock, role, run } = selectActiveSession(store.getState())
  expect([role, getRemainingMs(run, currentBlock, Date.now())]).toEqual(['practice', 4 * MINUTE_MS])
})

test('the chat history is read', () => {
  const messages = selectConversations(state).flatMap((conversation) => conversation.messages)

  expect(messages).toMatchObject([{ body: 'Can siblings come?' }])
})

test('the chat draft is read', () => {
  expect(Object.values(state.chat.drafts)).toEqual(['Yes, and'])
})

test("the families' RSVPs are counted", () => {
  expect(selectEventHeadcount(state, cabinTrip.id).total).toBe(5)
})

test('the queued RSVP is read', () => {
  expect(selectOwnRsvp(state, packNight.id).answer).toBe('maybe')
})

test('the notifications are read', () => {
  expect(selectUnreadNotificationCount(state)).toBe(1)
})

test("the phone's library item is in the leader's pack", () => {
  const [item] = exportV1.libraryItems

  expect(selectLibraryItem(state, item.id)).toMatchObject(item)
})

test('an edit survives the next restart', async () => {
  store.dispatch(saveChanges([buildUpdate('scout', records.scout[0], { firstName: 'Bea' })]))
  await flushStore(store)

  const restartedStore = await openTestStore(services)

  expect(restartedStore.getState().planning).toEqual(store.getState().planning)
})
