import { createSlice, current, type Draft, isDraft, type PayloadAction } from '@reduxjs/toolkit'

import { restoreRecords } from '../../domain/backup/planRestore'
import { applyChanges } from '../../domain/records/applyChanges'
import type { Change } from '../../domain/records/changes'
import { getRecordLabel, listTypedText } from '../../domain/records/labels'
import type { Tables } from '../../domain/records/tables'
import { commitPull, type PullResult } from '../../domain/sync/commitPull'
import { enqueueChanges } from '../../domain/sync/outbox'
import { EMPTY_REPLICA, type FailedChange, type Replica } from '../../domain/sync/replica'
import { continuesEdit } from '../../domain/sync/resolution'
import { signedOut } from '../appActions'
import { backupRestored } from '../backup/backupActions'
import { membershipsReceived } from '../packs/packsSlice'

export type Failure = FailedChange & { id: number; packId: string }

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
        failedChanges.forEach((failedChange) => addFailure(state, payload.packId, failedChange))
      }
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
    state.replicas[packId] = enqueueChanges(getSnapshot(replica), changes)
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

function addFailure(state: PlanningState, packId: string, failedChange: FailedChange): void {
  const earlier = state.failures.find(({ change }) => continuesEdit(change, failedChange.change))
  if (earlier) {
    const values = { ...earlier.change.values, ...failedChange.change.values }
    earlier.change = { ...earlier.change, values }
  } else {
    state.failures.push({ ...failedChange, id: (state.failures.at(-1)?.id ?? 0) + 1, packId })
  }
}

/** Clears a pack's leader data after a demotion or removal, except this user's unsent text. */
function removeReplica(state: PlanningState, packId: string): void {
  const { failures, replicas } = getSnapshot(state)
  const failedChanges = failures
    .filter((failure) => failure.packId === packId)
    .map(({ change }) => change)
  state.failures = state.failures.filter((failure) => failure.packId !== packId)
  delete state.replicas[packId]
  keepTypedText(state, packId, [...failedChanges, ...(replicas[packId]?.outbox ?? [])])
  if (state.undoableEdit?.packId === packId) {
    state.undoableEdit = null
  }
}

function keepTypedText(state: PlanningState, packId: string, changes: Change[]): void {
  // baseText is left out because it holds other leaders' text.
  for (const { operation, recordId, recordType, values } of changes) {
    if (listTypedText(values).length > 0) {
      const change = { operation, recordId, recordType, values }
      const label = getRecordLabel(recordType, values)
      addFailure(state, packId, { change, label, reason: 'access_lost' })
    }
  }
}

/** The domain functions cache by object identity, so they take plain objects, not Immer drafts. */
function getSnapshot<Value>(value: Value): Value {
  return isDraft(value) ? current(value as Draft<Value>) : value
}
