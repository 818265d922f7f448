import {
  buildDelete,
  buildUpdate,
  type Change,
  isSameRecord,
  TEXT_FIELDS,
  type TextField,
} from '../records/changes'
import { REFERENCES } from '../records/references'
import { getRecord, type Tables } from '../records/tables'
import type { AnyRecord } from '../records/types'
import type { FailedChange } from './replica'

export type Resolution = 'both' | 'current' | 'typed'
export type TextConflict = { field: TextField; currentText: string; typedText: string }

export function listTextConflicts(tables: Tables, change: Change): TextConflict[] {
  const record: AnyRecord | undefined = getRecord(tables, change.recordType, change.recordId)
  const { values = {} } = change
  if (!record) {
    return []
  }
  return TEXT_FIELDS.filter((field) => field in values && values[field] !== record[field]).map(
    (field) => ({ field, currentText: String(record[field]), typedText: String(values[field]) }),
  )
}

/** Returns false when the record, or the parent of a record to be created, no longer exists. */
export function canRetryChange(tables: Tables, change: Change): boolean {
  if (change.operation !== 'create') {
    return getRecord(tables, change.recordType, change.recordId) !== undefined
  }
  return listDanglingReferences(tables, change).every(({ onDelete }) => onDelete === 'clear')
}

/** Builds the changes that carry out the user's choice against today's records. */
export function buildResolution(
  tables: Tables,
  { change, reason }: FailedChange,
  resolution: Resolution,
): Change[] {
  const record = getRecord(tables, change.recordType, change.recordId)
  // After a text conflict, the change's other fields are still to be saved.
  if (resolution === 'current' && reason !== 'text_conflict') {
    return []
  }
  if (change.operation === 'delete') {
    return record ? [buildDelete(tables, change.recordType, record)] : []
  }
  const values = { ...change.values }
  for (const { field } of listDanglingReferences(tables, change)) {
    values[field] = null
  }
  for (const conflict of listTextConflicts(tables, change)) {
    values[conflict.field] = resolveText(conflict, resolution)
  }
  return record
    ? [buildUpdate(change.recordType, record, values)]
    : [{ ...change, values, restoresDeleted: true }]
}

/** Returns the length of the longest text that the resolution 'both' would save. */
export function measureJoinedText(tables: Tables, change: Change): number {
  const texts = listTextConflicts(tables, change).map((conflict) => resolveText(conflict, 'both'))
  return Math.max(0, ...texts.map(({ length }) => length))
}

/** Returns true if `later` updates the same record, and replaces only text that it started from. */
export function continuesEdit(earlier: Change, later: Change): boolean {
  return (
    earlier.operation !== 'delete' &&
    later.operation === 'update' &&
    isSameRecord(earlier, later) &&
    TEXT_FIELDS.filter(
      (field) => earlier.values?.[field] !== undefined && later.values?.[field] !== undefined,
    ).every((field) => later.baseText?.[field] === earlier.values?.[field])
  )
}

function resolveText({ currentText, typedText }: TextConflict, resolution: Resolution): string {
  const texts = { both: [currentText, typedText], current: [currentText], typed: [typedText] }
  return texts[resolution].filter(Boolean).join('\n\n')
}

function listDanglingReferences(tables: Tables, change: Change): typeof REFERENCES {
  return REFERENCES.filter(({ from, field, to }) => {
    const id = change.values?.[field]
    return from === change.recordType && typeof id === 'string' && !getRecord(tables, to, id)
  })
}
