import isEqual from 'fast-deep-equal'

import type { ChangePage, Rejection } from '../../generated/api'
import { buildCreate, buildUpdate, isEmptyUpdate, pickText } from '../records/changes'
import { getRecord, listRecords, putRecord, removeRecord, type Tables } from '../records/tables'
import { RECORD_TYPES } from '../records/types'
import { buildFailedChange, type FailedChange, getVisibleTables, type Replica } from './replica'

export type PullResult = {
  pages: ChangePage[]
  /** The server's answer to the replica's batch, which was pushed before the pull. */
  rejections: Rejection[]
}

/** Applies a whole pull and removes the answered batch from the outbox, as one step. */
export function commitPull(
  replica: Replica,
  { pages, rejections }: PullResult,
): { replica: Replica; failedChanges: FailedChange[] } {
  const { revision, syncEpoch } = pages.at(-1) ?? replica
  const isRestored = replica.syncEpoch !== null && replica.syncEpoch !== syncEpoch
  const visibleTables = getVisibleTables(replica)
  const tables = pages.reduce(
    (result, page) => applyPage(result, page, visibleTables),
    isRestored ? {} : replica.tables,
  )
  const rejectedChanges = rejections.flatMap(({ index, reason }) => {
    const change = replica.outbox[index]
    return change ? [buildFailedChange(replica, change, reason)] : []
  })
  const outbox = replica.outbox.slice(replica.batch?.size ?? 0)
  return {
    replica: { tables, outbox, batch: null, revision, syncEpoch },
    failedChanges: [...(isRestored ? listRestoreLosses(replica, tables) : []), ...rejectedChanges],
  }
}

function applyPage(tables: Tables, page: ChangePage, visibleTables: Tables): Tables {
  let result = tables
  for (const { recordType, recordId } of page.tombstones) {
    result = removeRecord(result, recordType, recordId)
  }
  for (const recordType of RECORD_TYPES) {
    for (const record of page.records[recordType]) {
      // Reusing an equal record spares its row a render when the phone's own edit comes back.
      const visible = getRecord(visibleTables, recordType, record.id)
      result = putRecord(result, recordType, visible && isEqual(visible, record) ? visible : record)
    }
  }
  return result
}

/** Lists the records and text that the phone holds and a restored database lacks. */
function listRestoreLosses(replica: Replica, restoredTables: Tables): FailedChange[] {
  return RECORD_TYPES.flatMap((recordType) =>
    listRecords(replica.tables, recordType).map((record) => {
      const restoredRecord = getRecord(restoredTables, recordType, record.id)
      return restoredRecord
        ? buildUpdate(recordType, restoredRecord, pickText(record))
        : buildCreate(recordType, record)
    }),
  )
    .filter((change) => !isEmptyUpdate(change))
    .map((change) => buildFailedChange(replica, change, 'server_restored'))
}
