import { createSlice, current, type Draft, isDraft, type PayloadAction } from '@reduxjs/toolkit'

import { restoreRecords } from '../../domain/backup/planRestore'
import { applyChanges } from '../../domain/records/applyChanges'
import type { Change } from '../../domain/records/changes'
import type { Tables } from '../../domain/records/tables'
import { commitPull, type PullResult } from '../../domain/sync/commitPull'
import { appendFailures, type Failure, retainTypedText } from '../../domain/sync/failures'
import { EMPTY_REPLICA, enqueueChanges, type Replica } from '../../domain/sync/replica'
import { signedOut } from '../appActions'
import { backupRestored } from '../backup/backupActions'
import { membershipsReceived } from '../packs/packsSlice'

export type { Failure }

/** Changes to one pack, or to this phone's own records when `packId` is null. */
type Edit = { packId: string | null; changes: Change[] }

export type PlanningState = {
  localTables: Tables
  replicas: Record<string, Replica>
  /** A delete that is already hidden, and is committed when Undo expires or on the next edit. */
  undoableEdit: (Edit & { message: string }) | null
  failures: Failure[]
}

const initialState: PlanningState = {
  localTables: {},
  replicas: {},
  undoableEdit: null,
  failures: [],
}

export const planningSlice = createSlice({
  name: 'planning',
  initialState,
  reducers: {
    editMade(state, action: PayloadAction<Edit>) {
      commitUndoableEdit(state)
      commitEdit(state, action.payload)
    },
    undoableEditMade(state, action: PayloadAction<Edit & { message: string }>) {
      commitUndoableEdit(state)
      state.undoableEdit = action.payload
    },
    editUndone(state) {
      state.undoableEdit = null
    },
    undoExpired: commitUndoableEdit,
    localRecordsUploaded(state, { payload }: PayloadAction<Edit & { remainingTables: Tables }>) {
      commitEdit(state, payload)
      state.localTables = payload.remainingTables
    },
    batchStarted(state, { payload }: PayloadAction<{ packId: string; batch: Replica['batch'] }>) {
      const replica = state.replicas[payload.packId]
      if (replica) {
        replica.batch = payload.batch
      }
    },
    pullCompleted(state, { payload }: PayloadAction<PullResult & { packId: string }>) {
      const previousReplica = state.replicas[payload.packId]
      if (previousReplica) {
        const { failedChanges, replica } = commitPull(getSnapshot(previousReplica), payload)
        state.replicas[payload.packId] = replica
        state.failures = appendFailures(getSnapshot(state.failures), payload.packId, failedChanges)
      }
    },
    /** For this phone's own records, `packId` is the local profile's id. */
    missingRecordsEdited(state, { payload }: PayloadAction<Edit & { packId: string }>) {
      const failedChanges = retainTypedText(payload.changes, 'record_deleted')
      state.failures = appendFailures(getSnapshot(state.failures), payload.packId, failedChanges)
    },
    failureResolved(state, { payload }: PayloadAction<Edit & { failureId: number }>) {
      state.failures = state.failures.filter(({ id }) => id !== payload.failureId)
      commitEdit(state, payload)
    },
  },
  extraReducers: (builder) => {
    builder.addCase(membershipsReceived, (state, { payload: memberships }) => {
      const ledPackIds = memberships
        .filter(({ role }) => role !== 'parent')
        .map(({ pack }) => pack.id)
      for (const packId of Object.keys(state.replicas).filter((id) => !ledPackIds.includes(id))) {
        removeReplica(state, packId)
      }
      for (const packId of ledPackIds) {
        state.replicas[packId] ??= EMPTY_REPLICA
      }
    })
    builder.addCase(backupRestored, (state, { payload: entries }) => {
      commitUndoableEdit(state)
      state.localTables = restoreRecords(getSnapshot(state.localTables), entries)
    })
    builder.addCase(signedOut, (state) => {
      commitUndoableEdit(state)
      state.replicas = {}
      state.failures = []
    })
  },
})

export const {
  batchStarted,
  editMade,
  editUndone,
  failureResolved,
  localRecordsUploaded,
  missingRecordsEdited,
  pullCompleted,
  undoableEditMade,
  undoExpired,
} = planningSlice.actions

function commitEdit(state: PlanningState, { changes, packId }: Edit): void {
  if (packId === null) {
    state.localTables = applyChanges(getSnapshot(state.localTables), changes)
    return
  }
  const replica = state.replicas[packId]
  if (replica) {
    // Immer skips a frozen object, where it would otherwise visit every queued change.
    state.replicas[packId] = Object.freeze(enqueueChanges(getSnapshot(replica), changes))
  } else {
    keepTypedText(state, packId, changes)
  }
}

function commitUndoableEdit(state: PlanningState): void {
  if (state.undoableEdit) {
    commitEdit(state, getSnapshot(state.undoableEdit))
    state.undoableEdit = null
  }
}

/** Clears a pack's leader data after a demotion or removal, except this user's unsent text. */
function removeReplica(state: PlanningState, packId: string): void {
  const { failures, replicas } = getSnapshot(state)
  // The failures of a restore are copies of the pack's rows, whoever wrote them.
  const ownChanges = failures
    .filter((failure) => failure.packId === packId && failure.reason !== 'server_restored')
    .map(({ change }) => change)
  state.failures = failures.filter((failure) => failure.packId !== packId)
  delete state.replicas[packId]
  keepTypedText(state, packId, [...ownChanges, ...(replicas[packId]?.outbox ?? [])])
  if (state.undoableEdit?.packId === packId) {
    state.undoableEdit = null
  }
}

function keepTypedText(state: PlanningState, packId: string, changes: Change[]): void {
  const failedChanges = retainTypedText(changes, 'access_lost')
  state.failures = appendFailures(getSnapshot(state.failures), packId, failedChanges)
}

/** The domain functions cache by object identity, so they take plain objects, not Immer drafts. */
function getSnapshot<Value>(value: Value): Value {
  return isDraft(value) ? current(value as Draft<Value>) : value
}
