export const DRAFT_KINDS = [
  'week',
  'reminder',
  'welcome',
  'campout',
  'volunteers',
  'cancellation',
  'thanks',
] as const

/** The fields that choosing an event fills in. */
export const EVENT_FIELDS = [
  'eventName',
  'date',
  'location',
  'details',
  'packingList',
  'tasks',
  'reason',
] as const
/** The fields that choosing a den fills in. */
export const WEEK_FIELDS = ['agenda', 'denName'] as const

export type DraftKind = (typeof DRAFT_KINDS)[number]
export type EventValues = Record<(typeof EVENT_FIELDS)[number], string>
type WeekValues = Record<(typeof WEEK_FIELDS)[number], string>
export type DraftValues = EventValues &
  WeekValues &
  Record<'highlight' | 'inviteLink' | 'packNumber' | 'senderName', string>
export type DraftField = Exclude<keyof DraftValues, 'denName'>

type DraftTemplate = { eventFields: DraftField[]; hasInviteLink: boolean }

const CORE_EVENT_FIELDS: DraftField[] = ['eventName', 'date', 'location']

export const DRAFT_TEMPLATES: Record<DraftKind, DraftTemplate> = {
  week: { eventFields: ['agenda'], hasInviteLink: true },
  reminder: { eventFields: [...CORE_EVENT_FIELDS, 'details'], hasInviteLink: true },
  welcome: { eventFields: CORE_EVENT_FIELDS, hasInviteLink: true },
  campout: { eventFields: [...CORE_EVENT_FIELDS, 'details', 'packingList'], hasInviteLink: true },
  volunteers: { eventFields: [...CORE_EVENT_FIELDS, 'tasks'], hasInviteLink: true },
  cancellation: { eventFields: ['eventName', 'date', 'reason'], hasInviteLink: false },
  thanks: { eventFields: ['eventName', 'highlight'], hasInviteLink: false },
}

/** A welcome may omit its event, but not only the event's name or date. */
export function isFieldRequired(kind: DraftKind, field: DraftField, values: DraftValues): boolean {
  if (field === 'eventName' || field === 'date') {
    return kind !== 'welcome' || CORE_EVENT_FIELDS.some((name) => values[name].trim() !== '')
  }
  return field === 'agenda' || field === 'packNumber'
}

export function isDraftComplete(kind: DraftKind, values: DraftValues): boolean {
  const fields: DraftField[] = [...DRAFT_TEMPLATES[kind].eventFields, 'packNumber']
  return fields.every(
    (field) => !isFieldRequired(kind, field, values) || values[field].trim() !== '',
  )
}
