export const DRAFT_KINDS = [
  'reminder',
  'welcome',
  'campout',
  'volunteers',
  'cancellation',
  'thanks',
] as const

/** The fields that choosing an event fills in. */
export const EVENT_FIELDS = ['eventName', 'date', 'location', 'details', 'tasks', 'reason'] as const

export type DraftKind = (typeof DRAFT_KINDS)[number]
export type EventValues = Record<(typeof EVENT_FIELDS)[number], string>
export type DraftValues = EventValues &
  Record<'highlight' | 'inviteLink' | 'packingList' | 'packNumber' | 'senderName', string>
export type DraftField = keyof DraftValues

type DraftTemplate = { eventFields: DraftField[]; hasInviteLink: boolean }

const CORE_EVENT_FIELDS: DraftField[] = ['eventName', 'date', 'location']

export const DRAFT_TEMPLATES: Record<DraftKind, DraftTemplate> = {
  reminder: { eventFields: [...CORE_EVENT_FIELDS, 'details'], hasInviteLink: true },
  welcome: { eventFields: CORE_EVENT_FIELDS, hasInviteLink: true },
  campout: { eventFields: [...CORE_EVENT_FIELDS, 'details', 'packingList'], hasInviteLink: true },
  volunteers: { eventFields: [...CORE_EVENT_FIELDS, 'tasks'], hasInviteLink: true },
  cancellation: { eventFields: ['eventName', 'date', 'reason'], hasInviteLink: false },
  thanks: { eventFields: ['eventName', 'highlight'], hasInviteLink: false },
}

/** A welcome may omit its event, but not a part of it. */
export function isFieldRequired(kind: DraftKind, field: DraftField, values: DraftValues): boolean {
  if (CORE_EVENT_FIELDS.includes(field)) {
    return kind !== 'welcome' || CORE_EVENT_FIELDS.some((name) => values[name].trim() !== '')
  }
  return field === 'packNumber' || field === 'tasks'
}
