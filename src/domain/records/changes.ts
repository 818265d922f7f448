import type { ChangeRequest, RecordType } from '../../generated/api'
import { buildRecord, type NewRecord } from './buildRecord'
import { listFieldGroups } from './rules'
import type { AnyRecord, RecordOf } from './types'
import { listDifferingFields, pickValues } from './values'

/** The properties added to the request's are not sent. */
export type Change = ChangeRequest & {
  /** Updates of other records, which the server makes by itself if it accepts the change. */
  effects?: Change[]
  /** For a create that moves one of this phone's own records into a pack: that record's id. */
  localId?: string
}

export function buildCreate<Type extends RecordType>(
  recordType: Type,
  record: NewRecord<Type>,
): Change {
  const { id, ...values } = buildRecord(recordType, record) as AnyRecord
  return { operation: 'create', recordType, recordId: id, values }
}

/**
 * `shownRecord` is the record as the user saw it when the form opened. A newer version would hide a
 * conflict, and revert what another leader changed meanwhile. Equal values are omitted.
 */
export function buildUpdate<Type extends RecordType>(
  recordType: Type,
  shownRecord: RecordOf<Type>,
  newValues: Partial<RecordOf<Type>>,
): Change {
  const record: AnyRecord = shownRecord
  const fields = listFieldGroups(recordType, listDifferingFields(record, newValues)).flat()
  const baseValues = pickValues(record, fields)
  const values = { ...baseValues, ...pickValues(newValues, fields) }
  return { operation: 'update', recordType, recordId: record.id, values, baseValues }
}

export function buildDelete(recordType: RecordType, record: { id: string }): Change {
  return { operation: 'delete', recordType, recordId: record.id }
}

export function isEmptyUpdate(change: Change): boolean {
  return change.operation === 'update' && Object.keys(change.values ?? {}).length === 0
}

/** True for the update that gives a draft an event and publishes it. */
export function isDraftPublish({ baseValues, recordType, values = {} }: Change): boolean {
  return (
    recordType === 'meeting' &&
    baseValues?.eventId === null &&
    Boolean(values.eventId) &&
    'publishedAt' in values
  )
}

export function isSameRecord(left: Change, right: Change): boolean {
  return left.recordType === right.recordType && left.recordId === right.recordId
}

/** Returns true if `later` updates the same record, and started from the values of `earlier`. */
export function continuesEdit(earlier: Change, later: Change): boolean {
  if (earlier.operation === 'delete' || later.operation !== 'update') {
    return false
  }
  const replacedValues = pickValues(earlier.values, Object.keys(later.values ?? {}))
  return (
    isSameRecord(earlier, later) &&
    listDifferingFields(later.baseValues ?? {}, replacedValues).length === 0
  )
}

/** Combines two changes for which `continuesEdit` is true. */
export function combineEdits(earlier: Change, later: Change): Change {
  const addedFields = Object.keys(later.values ?? {}).filter(
    (field) => earlier.values?.[field] === undefined,
  )
  return {
    ...earlier,
    baseEvent: later.baseEvent ?? earlier.baseEvent,
    values: { ...earlier.values, ...later.values },
    baseValues: { ...earlier.baseValues, ...pickValues(later.baseValues, addedFields) },
  }
}
