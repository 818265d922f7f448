import type { RecordType } from '../../generated/api'

const LABEL_FIELDS: Record<RecordType, string> = {
  awardItem: 'award',
  block: 'title',
  calendarSource: 'name',
  campout: 'destination',
  event: 'title',
  gearItem: 'name',
  meeting: 'title',
  scout: 'firstName',
  signupSheet: 'item',
  template: 'title',
}

const TYPED_FIELDS = new Set([
  ...Object.values(LABEL_FIELDS),
  'assignee',
  'cancelReason',
  'drivers',
  'emergencyContactRole',
  'familyDetails',
  'location',
  'notes',
  'presenter',
])

/** Returns the text that identifies a record to its user, or '' if `values` lacks it. */
export function getRecordLabel(
  recordType: RecordType,
  values: Record<string, unknown> = {},
): string {
  return String(values[LABEL_FIELDS[recordType]] ?? '')
}

/** Returns the non-empty values of the fields that users type into. */
export function listTypedText(values: Record<string, unknown> = {}): string[] {
  return Object.entries(values)
    .filter(([field]) => TYPED_FIELDS.has(field))
    .map(([, value]) => String(value))
    .filter(Boolean)
}
