import type { Tables } from '../records/tables'
import type { AnyRecord } from '../records/types'
import type { MigrationSet, StoredChange, StoredFailure, Values } from './MigrationSet'

type Owner = { id: string; number: string; timeZone: string }

type StoredReplica = Pick<MigrationSet, 'batch' | 'outbox'> & {
  tables: Tables
  revision: number
  syncEpoch: string | null
}

/** Version 1's stored state, by slice. Only what a migration reads is declared. */
export type StoredState = Values & {
  library: { cachedItems?: Record<string, Values>; ownItems: Record<string, AnyRecord> }
  packs: { activePackId: string | null; memberships: (Values & { pack: Owner })[] }
  planning: {
    localTables: Tables
    replicas: Record<string, StoredReplica>
    undoableEdit: { packId: string | null; changes: StoredChange[] } | null
    failures: StoredFailure[]
  }
  settings: { localProfile: Owner }
}

/** Converts slices other than `planning`, which it receives as version 1 stored it. */
export type SliceStep = (state: StoredState, nowMs: number) => StoredState
