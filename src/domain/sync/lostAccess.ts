import type { Change } from '../records/changes'
import { getRecordLabel, listUserText } from '../records/labels'
import { listDifferingFields } from '../records/values'
import { summarizeChange } from './changeSummary'
import type { FailedChange } from './failedChange'
import { combineSuccessiveEdits } from './failures'

/**
 * Reduces `failedChanges` to what a user who no longer leads the pack may keep: the values of a
 * change with their own text, and a summary of any other.
 */
export function redactFailedChanges(failedChanges: readonly FailedChange[]): FailedChange[] {
  return combineSuccessiveEdits(failedChanges)
    .filter(({ change, summary }) => summary ?? !isRevertedUpdate(change))
    .map((failedChange) => (failedChange.summary ? failedChange : redactFailedChange(failedChange)))
}

function redactFailedChange({ change, parent }: FailedChange): FailedChange {
  const { operation, recordId, recordType } = change
  const values = hasOwnText(change) ? change.values : undefined
  return {
    change: { operation, recordId, recordType, values },
    label: getRecordLabel(recordType, values),
    // Families see every event, but not a meeting without one.
    parent: parent && 'start' in parent ? parent : undefined,
    reason: 'access_lost',
    summary: values ? undefined : summarizeChange(change),
  }
}

/** Text that is also in `baseValues`, such as the rest of a list, may be another leader's. */
function hasOwnText({ baseValues, recordType, values }: Change): boolean {
  const baseTexts = new Set(listUserText(recordType, baseValues))
  return listUserText(recordType, values).some((text) => !baseTexts.has(text))
}

function isRevertedUpdate({ baseValues = {}, operation, values }: Change): boolean {
  return operation === 'update' && listDifferingFields(baseValues, values).length === 0
}
