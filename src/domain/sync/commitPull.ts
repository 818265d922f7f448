import isEqual from 'fast-deep-equal'

import type { ChangePage, Rejection } from '../../generated/api'
import { applyChanges } from '../records/applyChanges'
import type { Change } from '../records/changes'
import { getRecord, type Tables, type TableWriter, updateTables } from '../records/tables'
import { RECORD_TYPES } from '../records/types'
import { pickValues } from '../records/values'
import { listDifferences } from './differences'
import { buildFailedChange, describeRejection, type FailedChange } from './failedChange'
import { rebaseChanges } from './rebase'
import { countBatchedChanges, getKnownTables, getVisibleTables, type Replica } from './replica'

export type PullResult = {
  pages: ChangePage[]
  /** The response to the replica's first batch, or null if its push failed and must be repeated. */
  rejections: Rejection[] | null
}

type Commit = { replica: Replica; failedChanges: FailedChange[]; undoableChanges: Change[] }

/**
 * Applies a whole pull and removes the pushed batch from the outbox, as one step. `undoableChanges`
 * will join the outbox later, and are rebased with it.
 */
export function commitPull(
  replica: Replica,
  { pages, rejections }: PullResult,
  undoableChanges: readonly Change[] = [],
): Commit {
  const { revision, revisionToken } = pages.at(-1) ?? replica
  const isRestored = pages.some((page) => page.isRestored) || revision < replica.revision
  const isFullPull = isRestored || replica.revisionToken === null
  const visibleTables = getVisibleTables(replica)
  const tables = updateTables(isFullPull ? {} : replica.tables, (writer) =>
    pages.forEach((page) => writePage(writer, page, visibleTables)),
  )

  const pushedChanges = replica.outbox.slice(0, replica.batches[0]?.size ?? 0)
  const finishedChanges = rejections ? pushedChanges : []
  const batchedCount = countBatchedChanges(replica)
  const unbatchedCount = replica.outbox.length - batchedCount
  const rebasedChanges = rebaseChanges(
    [...replica.outbox.slice(batchedCount), ...undoableChanges],
    { previousReplica: replica, pushedChanges, pages, tables, revision },
  )
  const outbox = [
    ...replica.outbox.slice(finishedChanges.length, batchedCount),
    ...rebasedChanges.slice(0, unbatchedCount),
  ]
  const batches = replica.batches.slice(rejections ? 1 : 0)

  return {
    replica: { tables, outbox, batches, revision, revisionToken },
    failedChanges: [
      ...(isRestored ? listRestoreLosses(replica, finishedChanges, rejections ?? [], tables) : []),
      ...listRejectedChanges(replica, rejections ?? [], tables),
    ],
    undoableChanges: rebasedChanges.slice(unbatchedCount),
  }
}

function writePage(writer: TableWriter, page: ChangePage, visibleTables: Tables): void {
  for (const { recordType, recordId } of page.tombstones) {
    writer.removeRecord(recordType, recordId)
  }
  for (const recordType of RECORD_TYPES) {
    for (const record of page.records[recordType]) {
      // Reusing an equal record avoids a render of its row when the phone's own edit comes back.
      const visible = getRecord(visibleTables, recordType, record.id)
      writer.putRecord(recordType, visible && isEqual(visible, record) ? visible : record)
    }
  }
}

function listRejectedChanges(
  replica: Replica,
  rejections: readonly Rejection[],
  pulledTables: Tables,
): FailedChange[] {
  if (rejections.length === 0) {
    return []
  }
  const knownTables = getKnownTables(replica)
  return rejections.flatMap((rejection) => {
    const change = replica.outbox[rejection.index]
    return change ? describeRejection(knownTables, pulledTables, change, rejection) : []
  })
}

/** Lists the records and values that the server had accepted and its restored database lacks. */
function listRestoreLosses(
  replica: Replica,
  finishedChanges: readonly Change[],
  rejections: readonly Rejection[],
  restoredTables: Tables,
): FailedChange[] {
  const rejectionsByIndex = new Map(rejections.map((rejection) => [rejection.index, rejection]))
  const acceptedTables = applyChanges(
    replica.tables,
    finishedChanges.flatMap(
      (change, index) => getAcceptedPart(change, rejectionsByIndex.get(index)) ?? [],
    ),
  )
  return listDifferences(acceptedTables, restoredTables).map((change) =>
    buildFailedChange(acceptedTables, change, 'server_restored'),
  )
}

function getAcceptedPart(change: Change, rejection: Rejection | undefined): Change | null {
  if (rejection?.reason !== 'field_conflict') {
    return rejection ? null : change
  }
  const fields = Object.keys(change.values ?? {}).filter(
    (field) => !rejection.fieldNames.includes(field),
  )
  return { ...change, values: pickValues(change.values, fields) }
}
