import { MAX_BATCH_SIZE } from '../limits'
import {
  type Change,
  combineEdits,
  continuesEdit,
  isDraftPublish,
  isSameRecord,
} from '../records/changes'

// A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps a batch under 1 MB.
const MAX_BATCH_LENGTH = 330_000

/** Returns `outbox` with `changes` appended or merged. The first `batchedCount` stay as is. */
export function appendChanges(
  outbox: readonly Change[],
  changes: readonly Change[],
  batchedCount: number,
): Change[] {
  let unbatched = outbox.slice(batchedCount)
  for (const change of changes) {
    if (isUnpublish(change)) {
      unbatched = unbatched.map((queued) => cancelPublish(queued, change))
    }
    const last = unbatched.at(-1)
    if (last && canCombine(last, change)) {
      unbatched[unbatched.length - 1] = combineEdits(last, change)
    } else {
      unbatched.push(change)
    }
  }
  return outbox.slice(0, batchedCount).concat(unbatched)
}

/** Returns how many leading changes fit in one push. A single change always fits. */
export function calculateBatchSize(outbox: readonly Change[]): number {
  let length = 0
  for (const [index, change] of outbox.entries()) {
    length += JSON.stringify(change).length
    if (index === MAX_BATCH_SIZE || (index > 0 && length > MAX_BATCH_LENGTH)) {
      // The event that a publish creates precedes it, and must be in the same batch.
      return index > 1 && isDraftPublish(change) ? index - 1 : index
    }
  }
  return outbox.length
}

/** The server rejects the publishing of a draft as a whole, so no other edit may join it. */
function canCombine(last: Change, change: Change): boolean {
  return (
    last.operation === 'update' &&
    !isDraftPublish(last) &&
    !change.effects &&
    continuesEdit(last, change)
  )
}

function isUnpublish(change: Change): boolean {
  return change.operation === 'update' && change.values?.publishedAt === null
}

/** Keeps a meeting that was published and unpublished offline from ever reaching families. */
function cancelPublish(queued: Change, unpublish: Change): Change {
  return isSameRecord(queued, unpublish) && queued.values?.publishedAt
    ? { ...queued, values: { ...queued.values, publishedAt: null } }
    : queued
}
