import type { Change } from '../records/changes'
import { getRecordLabel, listUserText } from '../records/labels'
import type { FailedChange, FailureReason } from './replica'
import { continuesEdit } from './resolution'

export type Failure = FailedChange & { id: number; packId: string }

/** Returns `failures` with `failedChanges` added. Successive edits of a record become one. */
export function appendFailures(
  failures: Failure[],
  packId: string,
  failedChanges: readonly FailedChange[],
): Failure[] {
  if (failedChanges.length === 0) {
    return failures
  }
  const firstId = (failures.at(-1)?.id ?? 0) + 1
  const added = failedChanges.map((failed, index) => ({ ...failed, id: firstId + index, packId }))
  return mergeSuccessiveEdits([...failures, ...added])
}

/** Keeps the changes that hold typed text, without `baseText`, which other leaders wrote. */
export function retainTypedText(changes: readonly Change[], reason: FailureReason): FailedChange[] {
  return mergeSuccessiveEdits(changes.map((change) => ({ change, reason })))
    .filter(({ change }) => listUserText(change.recordType, change.values).length > 0)
    .map(({ change: { operation, recordId, recordType, values } }) => ({
      change: { operation, recordId, recordType, values },
      label: getRecordLabel(recordType, values),
      reason,
    }))
}

function mergeSuccessiveEdits<Entry extends Omit<FailedChange, 'label'>>(
  entries: readonly Entry[],
): Entry[] {
  const result: Entry[] = []
  const lastIndexByRecordId = new Map<string, number>()
  for (const entry of entries) {
    const index = lastIndexByRecordId.get(entry.change.recordId) ?? -1
    const earlier = result[index]
    // The failure of a restore is a copy of the pack's row, not an edit by this user.
    const areOwnEdits = ![earlier?.reason, entry.reason].includes('server_restored')
    if (earlier && areOwnEdits && continuesEdit(earlier.change, entry.change)) {
      const values = { ...earlier.change.values, ...entry.change.values }
      result[index] = { ...earlier, change: { ...earlier.change, values } }
    } else {
      lastIndexByRecordId.set(entry.change.recordId, result.length)
      result.push(entry)
    }
  }
  return result
}
