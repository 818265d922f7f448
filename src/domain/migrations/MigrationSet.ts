import type { MeetingRun } from '../../generated/api'
import type { AnyRecord } from '../records/types'
import type { LocalDate } from '../time/localTime'

export type Values = Record<string, unknown>

/** A change in version 1's shape. Its `values` are those that the earlier steps left. */
export type StoredChange = {
  operation: 'create' | 'delete' | 'update'
  recordType: string
  recordId: string
  values?: Values
  baseText?: Values
  restoresDeleted?: boolean
}

export type StoredFailure = {
  id: number
  packId: string
  change: StoredChange
  label: string
  reason: string
}

/** One set of records during an upgrade: a pack's replica, the phone's own, or one of an export. */
export type MigrationSet = {
  /** The id of the pack, or of the local profile. Derived record ids start from it. */
  ownerId: string
  /** True if `records` are the server's rows, which the database migration converts too. */
  isReplica: boolean
  timeZone: string
  /** The date of the upgrade, or of the export, in `timeZone`. */
  referenceDate: LocalDate
  /** By record type. A type with no records may be absent. */
  records: Record<string, AnyRecord[]>
  /** Changes that a step adds to a replica, which are sent in their own batch before `outbox`. */
  prerequisiteChanges: StoredChange[]
  outbox: StoredChange[]
  /** The first `size` changes of `outbox`. Steps may edit them, but not add, remove or move one. */
  batch: { id: string; size: number } | null
  /** The deletes that were awaiting Undo. */
  undoableChanges: StoredChange[]
  failures: StoredFailure[]
  /** This phone's timer, which may belong to a meeting of another set. */
  unfinishedRun?: MeetingRun
}

export type MigrationStep = (set: MigrationSet) => MigrationSet

export const NO_UNSENT_CHANGES = {
  prerequisiteChanges: [],
  outbox: [],
  batch: null,
  undoableChanges: [],
  failures: [],
} satisfies Partial<MigrationSet>

/** Converts every change of the set, including those of its failures. */
export function mapChanges(
  set: MigrationSet,
  convertChange: (change: StoredChange) => StoredChange,
): MigrationSet {
  return {
    ...set,
    prerequisiteChanges: set.prerequisiteChanges.map(convertChange),
    outbox: set.outbox.map(convertChange),
    undoableChanges: set.undoableChanges.map(convertChange),
    failures: set.failures.map((failure) => ({
      ...failure,
      change: convertChange(failure.change),
    })),
  }
}

/** Converts each record of a type, and the `values` of its changes. An update's are partial. */
export function mapValues(
  set: MigrationSet,
  recordType: string,
  convertValues: (values: Values, recordId: string) => Values,
): MigrationSet {
  const records = (set.records[recordType] ?? []).map(({ id, ...values }) => ({
    ...convertValues(values, id),
    id,
  }))
  return mapChanges({ ...set, records: { ...set.records, [recordType]: records } }, (change) =>
    change.recordType === recordType && change.values
      ? { ...change, values: convertValues(change.values, change.recordId) }
      : change,
  )
}

/** Lists each record of a type, and the `values` of its queued and failed changes. */
export function listValues(set: MigrationSet, recordType: string): Values[] {
  const changes = [...set.outbox, ...set.failures.map(({ change }) => change)]
  return [
    ...(set.records[recordType] ?? []),
    ...changes
      .filter((change) => change.recordType === recordType)
      .flatMap(({ values }) => (values ? [values] : [])),
  ]
}

export function addRecords(
  set: MigrationSet,
  recordType: string,
  records: readonly AnyRecord[],
): MigrationSet {
  const allRecords = [...(set.records[recordType] ?? []), ...records]
  return { ...set, records: { ...set.records, [recordType]: allRecords } }
}
