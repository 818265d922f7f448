import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { restoreRecords } from '../../domain/backup/planRestore'
import { sortBy } from '../../domain/collections'
import type { PullResult } from '../../domain/sync/commitPull'
import type { FailedChange } from '../../domain/sync/failedChange'
import type { Move } from '../../domain/sync/move'
import { addBaseRevisions, type Batch, EMPTY_REPLICA } from '../../domain/sync/replica'
import { signedOut } from '../appActions'
import { membershipsReceived, packFoundMissing } from '../packs/packsSlice'
import { backupRestored } from './backupActions'
import {
  addFailures,
  applyPull,
  commitEdit,
  commitUndoableEdit,
  convertReplicaToLocal,
  type Edit,
  getSnapshot,
  type PlanningState,
  removeReplica,
  type UndoableEdit,
} from './planningState'

const initialState: PlanningState = {
  localTables: {},
  replicas: {},
  undoableEdit: null,
  failures: [],
  pendingMove: null,
}

export const planningSlice = createSlice({
  name: 'planning',
  initialState,
  reducers: {
    editMade(state, action: PayloadAction<Edit>) {
      commitUndoableEdit(state)
      commitEdit(state, action.payload)
    },
    undoableEditMade(state, { payload: edit }: PayloadAction<UndoableEdit>) {
      commitUndoableEdit(state)
      const replica = edit.packId === null ? undefined : state.replicas[edit.packId]
      const changes = replica ? addBaseRevisions(edit.changes, replica.revision) : edit.changes
      state.undoableEdit = { ...edit, changes }
      if (edit.resolvedFailures) {
        const resolvedIds = new Set(edit.resolvedFailures.map(({ id }) => id))
        state.failures = getSnapshot(state.failures).filter(({ id }) => !resolvedIds.has(id))
      }
    },
    editUndone(state) {
      const { failures, undoableEdit } = getSnapshot(state)
      if (undoableEdit?.resolvedFailures) {
        // A failure added meanwhile may have reused an id.
        state.failures = sortBy(
          [...undoableEdit.resolvedFailures, ...failures],
          ({ id }) => id,
        ).map((failure, index) => ({ ...failure, id: index + 1 }))
      }
      state.undoableEdit = null
    },
    undoExpired: commitUndoableEdit,
    /** For this phone's own records, `packId` is the local profile's id. */
    editFailed(
      state,
      { payload }: PayloadAction<{ packId: string; failedChanges: FailedChange[] }>,
    ) {
      addFailures(state, payload.packId, payload.failedChanges)
    },
    moveStarted(
      state,
      { payload: { localChanges, packChanges, pendingMove } }: PayloadAction<Move>,
    ) {
      commitEdit(state, { packId: null, changes: localChanges })
      commitEdit(state, { packId: pendingMove.packId, changes: packChanges })
      state.pendingMove = pendingMove
    },
    batchStarted(state, { payload }: PayloadAction<{ packId: string; batch: Batch }>) {
      state.replicas[payload.packId]?.batches.push(payload.batch)
    },
    pullCompleted(state, { payload }: PayloadAction<PullResult & { packId: string }>) {
      applyPull(state, payload.packId, payload)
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
    builder.addCase(packFoundMissing, (state, { payload: { localProfileId, pack } }) => {
      convertReplicaToLocal(state, pack.id, localProfileId)
    })
    builder.addCase(backupRestored, (state, { payload: entries }) => {
      commitUndoableEdit(state)
      // The end of a move would remove the restored records, which the pack did not receive.
      state.pendingMove = null
      state.localTables = restoreRecords(getSnapshot(state.localTables), entries)
    })
    builder.addCase(signedOut, (state) => {
      commitUndoableEdit(state)
      state.replicas = {}
      // These failures hold versions of this phone's own records.
      state.failures = state.failures.filter(({ reason }) => reason === 'pack_missing')
      state.pendingMove = null
    })
  },
})

export const {
  batchStarted,
  editFailed,
  editMade,
  editUndone,
  moveStarted,
  pullCompleted,
  undoableEditMade,
  undoExpired,
} = planningSlice.actions
