import type { Change } from '../records/changes'
import { getDefinition } from '../records/definitions'
import { getRecordLabel, listUserText } from '../records/labels'
import { listRecords, type Tables } from '../records/tables'
import { RECORD_TYPES } from '../records/types'
import { listDifferingFields, pickValues, type Values } from '../records/values'
import { summarizeChange } from './changeSummary'
import type { FailedChange, FailureParent } from './failedChange'
import { combineSuccessiveEdits } from './failures'

/**
 * Reduces `failedChanges` to what a user who no longer leads the pack may keep: the values of a
 * change with their own text, and a summary of any other. Text that is in `storedTables` or in a
 * change's `baseValues`, such as a copied note or the rest of a list, may be another leader's.
 */
export function redactFailedChanges(
  failedChanges: readonly FailedChange[],
  storedTables: Tables,
): FailedChange[] {
  const storedTexts = new Set(
    RECORD_TYPES.flatMap((recordType) =>
      listRecords(storedTables, recordType).flatMap((record) => listUserText(recordType, record)),
    ),
  )
  const eventTitles = new Set(listRecords(storedTables, 'event').map(({ title }) => title))

  /** Families see every stored event, but not a draft, whose title an unsent event may have. */
  function redactParent(parent: FailureParent | undefined): FailureParent | undefined {
    if (!parent || !('start' in parent)) {
      return undefined
    }
    const isPrivate = storedTexts.has(parent.title) && !eventTitles.has(parent.title)
    return isPrivate ? { ...parent, title: '' } : parent
  }

  return combineSuccessiveEdits(failedChanges).flatMap((failedChange) => {
    const { change, parent, summary } = failedChange
    return summary
      ? failedChange
      : redactChange(change, storedTexts).map((entry) => ({
          ...entry,
          parent: redactParent(parent),
        }))
  })
}

function redactChange(change: Change, storedTexts: ReadonlySet<string>): FailedChange[] {
  const { baseValues, operation, recordId, recordType, values = {} } = change
  const baseTexts = new Set(listUserText(recordType, baseValues))
  const hasOwnText = (fieldValues: Values): boolean =>
    listUserText(recordType, fieldValues).some(
      (text) => !storedTexts.has(text) && !baseTexts.has(text),
    )
  if (!hasOwnText(values)) {
    return listSummaries(change)
  }

  function redactValue(field: string, value: unknown): unknown {
    // A create is invalid without its label.
    const isRequired = operation === 'create' && field === getDefinition(recordType).labelField
    if (isRequired || listUserText(recordType, { [field]: value }).length === 0) {
      return value
    }
    if (Array.isArray(value)) {
      return value.filter((item) => hasOwnText({ [field]: [item] }))
    }
    return hasOwnText({ [field]: value }) ? value : ''
  }

  const fields = Object.keys(values)
  const redactedValues = Object.fromEntries(
    fields.map((field) => [field, redactValue(field, values[field])]),
  )
  // In an update, an emptied field would appear to be the user's edit, so it is summarized.
  const emptiedFields = listDifferingFields(values, redactedValues).filter(
    (field) => operation === 'update' && !hasOwnText(pickValues(values, [field])),
  )
  const ownValues = pickValues(
    redactedValues,
    fields.filter((field) => !emptiedFields.includes(field)),
  )
  return [
    {
      change: { operation, recordId, recordType, values: ownValues },
      label: getRecordLabel(recordType, ownValues),
      reason: 'access_lost',
    },
    ...listSummaries({ ...change, operation: 'update', values: pickValues(values, emptiedFields) }),
  ]
}

/** Returns no summary for an update that changes nothing, such as one that the user reverted. */
function listSummaries(change: Change): FailedChange[] {
  const { baseValues = {}, operation, recordId, recordType, values } = change
  if (operation === 'update' && listDifferingFields(baseValues, values).length === 0) {
    return []
  }
  const summary = summarizeChange(change)
  return [
    { change: { operation, recordId, recordType }, label: '', reason: 'access_lost', summary },
  ]
}
