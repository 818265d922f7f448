import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import { sumBy } from '../../domain/collections'
import { applyChanges } from '../../domain/records/applyChanges'
import {
  findRecords,
  getRecord,
  hasDifferingRecord,
  listRecords,
  type Tables,
} from '../../domain/records/tables'
import { RECORD_TYPES, type RecordOf } from '../../domain/records/types'
import {
  EMPTY_REPLICA,
  getVisibleTables,
  isFirstPullPending,
  type Replica,
} from '../../domain/sync/replica'
import type { RecordType } from '../../generated/api'
import { selectActivePackId, selectMemberships } from '../packs/packSelectors'
import type { RootState } from '../types'

/** A pack's records with its outbox applied, or this phone's own when `packId` is null. */
export function selectPackTables({ planning }: RootState, packId: string | null): Tables {
  return packId === null
    ? planning.localTables
    : getVisibleTables(planning.replicas[packId] ?? EMPTY_REPLICA)
}

/** The active pack's records, or this phone's own, with every unsent edit applied. */
export const selectTables = createSelector(
  [
    (state: RootState) => selectPackTables(state, selectActivePackId(state)),
    (state: RootState) => state.planning.undoableEdit,
    selectActivePackId,
  ],
  (tables, undoableEdit, packId): Tables =>
    applyChanges(tables, undoableEdit?.packId === packId ? undoableEdit.changes : []),
  { argsMemoize: lruMemoize, memoize: lruMemoize },
)

export function selectRecord<Type extends RecordType>(
  state: RootState,
  recordType: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  return id ? getRecord(selectTables(state), recordType, id) : undefined
}

/** Returns the same array until a record of this type changes. */
export function selectRecords<Type extends RecordType>(
  state: RootState,
  recordType: Type,
): readonly RecordOf<Type>[] {
  return listRecords(selectTables(state), recordType)
}

/** An indexed lookup. It returns a new array on each call, so use it with useShallowSelector. */
export function selectRecordsBy<Type extends RecordType>(
  state: RootState,
  recordType: Type,
  field: keyof RecordOf<Type> & string,
  value: string,
): RecordOf<Type>[] {
  return findRecords(selectTables(state), recordType, field, value)
}

export function selectLocalRecordCount(state: RootState): number {
  return sumBy(RECORD_TYPES, (type) => listRecords(state.planning.localTables, type).length)
}

export function selectHasPackOrRecords(state: RootState): boolean {
  return selectMemberships(state).length > 0 || selectLocalRecordCount(state) > 0
}

/** Counts the unsent changes of all packs. */
export function selectUnsentCount(state: RootState): number {
  return sumBy(Object.values(state.planning.replicas), ({ outbox }) => outbox.length)
}

/** Compares the records with the server's rows, so the cost does not grow with the outbox. */
export function selectHasUnsentChanges(state: RootState, recordIds: readonly string[]): boolean {
  const replica = selectActiveReplica(state) ?? EMPTY_REPLICA
  return hasDifferingRecord(getVisibleTables(replica), replica.tables, recordIds)
}

/** True until a led pack's records have been downloaded for the first time. */
export function selectIsFirstPullPending(state: RootState): boolean {
  const replica = selectActiveReplica(state)
  return replica !== undefined && isFirstPullPending(replica)
}

/** True once a led pack's records are on this phone. */
export function selectHasPulled(state: RootState, packId: string): boolean {
  return !isFirstPullPending(state.planning.replicas[packId] ?? EMPTY_REPLICA)
}

/**
 * The records of one owner, or null if the user can no longer edit them.
 * `ownerId` is the id of a pack or of the local profile.
 */
export function selectEditableTables(state: RootState, ownerId: string): Tables | null {
  const packId = ownerId === state.settings.localProfile.id ? null : ownerId
  if (packId !== null && !state.planning.replicas[packId]) {
    return null
  }
  return packId === selectActivePackId(state)
    ? selectTables(state)
    : selectPackTables(state, packId)
}

function selectActiveReplica(state: RootState): Replica | undefined {
  const packId = selectActivePackId(state)
  return packId === null ? undefined : state.planning.replicas[packId]
}
