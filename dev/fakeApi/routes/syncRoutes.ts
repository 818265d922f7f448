import { addPlanEffects } from '../../../src/domain/calendar/planEffects'
import { applyChanges } from '../../../src/domain/records/applyChanges'
import { getRecord, listRecords, type Tables } from '../../../src/domain/records/tables'
import { RECORD_TYPES } from '../../../src/domain/records/types'
import type { RecordKey, RecordLists } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, getCurrentTables } from '../FakeBackend'
import { notifyRecordChanges } from '../fakeNotifications'

export function createSyncRoutes(backend: FakeBackend): Route[] {
  const appliedBatchIds = new Set<string>()
  return [
    defineRoute('post', '/packs/{packId}/changes', ({ body, path, token }) => {
      const sender = backend.getLeadingMember(token, path.packId)
      const { pack } = sender
      if (!appliedBatchIds.has(body.batchId)) {
        appliedBatchIds.add(body.batchId)
        pack.history.push(
          body.changes.reduce(
            (tables, change) =>
              applyChanges(tables, [addPlanEffects(tables, change, pack.profile.timeZone)]),
            getCurrentTables(pack),
          ),
        )
        backend.publishPackChange(path.packId, 'records', 'feed')
        notifyRecordChanges(backend, sender)
      }
      return { rejections: [] }
    }),

    defineRoute('get', '/packs/{packId}/changes', ({ path, query, token }) => {
      const { pack } = backend.getLeadingMember(token, path.packId)
      const knownTables = pack.history[query.since] ?? {}
      return {
        syncEpoch: path.packId,
        revision: pack.history.length - 1,
        hasMore: false,
        records: listChangedRecords(knownTables, getCurrentTables(pack)),
        tombstones: listTombstones(knownTables, getCurrentTables(pack)),
      }
    }),
  ]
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
