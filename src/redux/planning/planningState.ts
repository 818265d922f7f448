import { current, type Draft, isDraft } from '@reduxjs/toolkit'

import { applyChanges } from '../../domain/records/applyChanges'
import type { Change } from '../../domain/records/changes'
import type { Tables } from '../../domain/records/tables'
import { commitPull, type PullResult } from '../../domain/sync/commitPull'
import { listDifferences } from '../../domain/sync/differences'
import { buildFailedChange, type FailedChange } from '../../domain/sync/failedChange'
import { appendFailures, type Failure, removeStoredFailures } from '../../domain/sync/failures'
import { redactFailedChanges } from '../../domain/sync/lostAccess'
import { type PendingMove, removeMovedRecords } from '../../domain/sync/move'
import {
  EMPTY_REPLICA,
  enqueueChanges,
  getKnownTables,
  getVisibleTables,
  type Replica,
} from '../../domain/sync/replica'

/** Changes to one pack, or to this phone's own records when `packId` is null. */
export type Edit = { packId: string | null; changes: Change[] }

export type UndoableEdit = Edit & {
  message: string
  /** The "Couldn't save" entries that the edit resolves, which Undo brings back. */
  resolvedFailures?: Failure[]
}

export type PlanningState = {
  localTables: Tables
  replicas: Record<string, Replica>
  /** An edit that is already shown, and is committed when Undo expires or on the next edit. */
  undoableEdit: UndoableEdit | null
  failures: Failure[]
  pendingMove: PendingMove | null
}

export function commitEdit(state: PlanningState, { changes, packId }: Edit): void {
  if (packId === null) {
    state.localTables = applyChanges(getSnapshot(state.localTables), changes)
    retainLocalRecords(
      state,
      changes.map(({ recordId }) => recordId),
    )
    return
  }
  const replica = state.replicas[packId]
  if (replica) {
    // Immer skips a frozen object, where it would otherwise visit every queued change.
    state.replicas[packId] = Object.freeze(enqueueChanges(getSnapshot(replica), changes))
  } else {
    const failedChanges = changes.map((change) => buildFailedChange({}, change, 'access_lost'))
    addFailures(state, packId, redactFailedChanges(failedChanges, {}))
  }
}

export function commitUndoableEdit(state: PlanningState): void {
  if (state.undoableEdit) {
    commitEdit(state, getSnapshot(state.undoableEdit))
    state.undoableEdit = null
  }
}

export function addFailures(
  state: PlanningState,
  packId: string,
  failedChanges: readonly FailedChange[],
): void {
  const added = failedChanges.map((failedChange) => ({ ...failedChange, packId }))
  state.failures = appendFailures(getSnapshot(state.failures), added)
}

export function applyPull(state: PlanningState, packId: string, result: PullResult): void {
  const previousReplica = state.replicas[packId]
  if (!previousReplica) {
    return
  }
  const undoableEdit = state.undoableEdit?.packId === packId ? state.undoableEdit : null
  const { failedChanges, replica, undoableChanges } = commitPull(
    getSnapshot(previousReplica),
    result,
    getSnapshot(undoableEdit)?.changes,
  )
  state.replicas[packId] = Object.freeze(replica)
  if (undoableEdit) {
    undoableEdit.changes = undoableChanges
  }
  addFailures(state, packId, failedChanges)
  state.failures = removeStoredFailures(getSnapshot(state.failures), packId, replica.tables)
  if (state.pendingMove?.packId === packId) {
    advanceMove(state, state.pendingMove, replica, failedChanges)
  }
}

/** Clears a pack's leader data after a demotion or removal, and lists what this user had not sent. */
export function removeReplica(state: PlanningState, packId: string): void {
  if (state.undoableEdit?.packId === packId) {
    commitUndoableEdit(state)
  }
  const { failures, pendingMove, replicas } = getSnapshot(state)
  // The failures of a restore are copies of the pack's rows, whoever wrote them.
  const failedChanges = failures.filter(
    (failure) => failure.packId === packId && failure.reason !== 'server_restored',
  )
  const replica = replicas[packId] ?? EMPTY_REPLICA
  const knownTables = getKnownTables(replica)
  // The records of an unfinished move are still among this phone's own.
  const unsentChanges = replica.outbox
    .filter(({ localId }) => !localId)
    .map((change) => buildFailedChange(knownTables, change, 'access_lost'))
  state.failures = failures.filter((failure) => failure.packId !== packId)
  addFailures(
    state,
    packId,
    redactFailedChanges([...failedChanges, ...unsentChanges], replica.tables),
  )
  delete state.replicas[packId]
  if (pendingMove?.packId === packId) {
    state.pendingMove = null
  }
}

/** Makes a pack's records this phone's own. Where it has another version, the user chooses. */
export function convertReplicaToLocal(
  state: PlanningState,
  packId: string,
  localProfileId: string,
): void {
  commitUndoableEdit(state)
  const { failures, localTables, replicas } = getSnapshot(state)
  const replica = replicas[packId]
  if (!replica) {
    return
  }
  // The records of an unfinished move are still among this phone's own.
  const outbox = replica.outbox.filter(({ localId }) => !localId)
  const packTables = getVisibleTables({ ...replica, outbox })
  const changes = listDifferences(packTables, localTables)
  const creates = changes.filter(({ operation }) => operation === 'create')
  const failedChanges = changes
    .filter(({ operation }) => operation === 'update')
    .map((change) => buildFailedChange(packTables, change, 'pack_missing'))
  state.pendingMove = null
  commitEdit(state, { packId: null, changes: creates })
  state.failures = failures.map((failure) =>
    failure.packId === packId
      ? { ...failure, packId: localProfileId, reason: 'pack_missing' }
      : failure,
  )
  addFailures(state, localProfileId, failedChanges)
  delete state.replicas[packId]
}

/** The domain functions cache by object identity, so they take plain objects, not Immer drafts. */
export function getSnapshot<Value>(value: Value): Value {
  return isDraft(value) ? current(value as Draft<Value>) : value
}

function advanceMove(
  state: PlanningState,
  move: PendingMove,
  { outbox }: Replica,
  failedChanges: readonly FailedChange[],
): void {
  // After a field conflict the pack has the record, and the failure has the phone's value.
  const rejectedChanges = failedChanges.filter(({ reason }) => reason !== 'field_conflict')
  retainLocalRecords(
    state,
    rejectedChanges.flatMap(({ change }) => change.localId ?? []),
  )
  if (!outbox.some(({ localId }) => localId)) {
    state.localTables = removeMovedRecords(getSnapshot(state.localTables), getSnapshot(move))
    state.pendingMove = null
  }
}

function retainLocalRecords({ pendingMove }: PlanningState, ids: readonly string[]): void {
  if (pendingMove) {
    pendingMove.retainedIds = [...new Set([...getSnapshot(pendingMove.retainedIds), ...ids])]
  }
}
