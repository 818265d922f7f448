import type { RecordType } from '../../generated/api'
import type { RECORD_DEFINITIONS } from '../records/definitions'

/**
 * - copy: the source's value.
 * - offset: minutes from the event's start, adjusted if only one of the two events is all-day.
 * - parent: the reference through which the record is copied with its target.
 * - reset: the field's default.
 * - shift: a timestamp, moved as far as the event.
 */
export type FieldRule = 'copy' | 'offset' | 'parent' | 'reset' | 'shift'

type AllowedRule<Field> =
  | 'copy'
  | (Field extends { kind: 'integer' } ? 'offset' : never)
  | (Field extends { kind: 'id' } ? 'parent' : never)
  | (Field extends { default: unknown } ? 'reset' : never)
  | (Field extends { kind: 'timestamp' } ? 'shift' : never)

type RulesOf<Fields> = { [Name in keyof Fields]: AllowedRule<Fields[Name]> }

/**
 * What a copy of an event holds. A type whose entry is null is never copied. A new record type or
 * field fails to compile until it is listed. Reset anything that names a person, or that records an
 * answer, a checkmark, attendance or publication.
 */
const COPY_RULES: {
  [Type in RecordType]: RulesOf<(typeof RECORD_DEFINITIONS)[Type]['fields']> | null
} = {
  adventureProgress: null,
  awardItem: null,
  block: {
    meetingId: 'parent',
    order: 'copy',
    type: 'copy',
    title: 'copy',
    minutes: 'copy',
    notes: 'copy',
    libraryItemId: 'copy',
    requirements: 'copy',
    supplies: 'copy',
    preparation: 'copy',
    presenter: 'reset',
  },
  calendarSource: null,
  campout: {
    eventId: 'parent',
    destination: 'copy',
    baseDestination: 'copy',
    emergencyContactRole: 'copy',
    depart: 'shift',
    baseDepart: 'shift',
    return: 'shift',
    baseReturn: 'shift',
    drivers: 'reset',
    readinessChecks: 'reset',
  },
  checklist: { eventId: 'parent', title: 'copy' },
  checklistColumn: {
    checklistId: 'parent',
    order: 'copy',
    name: 'copy',
    isForFamilies: 'copy',
    familyLabel: 'copy',
    checkedHouseholdIds: 'reset',
  },
  den: null,
  denAdventure: null,
  event: {
    type: 'copy',
    title: 'copy',
    isAllDay: 'copy',
    location: 'copy',
    denIds: 'copy',
    familyDetails: 'copy',
    replyByDays: 'copy',
    question: 'copy',
    packingList: 'copy',
    notes: 'copy',
    start: 'shift',
    end: 'shift',
    seriesId: 'reset',
    seriesFrequency: 'reset',
    canceledAt: 'reset',
    isCanceledByImport: 'reset',
    cancelReason: 'reset',
    sourceId: 'reset',
    sourceUid: 'reset',
    recurrenceId: 'reset',
    lastImportedValues: 'reset',
  },
  gearItem: {
    campoutEventId: 'parent',
    order: 'copy',
    name: 'copy',
    assignee: 'reset',
    packed: 'reset',
  },
  libraryItem: null,
  meeting: {
    eventId: 'parent',
    title: 'copy',
    notes: 'copy',
    startOffsetMinutes: 'offset',
    date: 'reset',
    startTime: 'reset',
    publishedAt: 'reset',
    completedAt: 'reset',
    readinessChecks: 'reset',
    isWrappedUp: 'reset',
    expectedScoutIds: 'reset',
    absentScoutIds: 'reset',
    finishedRequirements: 'reset',
  },
  meetingRun: null,
  noMeetingDate: null,
  scout: null,
  signupSheet: {
    eventId: 'parent',
    item: 'copy',
    cap: 'copy',
    minutes: 'copy',
    asksContribution: 'copy',
    startOffsetMinutes: 'offset',
  },
  template: null,
}

/** Returns no rules for a type that is never copied. */
export function getCopyRules(recordType: RecordType): Record<string, FieldRule> {
  return COPY_RULES[recordType] ?? {}
}
