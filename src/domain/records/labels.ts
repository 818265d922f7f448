import type { RecordType } from '../../generated/api'
import { getDefinition, type RECORD_DEFINITIONS } from './definitions'
import type { AnyField } from './fields'
import { REFERENCES } from './references'
import { getRecord, type Tables } from './tables'
import type { Values } from './values'

type VisibleNames<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends { isInternal: true } ? never : Name
}[keyof Fields]

/** The name of any field that users see. */
export type VisibleField = {
  [Type in RecordType]: VisibleNames<(typeof RECORD_DEFINITIONS)[Type]['fields']>
}[RecordType]

/** Returns the text that identifies a record to its user, or '' if `values` lacks it. */
export function getRecordLabel(recordType: RecordType, values: Values = {}): string {
  const { labelField } = getDefinition(recordType)
  return labelField === null ? '' : String(values[labelField] ?? '')
}

/** Like getRecordLabel, but a record without a label takes that of the record it belongs to. */
export function findRecordLabel(
  tables: Tables,
  recordType: RecordType,
  values: Values = {},
): string {
  const label = getRecordLabel(recordType, values)
  const parent = REFERENCES.find(
    ({ field, from, to }) =>
      from === recordType && to !== from && typeof values[field] === 'string',
  )
  return label === '' && parent
    ? findRecordLabel(tables, parent.to, getRecord(tables, parent.to, String(values[parent.field])))
    : label
}

/** Returns the fields of `values` that users see, in the definition's order. */
export function listVisibleFields(recordType: RecordType, values: Values = {}): VisibleField[] {
  return Object.entries(getDefinition(recordType).fields)
    .filter(([name, { isInternal }]) => name in values && !isInternal)
    .map(([name]) => name as VisibleField)
}

/** Returns the non-empty user text in `values`, including that of lists and nested objects. */
export function listUserText(recordType: RecordType, values: Values = {}): string[] {
  return listFieldText({ kind: 'object', fields: getDefinition(recordType).fields }, values)
}

function listFieldText(field: AnyField, value: unknown): string[] {
  if (!value) {
    return []
  }
  switch (field.kind) {
    case 'list':
      return (value as unknown[]).flatMap((item) => listFieldText(field.item, item))
    case 'object':
      return Object.entries(field.fields).flatMap(([name, nestedField]) =>
        listFieldText(nestedField, (value as Values)[name]),
      )
    default:
      return field.isUserText ? [String(value)] : []
  }
}
