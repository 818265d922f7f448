import { type Change, combineEdits, continuesEdit } from '../records/changes'
import { listVisibleFields } from '../records/labels'
import { getRules } from '../records/rules'
import { getRecord, type Tables } from '../records/tables'
import { listDifferingFields } from '../records/values'
import type { FailedChange } from './failedChange'

/** For this phone's own records, `packId` is the local profile's id. */
export type Failure = FailedChange & { id: number; packId: string }

export type FailureGroup = [Failure, ...Failure[]]

/** Returns `failures` with `added` at the end. Successive edits of a record become one. */
export function appendFailures(
  failures: Failure[],
  added: readonly Omit<Failure, 'id'>[],
): Failure[] {
  if (added.length === 0) {
    return failures
  }
  const firstId = failures.reduce((maxId, { id }) => Math.max(maxId, id), 0) + 1
  const numbered = added.map((failure, index) => ({ ...failure, id: firstId + index }))
  return combineSuccessiveEdits([...failures, ...numbered])
}

/** Removes the pack's failures whose values `tables` now holds, whoever saved them. */
export function removeStoredFailures(
  failures: Failure[],
  packId: string,
  tables: Tables,
): Failure[] {
  const remaining = failures.filter(({ change, packId: failurePackId }) => {
    const record = getRecord(tables, change.recordType, change.recordId)
    const isStored =
      record && change.values && listDifferingFields(record, change.values).length === 0
    return failurePackId !== packId || !isStored
  })
  return remaining.length === failures.length ? failures : remaining
}

/** False for a change that only reorders records or records an action, such as publishing. */
export function hasEnteredValue({ recordType, values }: Change): boolean {
  const { lastWriteFields } = getRules(recordType)
  return listVisibleFields(recordType, values).some((field) => !lastWriteFields.includes(field))
}

/** A failure with a `summary` has no values to combine, and stays as is. */
export function combineSuccessiveEdits<Entry extends FailedChange>(
  entries: readonly Entry[],
): Entry[] {
  const result: Entry[] = []
  const lastIndexByKey = new Map<string, number>()
  for (const entry of entries) {
    const key = getEditKey(entry)
    const index = lastIndexByKey.get(key) ?? -1
    const earlier = result[index]
    if (entry.summary) {
      result.push(entry)
    } else if (earlier && continuesEdit(earlier.change, entry.change)) {
      result[index] = { ...earlier, change: combineEdits(earlier.change, entry.change) }
    } else {
      lastIndexByKey.set(key, result.length)
      result.push(entry)
    }
  }
  return result
}

/** Only failures with equal keys can be combined. */
function getEditKey({ change, reason }: FailedChange): string {
  const recordKey = `${change.recordType}/${change.recordId}`
  switch (reason) {
    case 'field_conflict':
      return `${recordKey}/${Object.keys(change.values ?? {}).join()}`
    // This is a copy of the pack's row, not an edit by this user.
    case 'server_restored':
      return `${recordKey}/${reason}`
    default:
      return recordKey
  }
}
