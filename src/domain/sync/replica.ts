import type { RejectionReason } from '../../generated/api'
import { applyChanges } from '../records/applyChanges'
import type { Change } from '../records/changes'
import { getRecordLabel } from '../records/labels'
import { getRecord, type Tables } from '../records/tables'

/** One pack's planning data on this phone. */
export type Replica = {
  /** The server's rows as of `revision`. */
  tables: Tables
  /** The changes that `tables` does not hold yet, oldest first. */
  outbox: Change[]
  /** The first `size` changes of the outbox, which are resent unchanged until a pull commits. */
  batch: { id: string; size: number } | null
  revision: number
  /** Null until the first pull. */
  syncEpoch: string | null
}

export type FailureReason = RejectionReason | 'access_lost' | 'server_restored'

/** A change that the server did not store, kept until the user decides what to do with it. */
export type FailedChange = { change: Change; label: string; reason: FailureReason }

export const EMPTY_REPLICA: Replica = {
  tables: {},
  outbox: [],
  batch: null,
  revision: 0,
  syncEpoch: null,
}

export function getVisibleTables(replica: Replica): Tables {
  return applyChanges(replica.tables, replica.outbox)
}

export function buildFailedChange(
  replica: Replica,
  change: Change,
  reason: FailureReason,
): FailedChange {
  const { recordId, recordType, values } = change
  const record =
    getRecord(getVisibleTables(replica), recordType, recordId) ??
    getRecord(replica.tables, recordType, recordId)
  return { change, label: getRecordLabel(recordType, record ?? values), reason }
}
