import isEqual from 'fast-deep-equal'

import type { BaseTextRequest, ChangeRequest, RecordType } from '../../generated/api'
import { buildRecord, type NewRecord } from './buildRecord'
import { REFERENCES } from './references'
import { findRecords, getRecord, type Tables } from './tables'
import type { AnyRecord, RecordOf, TypedRecord } from './types'

export type Change = ChangeRequest & {
  /** Updates of other records, which the server makes by itself if it accepts the change. */
  effects?: Change[]
}

/** The fields whose concurrent edits the server rejects instead of overwriting. */
export const TEXT_FIELDS = ['notes', 'familyDetails'] as const
export type TextField = (typeof TEXT_FIELDS)[number]

/** `restoresDeleted` is for ids derived from content, which recur after a delete. */
export function buildCreate<Type extends RecordType>(
  recordType: Type,
  record: NewRecord<Type>,
  options: { restoresDeleted?: boolean } = {},
): Change {
  const { id, ...values } = buildRecord(recordType, record) as AnyRecord
  return { operation: 'create', recordType, recordId: id, values, ...options }
}

/** `shownRecord` is the record as the user saw it before the edit. Equal values are omitted. */
export function buildUpdate<Type extends RecordType>(
  recordType: Type,
  shownRecord: RecordOf<Type>,
  newValues: Partial<RecordOf<Type>>,
): Change {
  const record: AnyRecord = shownRecord
  const values = Object.fromEntries(
    Object.entries(newValues).filter(([field, value]) => !isEqual(value, record[field])),
  )
  const baseText = pickText(record, (field) => field in values)
  return { operation: 'update', recordType, recordId: record.id, values, baseText }
}

/** Lists the record's descendants too, so the server can refuse to delete unseen work. */
export function buildDelete(tables: Tables, recordType: RecordType, record: AnyRecord): Change {
  const children = listDescendants(tables, { recordType, record }).map((child) => ({
    recordType: child.recordType,
    recordId: child.record.id,
    baseText: pickText(child.record),
  }))
  const baseText = pickText(record)
  return { operation: 'delete', recordType, recordId: record.id, baseText, children }
}

export function isEmptyUpdate(change: Change): boolean {
  return change.operation === 'update' && Object.keys(change.values ?? {}).length === 0
}

/**
 * A change is orphaned if the record that it updates, or the parent of the record that it creates,
 * is neither in `tables` nor created by `changes`.
 */
export function partitionChanges(
  tables: Tables,
  changes: readonly Change[],
): { applicableChanges: Change[]; orphanedChanges: Change[] } {
  const createdIds = new Set(
    changes.filter(({ operation }) => operation === 'create').map(({ recordId }) => recordId),
  )
  const isMissing = (recordType: RecordType, id: string): boolean =>
    !createdIds.has(id) && !getRecord(tables, recordType, id)

  function isOrphaned({ operation, recordId, recordType, values }: Change): boolean {
    if (operation === 'create') {
      return REFERENCES.some(
        ({ field, from, onDelete, to }) =>
          from === recordType && onDelete === 'cascade' && isMissing(to, String(values?.[field])),
      )
    }
    return operation === 'update' && isMissing(recordType, recordId)
  }

  return {
    applicableChanges: changes.filter((change) => !isOrphaned(change)),
    orphanedChanges: changes.filter(isOrphaned),
  }
}

export function isSameRecord(left: Change, right: Change): boolean {
  return left.recordType === right.recordType && left.recordId === right.recordId
}

export function pickText(
  values: Record<string, unknown>,
  includesField: (field: TextField) => boolean = () => true,
): BaseTextRequest {
  const fields = TEXT_FIELDS.filter((field) => field in values && includesField(field))
  return Object.fromEntries(fields.map((field) => [field, values[field]]))
}

function listDescendants(tables: Tables, parent: TypedRecord): TypedRecord[] {
  return REFERENCES.filter(({ to, onDelete }) => to === parent.recordType && onDelete === 'cascade')
    .flatMap(({ from, field }) =>
      findRecords(tables, from, field, parent.record.id).map((record) => ({
        recordType: from,
        record,
      })),
    )
    .flatMap((child) => [child, ...listDescendants(tables, child)])
}
