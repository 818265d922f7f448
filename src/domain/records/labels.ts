import type { RecordType } from '../../generated/api'
import { getDefinition } from './definitions'
import type { AnyField } from './fields'

type Values = Record<string, unknown>

/** Returns the text that identifies a record to its user, or '' if `values` lacks it. */
export function getRecordLabel(recordType: RecordType, values: Values = {}): string {
  const { labelField } = getDefinition(recordType)
  return labelField === null ? '' : String(values[labelField] ?? '')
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
