import type { RecordType } from '../../generated/api'
import { ENUM_VALUES } from '../../generated/responseEnums'
import {
  MAX_ADDED_MINUTES,
  MAX_BLOCK_MINUTES,
  MAX_DURATION_MS,
  MAX_REPLY_BY_DAYS,
  MAX_SHEET_CAP,
  MAX_SHIFT_MINUTES,
  MAX_START_OFFSET_MINUTES,
  MAX_STEP_DAYS_AHEAD,
  MAX_SUPPLY_QUANTITY,
  MIN_BLOCK_MINUTES,
  MIN_SHEET_CAP,
  MIN_SHIFT_MINUTES,
} from '../limits'
import { listDenIdParts } from './denIdParts'
import type { IdPart } from './deriveId'
import {
  type AnyField,
  DATE,
  defineInternal,
  defineList,
  defineNullable,
  type FieldsOf,
  FLAG,
  ID,
  INTEGER,
  OPTIONAL_USER_TEXT,
  TEXT,
  TIME,
  TIMESTAMP,
  USER_TEXT,
} from './fields'
import type { AnyRecord, RecordOf } from './types'

/**
 * - copy: the source's value.
 * - offset: minutes from the event's start, adjusted if only one of the two events is all-day.
 * - parent: the reference through which the record is copied with its target.
 * - reset: the field's default.
 * - shift: a timestamp, moved as far as the event.
 */
export type CopyRule = 'copy' | 'offset' | 'parent' | 'reset' | 'shift'

type RecordDefinition<Value, Fields = FieldsOf<Omit<Value, 'id'>>> = {
  fields: Fields
  /** The field that identifies a record to its user, or null if its parent's label does. */
  labelField: (keyof Value & string) | null
  /** Checks a rule that spans several fields. */
  isConsistent?: (record: Value) => boolean
  /** For a type whose ids are derived: the parts for deriveId. A move into a pack uses them. */
  listIdParts?: (record: Value) => IdPart[] | undefined
  /**
   * What a copy of an event holds, or null for a type that is never copied. Reset anything that
   * names a person, or that records an answer, a checkmark, attendance or publication.
   */
  copyRules: Record<keyof Fields, CopyRule> | null
}

const START_OFFSET = {
  kind: 'integer',
  min: -MAX_START_OFFSET_MINUTES,
  max: MAX_START_OFFSET_MINUTES,
} as const

const PLAN_BLOCK_FIELDS = {
  type: { kind: 'enum', choices: ENUM_VALUES.BlockType },
  title: USER_TEXT,
  minutes: { kind: 'integer', min: MIN_BLOCK_MINUTES, max: MAX_BLOCK_MINUTES },
  notes: OPTIONAL_USER_TEXT,
  libraryItemId: defineInternal(defineNullable(ID)),
  requirements: defineList(TEXT),
  supplies: defineList({
    kind: 'object',
    fields: {
      name: USER_TEXT,
      quantity: { kind: 'integer', min: 1, max: MAX_SUPPLY_QUANTITY },
      per: { kind: 'enum', choices: ENUM_VALUES.SupplyBasis },
      isConsumable: defineInternal(FLAG),
    },
  }),
  preparation: defineList({
    kind: 'object',
    fields: {
      text: USER_TEXT,
      daysAhead: { kind: 'integer', min: 0, max: MAX_STEP_DAYS_AHEAD },
      isForFamilies: defineInternal(FLAG),
    },
  }),
} as const

/** Typed by the API's records, so a new type or field fails to compile until it is listed here. */
export const RECORD_DEFINITIONS = {
  adventureProgress: {
    labelField: null,
    fields: {
      scoutId: ID,
      adventureId: defineInternal(TEXT),
      finishedRequirements: defineList(TEXT),
      creditedOn: defineInternal(defineNullable(DATE)),
      isEntered: FLAG,
    },
    listIdParts: ({ adventureId, scoutId }) => ['adventureProgress', scoutId, adventureId],
    copyRules: null,
  },
  awardItem: {
    labelField: 'award',
    fields: {
      meetingId: ID,
      scoutId: ID,
      award: USER_TEXT,
      given: FLAG,
      carriedFromDate: defineInternal(defineNullable(DATE)),
      adventureId: defineInternal({ ...TEXT, default: '' }),
      isConfirmed: defineInternal(FLAG),
    },
    listIdParts: ({ adventureId, scoutId }) =>
      adventureId ? ['awardItem', scoutId, adventureId] : undefined,
    copyRules: null,
  },
  block: {
    labelField: 'title',
    fields: {
      ...PLAN_BLOCK_FIELDS,
      meetingId: ID,
      order: defineInternal(INTEGER),
      presenter: OPTIONAL_USER_TEXT,
    },
    copyRules: {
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
  },
  calendarSource: {
    labelField: 'name',
    fields: {
      name: USER_TEXT,
      url: { ...TEXT, default: '' },
      denIds: defineList(ID),
      excludedEventIds: defineInternal(defineList(ID)),
      lastImportedAt: defineInternal(TIMESTAMP),
    },
    copyRules: null,
  },
  campout: {
    labelField: null,
    fields: {
      eventId: ID,
      destination: OPTIONAL_USER_TEXT,
      depart: defineNullable(TIMESTAMP),
      return: defineNullable(TIMESTAMP),
      baseDestination: defineInternal({ ...TEXT, default: '' }),
      baseDepart: defineInternal(defineNullable(TIMESTAMP)),
      baseReturn: defineInternal(defineNullable(TIMESTAMP)),
      drivers: defineList(USER_TEXT),
      emergencyContactRole: OPTIONAL_USER_TEXT,
      readinessChecks: defineList(TEXT),
    },
    copyRules: {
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
  },
  checklist: {
    labelField: 'title',
    fields: { eventId: defineNullable(ID), title: OPTIONAL_USER_TEXT },
    isConsistent: ({ eventId, title }) => eventId !== null || title !== '',
    listIdParts: ({ eventId }) => (eventId ? ['checklist', eventId] : undefined),
    copyRules: { eventId: 'parent', title: 'copy' },
  },
  checklistColumn: {
    labelField: 'name',
    fields: {
      checklistId: defineInternal(ID),
      order: defineInternal(INTEGER),
      name: USER_TEXT,
      isForFamilies: FLAG,
      familyLabel: OPTIONAL_USER_TEXT,
      checkedHouseholdIds: defineList(ID),
    },
    listIdParts: ({ checklistId, name }) => ['checklistColumn', checklistId, name],
    copyRules: {
      checklistId: 'parent',
      order: 'copy',
      name: 'copy',
      isForFamilies: 'copy',
      familyLabel: 'copy',
      checkedHouseholdIds: 'reset',
    },
  },
  den: {
    labelField: 'label',
    fields: {
      kindergartenYear: defineNullable({ kind: 'integer', min: 0, max: 9999 }),
      label: OPTIONAL_USER_TEXT,
      crossedOverOn: defineNullable(DATE),
      mergedIntoId: defineNullable(ID),
    },
    isConsistent: ({ kindergartenYear, label }) => kindergartenYear !== null || label !== '',
    listIdParts: listDenIdParts,
    copyRules: null,
  },
  denAdventure: {
    labelField: null,
    fields: { denId: ID, adventureId: defineInternal(TEXT), isFinished: FLAG },
    listIdParts: ({ adventureId, denId }) => ['denAdventure', denId, adventureId],
    copyRules: null,
  },
  event: {
    labelField: 'title',
    fields: {
      type: { kind: 'enum', choices: ENUM_VALUES.EventType },
      title: USER_TEXT,
      start: TIMESTAMP,
      end: TIMESTAMP,
      isAllDay: FLAG,
      location: OPTIONAL_USER_TEXT,
      denIds: defineList(ID),
      familyDetails: OPTIONAL_USER_TEXT,
      replyByDays: defineNullable({ kind: 'integer', min: 0, max: MAX_REPLY_BY_DAYS }),
      question: OPTIONAL_USER_TEXT,
      packingList: defineList(USER_TEXT),
      notes: OPTIONAL_USER_TEXT,
      seriesId: defineInternal(defineNullable(ID)),
      seriesFrequency: defineInternal({
        kind: 'enum',
        choices: ENUM_VALUES.SeriesFrequency,
        default: 'unspecified',
      }),
      canceledAt: defineNullable(TIMESTAMP),
      isCanceledByImport: defineInternal(FLAG),
      cancelReason: OPTIONAL_USER_TEXT,
      sourceId: defineInternal(defineNullable(ID)),
      sourceUid: defineInternal({ ...TEXT, default: '' }),
      recurrenceId: defineInternal({ ...TEXT, default: '' }),
      lastImportedValues: defineNullable({
        kind: 'object',
        isInternal: true,
        fields: {
          title: TEXT,
          start: TIMESTAMP,
          end: TIMESTAMP,
          isAllDay: FLAG,
          location: TEXT,
          notes: TEXT,
        },
      }),
    },
    isConsistent: ({ end, start }) => start <= end,
    copyRules: {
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
  },
  gearItem: {
    labelField: 'name',
    fields: {
      campoutEventId: defineInternal(ID),
      order: defineInternal(INTEGER),
      name: USER_TEXT,
      assignee: OPTIONAL_USER_TEXT,
      packed: FLAG,
    },
    copyRules: {
      campoutEventId: 'parent',
      order: 'copy',
      name: 'copy',
      assignee: 'reset',
      packed: 'reset',
    },
  },
  libraryItem: {
    labelField: 'title',
    fields: {
      itemId: defineInternal(ID),
      meetingId: defineNullable(ID),
      createdAt: defineInternal(TIMESTAMP),
      kind: { kind: 'enum', choices: ENUM_VALUES.ItemKind },
      title: USER_TEXT,
      summary: OPTIONAL_USER_TEXT,
      minutes: defineNullable({ ...INTEGER, min: 0 }),
      prepMinutes: defineNullable({ ...INTEGER, min: 0 }),
      blockType: defineInternal(PLAN_BLOCK_FIELDS.type),
      tags: defineList(TEXT),
      supplies: defineList(USER_TEXT),
      body: OPTIONAL_USER_TEXT,
      blocks: defineList({ kind: 'object', fields: PLAN_BLOCK_FIELDS }),
    },
    listIdParts: ({ itemId }) => ['libraryItem', itemId],
    copyRules: null,
  },
  meeting: {
    labelField: 'title',
    fields: {
      eventId: defineNullable(ID),
      title: OPTIONAL_USER_TEXT,
      date: defineNullable(DATE),
      startTime: defineNullable(TIME),
      startOffsetMinutes: { ...START_OFFSET, default: 0 },
      notes: OPTIONAL_USER_TEXT,
      publishedAt: defineNullable(TIMESTAMP),
      completedAt: defineNullable(TIMESTAMP),
      readinessChecks: defineList(TEXT),
      isWrappedUp: FLAG,
      expectedScoutIds: defineList(ID),
      absentScoutIds: defineList(ID),
      finishedRequirements: defineList(TEXT),
    },
    isConsistent: ({ date, eventId, startTime, title }) =>
      Boolean(eventId ?? (title && date && startTime)),
    copyRules: {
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
  },
  meetingRun: {
    labelField: null,
    fields: {
      meetingId: defineInternal(ID),
      runnerUserId: defineNullable(ID),
      runnerDeviceId: defineInternal(defineNullable(ID)),
      clockOffsetMs: defineInternal({ ...INTEGER, min: -MAX_DURATION_MS, max: MAX_DURATION_MS }),
      plannedStartAt: defineInternal(TIMESTAMP),
      startedAt: TIMESTAMP,
      updatedAt: defineInternal(TIMESTAMP),
      endedAt: defineNullable(TIMESTAMP),
      isPaused: defineInternal(FLAG),
      currentBlockId: defineInternal(ID),
      blocks: defineList({
        kind: 'object',
        fields: {
          id: ID,
          type: PLAN_BLOCK_FIELDS.type,
          title: TEXT,
          presenter: TEXT,
          minutes: PLAN_BLOCK_FIELDS.minutes,
          addedMinutes: { ...INTEGER, min: -MAX_ADDED_MINUTES, max: MAX_ADDED_MINUTES },
          elapsedMs: { ...INTEGER, min: 0, max: MAX_DURATION_MS },
          isSkipped: FLAG,
        },
      }),
    },
    isConsistent: ({ endedAt, startedAt }) => endedAt === null || startedAt <= endedAt,
    copyRules: null,
  },
  noMeetingDate: {
    labelField: 'label',
    fields: { label: USER_TEXT, startDate: DATE, endDate: DATE },
    isConsistent: ({ endDate, startDate }) => startDate <= endDate,
    copyRules: null,
  },
  scout: {
    labelField: 'firstName',
    fields: {
      firstName: USER_TEXT,
      lastInitial: { ...TEXT, default: '' },
      denId: defineNullable(ID),
      archivedOn: defineNullable(DATE),
    },
    copyRules: null,
  },
  signupSheet: {
    labelField: 'item',
    fields: {
      eventId: ID,
      item: USER_TEXT,
      cap: { kind: 'integer', min: MIN_SHEET_CAP, max: MAX_SHEET_CAP },
      startOffsetMinutes: defineNullable(START_OFFSET),
      minutes: { kind: 'integer', min: MIN_SHIFT_MINUTES, max: MAX_SHIFT_MINUTES, default: 60 },
      asksContribution: FLAG,
    },
    copyRules: {
      eventId: 'parent',
      item: 'copy',
      cap: 'copy',
      minutes: 'copy',
      asksContribution: 'copy',
      startOffsetMinutes: 'offset',
    },
  },
  template: {
    labelField: 'title',
    fields: { title: USER_TEXT, blocks: defineList({ kind: 'object', fields: PLAN_BLOCK_FIELDS }) },
    copyRules: null,
  },
} satisfies { [Type in RecordType]: RecordDefinition<RecordOf<Type>> }

type AnyDefinition = RecordDefinition<AnyRecord, Record<string, AnyField>>

/** Returns a definition without its record's type, for code that treats all types alike. */
export function getDefinition(recordType: RecordType): AnyDefinition {
  return RECORD_DEFINITIONS[recordType] as AnyDefinition
}
