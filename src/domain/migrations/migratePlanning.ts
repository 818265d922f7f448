import { rebaseOffsets } from '../calendar/offsetOrigins'
import { sortBy } from '../collections'
import { listRecords, type Tables, updateTables } from '../records/tables'
import { RECORD_TYPES } from '../records/types'
import type { Replica } from '../sync/replica'
import { convertToLocal } from '../time/localTime'
import { addLibraryItems } from './addLibraryItems'
import { convertChange, convertFailure, convertOutbox } from './convertChanges'
import { migrateSet } from './migrateSet'
import { readTimer } from './migrateTimer'
import type { MigrationSet, Values } from './MigrationSet'
import type { StoredState } from './StoredState'

/** Returns the `planning` slice of version 2. */
export function migratePlanning(state: StoredState, nowMs: number): Values {
  const { failures, replicas, undoableEdit } = state.planning
  const profileId = state.settings.localProfile.id
  // A pack that the user no longer leads has failures and no replica.
  const packIds = new Set([...Object.keys(replicas), ...failures.map(({ packId }) => packId)])
  packIds.delete(profileId)
  const localSet = migrateSet(readSet(state, null, nowMs))
  const sets = [localSet, ...[...packIds].map((id) => migrateSet(readSet(state, id, nowMs)))]
  const newReplicas = sets
    .filter(({ isReplica }) => isReplica)
    .map((set) => [set.ownerId, buildReplica(set, replicas[set.ownerId]?.revision ?? 0)])
  return {
    localTables: buildTables(localSet),
    replicas: Object.fromEntries(newReplicas),
    undoableEdit: undoableEdit && {
      ...undoableEdit,
      changes: sets.flatMap((set) =>
        set.undoableChanges.map((change) => convertChange(change, replicas[set.ownerId]?.revision)),
      ),
    },
    failures: sortBy(
      sets.flatMap((set) => set.failures.map(convertFailure)),
      ({ id }) => id,
    ),
  }
}

/** A null `packId` reads the phone's own records. */
function readSet(state: StoredState, packId: string | null, nowMs: number): MigrationSet {
  const { failures, localTables, replicas, undoableEdit } = state.planning
  const { localProfile } = state.settings
  const ownerId = packId ?? localProfile.id
  const replica = replicas[ownerId]
  const tables = packId === null ? localTables : (replica?.tables ?? {})
  const membership = state.packs.memberships.find(({ pack }) => pack.id === packId)
  const { timeZone } = membership?.pack ?? localProfile
  const set: MigrationSet = {
    ownerId,
    isReplica: replica !== undefined,
    timeZone,
    referenceDate: convertToLocal(nowMs, timeZone).date,
    records: Object.fromEntries(RECORD_TYPES.map((type) => [type, [...listRecords(tables, type)]])),
    prerequisiteChanges: [],
    outbox: replica?.outbox ?? [],
    batch: replica?.batch ?? null,
    undoableChanges: undoableEdit?.packId === packId ? undoableEdit.changes : [],
    failures: failures.filter((failure) => failure.packId === ownerId),
    unfinishedRun: readTimer(state, nowMs, { isOffSchedule: false }),
  }
  const libraryItems = packId === getShownPackId(state) ? state.library.ownItems : {}
  return addLibraryItems(set, Object.values(libraryItems))
}

/** Returns the pack whose records the leader's screens show, or null for the phone's own. */
function getShownPackId({ packs: { activePackId }, planning }: StoredState): string | null {
  return activePackId !== null && activePackId in planning.replicas ? activePackId : null
}

/** The null token makes the next pull start from zero and replace `tables`. */
function buildReplica(set: MigrationSet, revision: number): Replica {
  const { batches, outbox } = convertOutbox(set, revision)
  const tables = buildTables(set)
  return {
    tables,
    outbox: rebaseOffsets(tables, outbox, set.timeZone),
    batches,
    revision,
    revisionToken: null,
  }
}

function buildTables({ records }: MigrationSet): Tables {
  return updateTables({}, (writer) => {
    for (const recordType of RECORD_TYPES) {
      records[recordType]?.forEach((record) => writer.putRecord(recordType, record))
    }
  })
}
