import { type Change, isDraftPublish } from '../records/changes'
import { listVisibleFields, type VisibleField } from '../records/labels'
import { listDifferingFields, pickValues } from '../records/values'

export type SummaryAction =
  | Change['operation']
  | 'attendance'
  | 'cancel'
  | 'publish'
  | 'reorder'
  | 'reschedule'
  | 'restore'
  | 'rsvp'
  | 'toldMark'
  | 'unpublish'

/** Describes a change without its values. `fields` are the changed fields that no action covers. */
export type ChangeSummary = { actions: SummaryAction[]; fields: VisibleField[] }

export function summarizeChange(change: Change): ChangeSummary {
  const { baseValues = {}, operation, recordType, values = {} } = change
  if (operation !== 'update') {
    return { actions: [operation], fields: [] }
  }
  if (isDraftPublish(change) && values.publishedAt) {
    return { actions: ['publish'], fields: [] }
  }
  const changedFields = listDifferingFields(baseValues, values)
  const actions = new Set(changedFields.flatMap((field) => findAction(field, values[field]) ?? []))
  const otherFields = changedFields.filter((field) => !findAction(field, values[field]))
  const fields = listVisibleFields(recordType, pickValues(values, otherFields))
  return { actions: actions.size + fields.length > 0 ? [...actions] : ['update'], fields }
}

function findAction(field: string, value: unknown): SummaryAction | undefined {
  switch (field) {
    case 'canceledAt':
      return value ? 'cancel' : 'restore'
    case 'publishedAt':
      return value ? 'publish' : 'unpublish'
    case 'absentScoutIds':
    case 'expectedScoutIds':
      return 'attendance'
    case 'order':
      return 'reorder'
    case 'date':
    case 'end':
    case 'isAllDay':
    case 'start':
    case 'startOffsetMinutes':
    case 'startTime':
      return 'reschedule'
    default:
      return undefined
  }
}
