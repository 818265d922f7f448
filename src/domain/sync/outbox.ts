import { MAX_BATCH_SIZE } from '../limits'
import { type Change, isSameRecord } from '../records/changes'

// A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps a batch under 1 MB.
const MAX_BATCH_LENGTH = 330_000

/** Returns `outbox` with `changes` appended or merged. Its first `batchSize` changes stay as is. */
export function appendChanges(
  outbox: readonly Change[],
  changes: readonly Change[],
  batchSize: number,
): Change[] {
  let unbatched = outbox.slice(batchSize)
  for (const change of changes) {
    if (isUnpublish(change)) {
      unbatched = unbatched.map((queued) => cancelPublish(queued, change))
    }
    const last = unbatched.at(-1)
    if (
      last?.operation === 'update' &&
      change.operation === 'update' &&
      !change.effects &&
      isSameRecord(last, change)
    ) {
      unbatched[unbatched.length - 1] = mergeUpdates(last, change)
    } else {
      unbatched.push(change)
    }
  }
  return outbox.slice(0, batchSize).concat(unbatched)
}

/** Returns how many leading changes fit in one push. A single change always fits. */
export function calculateBatchSize(outbox: readonly Change[]): number {
  let length = 0
  for (const [index, change] of outbox.entries()) {
    length += JSON.stringify(change).length
    if (index === MAX_BATCH_SIZE || (index > 0 && length > MAX_BATCH_LENGTH)) {
      return index
    }
  }
  return outbox.length
}

function mergeUpdates(earlier: Change, later: Change): Change {
  return {
    ...earlier,
    values: { ...earlier.values, ...later.values },
    baseText: { ...later.baseText, ...earlier.baseText },
  }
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
