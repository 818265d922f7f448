import type { RejectionReason } from '../../generated/api'
import { applyChanges } from '../records/applyChanges'
import type { Change } from '../records/changes'
import { getRecordLabel } from '../records/labels'
import { getRecord, type Tables } from '../records/tables'
import { appendChanges } from './outbox'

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

const replayCache = new WeakMap<Replica['outbox'], { tables: Tables; visibleTables: Tables }>()

/** Returns the server's rows with the outbox applied. */
export function getVisibleTables({ outbox, tables }: Replica): Tables {
  const cached = replayCache.get(outbox)
  if (cached?.tables === tables) {
    return cached.visibleTables
  }
  const visibleTables = applyChanges(tables, outbox)
  replayCache.set(outbox, { tables, visibleTables })
  return visibleTables
}

export function enqueueChanges(replica: Replica, changes: readonly Change[]): Replica {
  const outbox = appendChanges(replica.outbox, changes, replica.batch?.size ?? 0)
  // Caching the result here spares an edit the replay of the whole outbox.
  const visibleTables = applyChanges(getVisibleTables(replica), changes)
  replayCache.set(outbox, { tables: replica.tables, visibleTables })
  return { ...replica, outbox }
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
