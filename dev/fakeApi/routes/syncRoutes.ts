import { v4 as createUuid } from 'uuid'

import { getRecord, listRecords, type Tables } from '../../../src/domain/records/tables'
import { RECORD_TYPES } from '../../../src/domain/records/types'
import type { BatchRequest, RecordKey, RecordLists, Rejection } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import {
  type FakeBackend,
  type FakeMember,
  type FakePack,
  getCurrentTables,
  rejectRequest,
} from '../FakeBackend'
import { moveMergedDenMembers } from '../fakeDens'
import { replaceFakeNotices } from '../fakeNotices'
import { notifyRecordChanges } from '../fakeNotifications'
import { FakeRecordWriter } from '../FakeRecordWriter'

type Cursor = Pick<BatchRequest, 'revisionToken' | 'since'>

export function createSyncRoutes(backend: FakeBackend): Route[] {
  const rejectionsByBatchId = new Map<string, Rejection[]>()
  const tokensByTables = new WeakMap<Tables, string>()

  function getRevisionToken(tables: Tables): string {
    const token = tokensByTables.get(tables) ?? createUuid()
    tokensByTables.set(tables, token)
    return token
  }

  function isRevisionLost(pack: FakePack, { revisionToken, since = 0 }: Cursor): boolean {
    const tables = pack.history[since]
    return !tables || (revisionToken !== undefined && revisionToken !== getRevisionToken(tables))
  }

  function applyBatch(sender: FakeMember, batch: BatchRequest): Rejection[] {
    const { pack } = sender
    const writer = new FakeRecordWriter(pack.history)
    const rejections = writer.applyChanges(
      isRevisionLost(pack, batch)
        ? batch.changes.map((change) => ({ ...change, baseRevision: 0 }))
        : batch.changes,
    )
    rejectionsByBatchId.set(batch.batchId, rejections)
    pack.history.push(writer.tables)
    moveMergedDenMembers(backend, pack)
    backend.publishPackChange(pack.profile.id, 'records', 'feed')
    if (batch.changes.some(({ recordType }) => recordType === 'den')) {
      backend.publishPackChange(pack.profile.id, 'channels')
    }
    replaceFakeNotices(backend, sender)
    notifyRecordChanges(backend, sender)
    return rejections
  }

  return [
    defineRoute('post', '/packs/{packId}/changes', ({ body, path, token }) => {
      const sender = getSyncingMember(backend, token, path.packId)
      return { rejections: rejectionsByBatchId.get(body.batchId) ?? applyBatch(sender, body) }
    }),

    defineRoute('get', '/packs/{packId}/changes', ({ path, query, token }) => {
      const { pack } = getSyncingMember(backend, token, path.packId)
      const isRestored = isRevisionLost(pack, query)
      const knownTables = isRestored ? {} : (pack.history[query.since] ?? {})
      const tables = getCurrentTables(pack)
      return {
        revision: pack.history.length - 1,
        revisionToken: getRevisionToken(tables),
        isRestored,
        hasMore: false,
        serverTime: new Date().toISOString(),
        records: listChangedRecords(knownTables, tables),
        tombstones: listTombstones(knownTables, tables),
      }
    }),
  ]
}

function getSyncingMember(backend: FakeBackend, token: string, packId: string): FakeMember {
  const user = backend.getAdult(token)
  const isOwn = (member: FakeMember) => member.user === user && member.pack.profile.id === packId
  if (![...backend.members].some(isOwn) && [...backend.formerMembers].some(isOwn)) {
    rejectRequest(404, 'membership_ended')
  }
  return backend.getLeadingMember(token, packId)
}

function listChangedRecords(knownTables: Tables, tables: Tables): RecordLists {
  const entries = RECORD_TYPES.map((type) => [
    type,
    listRecords(tables, type).filter(
      (record) => record !== getRecord(knownTables, type, record.id),
    ),
  ])
  return Object.fromEntries(entries)
}

function listTombstones(knownTables: Tables, tables: Tables): RecordKey[] {
  return RECORD_TYPES.flatMap((recordType) =>
    listRecords(knownTables, recordType)
      .filter(({ id }) => !getRecord(tables, recordType, id))
      .map(({ id }) => ({ recordType, recordId: id })),
  )
}
