import isEqual from 'fast-deep-equal'

import type { ChangePage, Rejection } from '../../generated/api'
import { applyChanges } from '../records/applyChanges'
import { buildCreate, buildUpdate, isEmptyUpdate, pickText } from '../records/changes'
import {
  getRecord,
  listRecords,
  type Tables,
  type TableWriter,
  updateTables,
} from '../records/tables'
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
  const tables = updateTables(isRestored ? {} : replica.tables, (writer) =>
    pages.forEach((page) => writePage(writer, page, visibleTables)),
  )
  const lostChanges = isRestored ? listRestoreLosses(replica, rejections, tables) : []
  const rejectedChanges = rejections.flatMap(({ index, reason }) => {
    const change = replica.outbox[index]
    return change ? [buildFailedChange(replica, change, reason)] : []
  })
  const outbox = replica.batch ? replica.outbox.slice(replica.batch.size) : replica.outbox
  return {
    replica: { tables, outbox, batch: null, revision, syncEpoch },
    failedChanges: [...lostChanges, ...rejectedChanges],
  }
}

function writePage(writer: TableWriter, page: ChangePage, visibleTables: Tables): void {
  for (const { recordType, recordId } of page.tombstones) {
    writer.removeRecord(recordType, recordId)
  }
  for (const recordType of RECORD_TYPES) {
    for (const record of page.records[recordType]) {
      // Reusing an equal record spares its row a render when the phone's own edit comes back.
      const visible = getRecord(visibleTables, recordType, record.id)
      writer.putRecord(recordType, visible && isEqual(visible, record) ? visible : record)
    }
  }
}

/** Lists the records and text that the server had accepted and its restored database lacks. */
function listRestoreLosses(
  replica: Replica,
  rejections: readonly Rejection[],
  restoredTables: Tables,
): FailedChange[] {
  const acceptedChanges = replica.outbox
    .slice(0, replica.batch?.size ?? 0)
    .filter((_change, index) => !rejections.some((rejection) => rejection.index === index))
  const acceptedTables = applyChanges(replica.tables, acceptedChanges)
  return RECORD_TYPES.flatMap((recordType) =>
    listRecords(acceptedTables, recordType).map((record) => {
      const restoredRecord = getRecord(restoredTables, recordType, record.id)
      return restoredRecord
        ? buildUpdate(recordType, restoredRecord, pickText(record))
        : buildCreate(recordType, record)
    }),
  )
    .filter((change) => !isEmptyUpdate(change))
    .map((change) => buildFailedChange(replica, change, 'server_restored'))
}
