import type { RecordType } from '../../generated/api'
import type { Change } from '../records/changes'
import { deriveId } from '../records/deriveId'
import type { Failure } from '../sync/failures'
import type { Replica } from '../sync/replica'
import type { MigrationSet, StoredChange, StoredFailure } from './MigrationSet'

/** Only a pending batch needs the prerequisites to have a batch of their own. */
export function convertOutbox(
  { batch, outbox, prerequisiteChanges }: MigrationSet,
  revision: number,
): Pick<Replica, 'batches' | 'outbox'> {
  const batches = batch
    ? [{ id: deriveId(batch.id, 'prerequisites'), size: prerequisiteChanges.length }, batch]
    : []
  return {
    outbox: [...prerequisiteChanges, ...outbox].map((change) => convertChange(change, revision)),
    batches: batches.filter(({ size }) => size > 0),
  }
}

/** Version 1 had base values for two text fields only. An update overwrites the other fields. */
export function convertChange(change: StoredChange, revision?: number): Change {
  const { baseText, operation, recordId, recordType, restoresDeleted, values } = change
  const base =
    operation === 'update'
      ? { baseValues: baseText }
      : { baseRevision: restoresDeleted ? undefined : revision }
  return { operation, recordType: recordType as RecordType, recordId, values, ...base }
}

export function convertFailure(failure: StoredFailure): Failure {
  const reason = failure.reason === 'text_conflict' ? 'field_conflict' : failure.reason
  return { ...failure, change: convertChange(failure.change), reason: reason as Failure['reason'] }
}
