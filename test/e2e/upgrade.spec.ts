import { readFileSync } from 'node:fs'
import path from 'node:path'
import { gunzipSync } from 'node:zlib'

import { expect, test } from '@playwright/test'

import { ensureDemoPack } from '../../dev/demo/ensureDemoPack'
import { CHRIS, JORDAN, MARIA } from '../../dev/demo/households'
import { createServerApi } from '../../dev/seeding/createServerApi'
import type { TestApi } from '../../dev/seeding/TestApi'
import { startTemporaryBackend } from '../../dev/stack/startTemporaryBackend'
import { getFeed } from '../../src/api/feed'
import { sortBy } from '../../src/domain/collections'
import { findRecords, getRecord, listRecords, type Tables } from '../../src/domain/records/tables'
import { type AnyRecord, RECORD_TYPES } from '../../src/domain/records/types'
import type { RecordType } from '../../src/generated/api'
import { selectTables, selectUnsentCount } from '../../src/redux/planning/planningSelectors'
import { type AppStore, openStore } from '../../src/redux/store'
import { syncPack } from '../../src/redux/sync/syncPack'
import type { RootState } from '../../src/redux/types'
import coleaderValues from '../fixtures/demo-v1/coleader-phone.json'
import leaderValues from '../fixtures/demo-v1/leader-phone.json'
import parentValues from '../fixtures/demo-v1/parent-phone.json'
import { takeLoggedErrors } from '../support/services/logger'
import { createStoredStateServices } from '../support/storedState'

type Phone = { offlineState: RootState; store: AppStore }

const PACK_ID = leaderValues['state/packs'].activePackId
const DUMP_PATH = path.join(__dirname, '../fixtures/demo-v1/database.sql.gz')
// The co-leader retitled this block after the server had applied the leader's pending batch.
const SUPERSEDED_TITLE = 'Guess the jar'

const cleanUpFunctions: (() => unknown)[] = []
let api: TestApi
let leader: Phone
let coleader: Phone

async function upgradePhone(login: string, storedValues: object): Promise<Phone> {
  const services = { ...createStoredStateServices(storedValues), ...api.connection }
  await services.tokenStorage.writeToken((await api.signIn(login)).token)
  const { closeStore, store } = await openStore(services)
  cleanUpFunctions.unshift(closeStore)
  const offlineState = store.getState()
  await expect
    .poll(() => selectUnsentCount(store.getState()) + store.getState().responses.queuedRsvps.length)
    .toBe(0)
  return { offlineState, store }
}

function getSyncedTables({ store } = leader) {
  return selectTables(store.getState())
}

function listSortedRecords(tables: Tables, recordType: RecordType): AnyRecord[] {
  return sortBy(listRecords(tables, recordType), ({ id }) => id)
}

/** Lists the records that a phone's unsent changes created or edited. */
function listEditedRecords({ offlineState }: Phone, recordType: RecordType) {
  const { tables } = offlineState.planning.replicas[PACK_ID]!
  return listSortedRecords(selectTables(offlineState), recordType).filter(
    (record) => record !== getRecord(tables, recordType, record.id),
  )
}

test.describe.configure({ mode: 'default' })

test.beforeAll(async () => {
  const backend = await startTemporaryBackend({
    initialSql: String(gunzipSync(readFileSync(DUMP_PATH))),
  })
  cleanUpFunctions.unshift(backend.stopBackend)
  api = createServerApi(backend.apiUrl, backend.issuerUrl)
  await upgradePhone(JORDAN, parentValues)
  coleader = await upgradePhone(CHRIS, coleaderValues)
  leader = await upgradePhone(MARIA, leaderValues)
  await coleader.store.dispatch(syncPack(PACK_ID))
  expect(takeLoggedErrors()).toEqual([])
})

test.afterAll(async () => {
  for (const cleanUp of cleanUpFunctions.splice(0)) {
    await cleanUp()
  }
})

test('the development stack finds the demo pack', async () => {
  expect((await ensureDemoPack(api)).pack.id).toBe(PACK_ID)
})

test('no unsent change is rejected', () => {
  for (const { offlineState, store } of [leader, coleader]) {
    expect(store.getState().planning.failures).toEqual(offlineState.planning.failures)
  }
})

test('every unsent edit is stored as its phone showed it', () => {
  for (const recordType of RECORD_TYPES) {
    const records = [leader, coleader].flatMap((phone) => listEditedRecords(phone, recordType))
    for (const record of records.filter(({ title }) => title !== SUPERSEDED_TITLE)) {
      expect.soft(getRecord(getSyncedTables(), recordType, record.id)).toEqual(record)
    }
  }
})

test('the phone and the database convert each other row alike', () => {
  for (const recordType of RECORD_TYPES) {
    const editedRecords = listEditedRecords(leader, recordType)
    const records = listSortedRecords(selectTables(leader.offlineState), recordType)
    for (const record of records.filter((entry) => !editedRecords.includes(entry))) {
      expect.soft(getRecord(getSyncedTables(), recordType, record.id)).toEqual(record)
    }
  }
})

test('no record is duplicated, and no deleted one returns', () => {
  for (const recordType of RECORD_TYPES) {
    const expectedRecords = [
      ...listSortedRecords(selectTables(leader.offlineState), recordType),
      ...listEditedRecords(coleader, recordType),
    ]
    const ids = listRecords(getSyncedTables(), recordType).map(({ id }) => id)

    expect.soft(new Set(ids), recordType).toEqual(new Set(expectedRecords.map(({ id }) => id)))
  }
})

test('the batch that version 1 applied is not applied again', () => {
  expect(findRecords(getSyncedTables(), 'block', 'title', 'Guess the jar, in pairs')).toHaveLength(
    1,
  )
})

test('both leaders end with the same records', () => {
  for (const recordType of RECORD_TYPES) {
    expect(listSortedRecords(getSyncedTables(coleader), recordType)).toEqual(
      listSortedRecords(getSyncedTables(leader), recordType),
    )
  }
})

test("the parent's queued RSVP is stored", async () => {
  const [queued] = parentValues['state/responses/queuedRsvps']

  const cachedFeed = await getFeed((await api.signIn(JORDAN)).http, PACK_ID, undefined)

  const rsvp = cachedFeed?.feed.rsvps.find(({ eventId }) => eventId === queued?.eventId)
  expect(rsvp).toMatchObject(queued!.values)
})
