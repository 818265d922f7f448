import { rebaseOffset } from '../calendar/offsetOrigins'
import { sortBy } from '../collections'
import { redirectDraftEdit } from '../meetings/meetingDetails'
import { applyChanges, writeChange } from '../records/applyChanges'
import { buildDelete, buildUpdate, type Change, isEmptyUpdate } from '../records/changes'
import { getDefinition } from '../records/definitions'
import { listUserText } from '../records/labels'
import { mergeChange } from '../records/merge'
import { findOrphanReason, listDanglingReferences } from '../records/orphans'
import { getRules } from '../records/rules'
import { getRecord, type Tables, TableWriter } from '../records/tables'
import { type AnyRecord, RECORD_TYPES } from '../records/types'
import { listDifferingFields, pickValues, type Values } from '../records/values'
import type { FailedChange } from './failedChange'
import { joinTexts } from './joinTexts'

/** Keep both texts, what is stored now, or the user's own change. */
export type Resolution = 'both' | 'current' | 'own'

/**
 * Returns the changes that carry out the user's choice against today's records, or null if the
 * choice is not available.
 */
export function buildResolution(
  tables: Tables,
  failedChange: FailedChange,
  resolution: Resolution,
): Change[] | null {
  if (resolution === 'current') {
    return []
  }
  const { change, summary } = failedChange
  if (summary || hasRedactedList(failedChange)) {
    return null
  }
  if (change.operation === 'delete') {
    return resolution === 'own' ? [buildDelete(change.recordType, { id: change.recordId })] : null
  }
  const values = resolution === 'both' ? joinValues(tables, change) : change.values
  if (!values) {
    return null
  }
  const prerequisites = listMissingPrerequisites(tables, failedChange)
  const retry = buildRetry(applyChanges(tables, prerequisites), { ...change, values })
  return retry && [...prerequisites, retry].filter((entry) => !isEmptyUpdate(entry))
}

/** Resolves each of `failures` for which the choice is available, referenced records first. */
export function buildResolutions<Entry extends FailedChange>(
  tables: Tables,
  failures: readonly Entry[],
  resolution: Resolution,
  timeZone: string,
): { changes: Change[]; resolvedFailures: Entry[] } {
  const writer = new TableWriter(tables)
  const allChanges: Change[] = []
  const resolvedFailures: Entry[] = []
  for (const failure of sortBy(failures, ({ change }) => RECORD_TYPES.indexOf(change.recordType))) {
    const change = rebaseOffset(writer.tables, failure.change, timeZone)
    const eventChanges =
      resolution === 'own' ? redirectDraftEdit(writer.tables, change, timeZone) : null
    const changes =
      eventChanges ?? buildResolution(writer.tables, { ...failure, change }, resolution)
    if (changes) {
      changes.forEach((entry) => writeChange(writer, entry))
      allChanges.push(...changes)
      resolvedFailures.push(failure)
    }
  }
  return { changes: allChanges, resolvedFailures }
}

export function listMissingPrerequisites(tables: Tables, failedChange: FailedChange): Change[] {
  return (failedChange.prerequisites ?? []).filter(
    ({ recordId, recordType }) => !getRecord(tables, recordType, recordId),
  )
}

/** Returns the length limit that a text of `change` exceeds, if any. */
export function findExceededTextLimit({ recordType, values = {} }: Change): number | undefined {
  const limits = Object.entries(getRules(recordType).longTextLimits)
  return limits.find(([field, limit = 0]) => String(values[field] ?? '').length > limit)?.[1]
}

/** After lost access, an updated list holds only the user's own items, and must not be stored. */
function hasRedactedList({
  change: { operation, recordType, values = {} },
  reason,
}: FailedChange): boolean {
  const listFields = Object.keys(values).filter((field) => Array.isArray(values[field]))
  return (
    reason === 'access_lost' &&
    operation === 'update' &&
    listUserText(recordType, pickValues(values, listFields)).length > 0
  )
}

/** Returns the values of `change` joined to the stored ones. Only multi-line texts can be joined. */
function joinValues(tables: Tables, change: Change): Values | null {
  const { baseValues = {}, recordId, recordType, values = {} } = change
  const record: AnyRecord | undefined = getRecord(tables, recordType, recordId)
  const fields = record ? listDifferingFields(record, values) : []
  const isJoinable = (field: string): boolean =>
    field in getRules(recordType).longTextLimits && values[field] !== '' && record?.[field] !== ''
  if (!record || fields.length === 0 || !fields.every(isJoinable)) {
    return null
  }
  return Object.fromEntries(
    fields.map((field) => [
      field,
      joinTexts(String(record[field]), String(values[field]), String(baseValues[field] ?? '')),
    ]),
  )
}

/** Returns `change` based on today's record and without references to deleted records, or null. */
function buildRetry(tables: Tables, change: Change): Change | null {
  if (findOrphanReason(tables, change)) {
    return null
  }
  const { recordId, recordType } = change
  const record = getRecord(tables, recordType, recordId)
  const values = { ...change.values, ...(record && mergeSets(record, change)) }
  for (const { field } of listDanglingReferences(tables, change)) {
    values[field] = null
  }
  const { isConsistent = () => true } = getDefinition(recordType)
  if (!isConsistent({ ...record, ...values, id: recordId })) {
    return null
  }
  return record
    ? buildUpdate(recordType, record, values)
    : { operation: 'create', recordType, recordId, values }
}

/** A retry applies only its own additions and removals to a set, as its first attempt would have. */
function mergeSets(record: Values, change: Change): Values {
  const { conflictingFields, values } = mergeChange(record, change)
  const setFields = getRules(change.recordType).setFields.filter(
    (field) => !conflictingFields.includes(field),
  )
  return pickValues({ ...record, ...values }, setFields)
}
