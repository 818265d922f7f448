import { sumBy } from '../collections'
import { applyChanges } from '../records/applyChanges'
import type { Change } from '../records/changes'
import type { Tables } from '../records/tables'
import { appendChanges } from './outbox'

export type Batch = { id: string; size: number }

/** One pack's planning data on this phone. */
export type Replica = {
  /** The server's rows as of `revision`. */
  tables: Tables
  /** The changes that `tables` does not hold yet, oldest first. */
  outbox: Change[]
  /** Consecutive runs at the head of the outbox. Each is resent unchanged until a pull commits. */
  batches: Batch[]
  revision: number
  /** The server's token for `revision`. While it is null, the next pull replaces `tables`. */
  revisionToken: string | null
}

export const EMPTY_REPLICA: Replica = {
  tables: {},
  outbox: [],
  batches: [],
  revision: 0,
  revisionToken: null,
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

/** Like getVisibleTables, but without the deletes, so that a failed delete can be described. */
export function getKnownTables({ outbox, tables }: Replica): Tables {
  return applyChanges(
    tables,
    outbox.filter(({ operation }) => operation !== 'delete'),
  )
}

export function enqueueChanges(replica: Replica, changes: readonly Change[]): Replica {
  const outbox = appendChanges(
    replica.outbox,
    addBaseRevisions(changes, replica.revision),
    countBatchedChanges(replica),
  )
  // Caching the result here avoids a replay of the whole outbox after each edit.
  const visibleTables = applyChanges(getVisibleTables(replica), changes)
  replayCache.set(outbox, { tables: replica.tables, visibleTables })
  return { ...replica, outbox }
}

/** Sets `baseRevision` on each create and delete that has none. */
export function addBaseRevisions(changes: readonly Change[], baseRevision: number): Change[] {
  return changes.map((change) =>
    change.operation === 'update' ? change : { baseRevision, ...change },
  )
}

export function countBatchedChanges({ batches }: Replica): number {
  return sumBy(batches, ({ size }) => size)
}

export function isFirstPullPending({ revision, revisionToken }: Replica): boolean {
  return revisionToken === null && revision === 0
}
