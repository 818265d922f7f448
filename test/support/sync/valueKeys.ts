import { listUserText } from '../../../src/domain/records/labels'
import { REFERENCES } from '../../../src/domain/records/references'
import { getRules, listFieldGroups } from '../../../src/domain/records/rules'
import type { Values } from '../../../src/domain/records/values'
import type { RecordType } from '../../../src/generated/api'

const SERVER_ADJUSTED_FIELDS = [
  // An id that is not a household of the pack is dropped, and no generated id is one.
  'checkedHouseholdIds',
  // Changing an event's isAllDay shifts this, so that a plan or a sheet keeps its clock time.
  'startOffsetMinutes',
]
// They share a group with `eventId`, but are set only while it is null.
const DRAFT_FIELDS = ['date', 'startTime']

/** Returns a key for each word of user text, item of a set and other non-empty value. */
export function listValueKeys(recordType: RecordType, id: string, values: Values = {}): string[] {
  const exemptFields = listExemptFields(recordType)
  return Object.entries(values)
    .filter(([field, value]) => value && !exemptFields.includes(field))
    .flatMap(([field, value]) => {
      const words = listUserText(recordType, { [field]: value }).flatMap((text) =>
        text.split(/\s+/),
      )
      const items = words.length > 0 ? words : [value].flat()
      return items.map((item) => `${recordType} ${id} ${field} ${JSON.stringify(item)}`)
    })
}

/**
 * The fields that change without a choice by design: last-write fields, and the references, with
 * their groups, that follow a deleted record or a merged den.
 */
function listExemptFields(recordType: RecordType): string[] {
  const references = REFERENCES.filter(
    ({ from, onDelete, to }) => from === recordType && (onDelete !== 'cascade' || to === 'den'),
  )
  const referenceFields = listFieldGroups(
    recordType,
    references.map(({ field }) => field),
  )
    .flat()
    .filter((field) => !DRAFT_FIELDS.includes(field))
  const { lastWriteFields } = getRules(recordType)
  return ['id', ...SERVER_ADJUSTED_FIELDS, ...lastWriteFields, ...referenceFields]
}
