import type { Event, Meeting, Rejection, RejectionReason } from '../../generated/api'
import { buildCreate, type Change, isDraftPublish } from '../records/changes'
import { getDefinition } from '../records/definitions'
import { findRecordLabel } from '../records/labels'
import { listReferencedFirst } from '../records/recordGraph'
import { getRules, listFieldGroups } from '../records/rules'
import { getRecord, type Tables } from '../records/tables'
import type { RecordOf, TypedRecord } from '../records/types'
import { pickValues } from '../records/values'
import { convertToLocal, type LocalDate } from '../time/localTime'
import type { ChangeSummary } from './changeSummary'

export type FailureReason = RejectionReason | 'access_lost' | 'pack_missing' | 'server_restored'

/** The event, or else the meeting, that a failed change belongs to. It may since be deleted. */
export type FailureParent =
  Pick<Event, 'id' | 'isAllDay' | 'start' | 'title'> | Pick<Meeting, 'date' | 'id' | 'title'>

/** A change that was not stored, kept until the user decides what to do with it. */
export type FailedChange = {
  change: Change
  label: string
  reason: FailureReason
  parent?: FailureParent
  invalidFields?: string[]
  /** The creates that bring back the deleted records that `change` needs, referenced ones first. */
  prerequisites?: Change[]
  /** Replaces the values of `change`, which were erased when the user lost access to the pack. */
  summary?: ChangeSummary
}

/** `knownTables` holds the records as the user last saw them. */
export function buildFailedChange(
  knownTables: Tables,
  change: Change,
  reason: FailureReason,
): FailedChange {
  const target = getTarget(knownTables, change)
  const label = findRecordLabel(knownTables, change.recordType, target.record)
  return { change, label, reason, parent: findParent(knownTables, target) }
}

export function getParentDate(parent: FailureParent, timeZone: string): LocalDate | null {
  if ('date' in parent) {
    return parent.date
  }
  return convertToLocal(parent.start, parent.isAllDay ? 'UTC' : timeZone).date
}

/** A conflict yields one failure per field group, so that the user chooses for each. */
export function describeRejection(
  knownTables: Tables,
  pulledTables: Tables,
  change: Change,
  { fieldNames, reason }: Rejection,
): FailedChange[] {
  const failedChange = buildFailedChange(knownTables, change, reason)
  if (reason === 'field_conflict' && fieldNames.length > 0) {
    return listFieldGroups(change.recordType, fieldNames).map((fields) => ({
      ...failedChange,
      change: restrictToFields(change, fields),
    }))
  }
  if (reason === 'record_deleted' || reason === 'parent_deleted' || isDraftPublish(change)) {
    return [
      { ...failedChange, prerequisites: listPrerequisites(knownTables, pulledTables, change) },
    ]
  }
  return [reason === 'invalid' ? { ...failedChange, invalidFields: fieldNames } : failedChange]
}

function restrictToFields(change: Change, fields: readonly string[]): Change {
  const { baseEvent, localId, recordId, recordType } = change
  const values = pickValues(change.values, fields)
  const baseValues = pickValues(change.baseValues, fields)
  return { operation: 'update', recordType, recordId, values, baseValues, baseEvent, localId }
}

function getTarget(tables: Tables, { recordId, recordType, values }: Change): TypedRecord {
  return {
    recordType,
    record: { ...getRecord(tables, recordType, recordId), ...values, id: recordId },
  }
}

function findParent(tables: Tables, target: TypedRecord): FailureParent | undefined {
  const ancestors = listReferencedFirst(tables, [target])
  const event = ancestors.find(({ recordType }) => recordType === 'event')
  const meeting = ancestors.find(({ recordType }) => recordType === 'meeting')
  const fields = event ? ['id', 'title', 'start', 'isAllDay'] : ['id', 'title', 'date']
  const parent = pickValues((event ?? meeting)?.record, fields)
  // Of a record that `tables` lacks, only the changed values are known.
  return fields.every((field) => field in parent) ? (parent as FailureParent) : undefined
}

function listPrerequisites(knownTables: Tables, pulledTables: Tables, change: Change): Change[] {
  const record = getRecord(knownTables, change.recordType, change.recordId)
  return listReferencedFirst(knownTables, record ? [{ recordType: change.recordType, record }] : [])
    .filter((entry) => change.operation !== 'create' || entry.record !== record)
    .filter((entry) => !getRecord(pulledTables, entry.recordType, entry.record.id))
    .map(buildRestoringCreate)
}

/** Resets the fields that record an action, so that a restored meeting is not published again. */
function buildRestoringCreate({ record, recordType }: TypedRecord): Change {
  const restoredRecord = { ...record }
  for (const [name, field] of Object.entries(getDefinition(recordType).fields)) {
    if ('default' in field && getRules(recordType).lastWriteFields.includes(name)) {
      restoredRecord[name] = field.default
    }
  }
  return buildCreate(recordType, restoredRecord as RecordOf<typeof recordType>)
}
