import type { ImportedValues, RecordType, TemplateBlock } from '../../generated/api'
import { ITEM_KINDS } from '../library/items'
import { MAX_BLOCK_MINUTES, MIN_BLOCK_MINUTES } from '../limits'
import { BLOCK_TYPES } from '../meetings/blocks'
import type { RecordOf } from '../records/types'
import { MAX_SHEET_CAP } from '../responses/sheets'
import type { BackupLibraryItem } from './backup'
import {
  allowNull,
  createArrayParser,
  createEnumParser,
  createIntegerParser,
  createObjectParser,
  parseBoolean,
  parseDate,
  parseId,
  type Parser,
  parseText,
  parseTime,
  parseTimestamp,
} from './valueParsers'

const MAX_INTEGER = 2 ** 31 - 1

const parseOrder = createIntegerParser(-MAX_INTEGER, MAX_INTEGER)
const parseDuration = createIntegerParser(0, MAX_INTEGER)
const parseTexts = createArrayParser(parseText)

const PLAN_BLOCK_PARSERS = {
  type: createEnumParser(BLOCK_TYPES),
  title: parseText,
  minutes: createIntegerParser(MIN_BLOCK_MINUTES, MAX_BLOCK_MINUTES),
  notes: parseText,
  libraryItemId: allowNull(parseId),
}

/** Typed by the API's records, so a new field fails to compile until it is listed here. */
export const RECORD_PARSERS: { [Type in RecordType]: Parser<RecordOf<Type>> } = {
  awardItem: createObjectParser({
    id: parseId,
    meetingId: parseId,
    scoutId: parseId,
    award: parseText,
    given: parseBoolean,
    carriedFromDate: allowNull(parseDate),
  }),
  block: createObjectParser({
    ...PLAN_BLOCK_PARSERS,
    id: parseId,
    meetingId: parseId,
    order: parseOrder,
    presenter: parseText,
    actualSeconds: allowNull(parseDuration),
  }),
  calendarSource: createObjectParser({
    id: parseId,
    name: parseText,
    url: parseText,
    dens: parseTexts,
    excludedEventIds: createArrayParser(parseId),
    lastImportedAt: parseTimestamp,
  }),
  campout: createObjectParser<RecordOf<'campout'>>(
    {
      id: parseId,
      eventId: parseId,
      destination: parseText,
      depart: parseTimestamp,
      return: parseTimestamp,
      drivers: parseTexts,
      emergencyContactRole: parseText,
      readinessChecks: parseTexts,
    },
    ({ eventId, id }) => id === eventId,
  ),
  event: createObjectParser<RecordOf<'event'>>(
    {
      id: parseId,
      type: createEnumParser(['den_meeting', 'pack_night', 'campout', 'derby', 'other']),
      title: parseText,
      start: parseTimestamp,
      end: parseTimestamp,
      isAllDay: parseBoolean,
      location: parseText,
      dens: parseTexts,
      familyDetails: parseText,
      notes: parseText,
      seriesId: allowNull(parseId),
      canceledAt: allowNull(parseTimestamp),
      cancelReason: parseText,
      sourceId: allowNull(parseId),
      sourceUid: parseText,
      recurrenceId: parseText,
      lastImportedValues: allowNull(
        createObjectParser<ImportedValues>({
          title: parseText,
          start: parseTimestamp,
          end: parseTimestamp,
          isAllDay: parseBoolean,
          location: parseText,
          notes: parseText,
        }),
      ),
    },
    ({ end, start }) => start <= end,
  ),
  gearItem: createObjectParser({
    id: parseId,
    campoutEventId: parseId,
    order: parseOrder,
    name: parseText,
    assignee: parseText,
    packed: parseBoolean,
  }),
  meeting: createObjectParser({
    id: parseId,
    eventId: allowNull(parseId),
    title: parseText,
    date: parseDate,
    startTime: parseTime,
    notes: parseText,
    publishedAt: allowNull(parseTimestamp),
    completedAt: allowNull(parseTimestamp),
  }),
  scout: createObjectParser({
    id: parseId,
    firstName: parseText,
    lastInitial: parseText,
    den: parseText,
  }),
  signupSheet: createObjectParser({
    id: parseId,
    eventId: parseId,
    item: parseText,
    cap: createIntegerParser(1, MAX_SHEET_CAP),
  }),
  template: createObjectParser({
    id: parseId,
    title: parseText,
    blocks: createArrayParser(createObjectParser<TemplateBlock>(PLAN_BLOCK_PARSERS)),
  }),
}

export const parseLibraryItem = createObjectParser<BackupLibraryItem>({
  id: parseId,
  createdAt: parseTimestamp,
  kind: createEnumParser(ITEM_KINDS),
  title: parseText,
  summary: parseText,
  minutes: allowNull(parseDuration),
  prepMinutes: allowNull(parseDuration),
  blockType: createEnumParser(BLOCK_TYPES),
  tags: parseTexts,
  supplies: parseTexts,
  body: parseText,
  blocks: createArrayParser(createObjectParser<TemplateBlock>(PLAN_BLOCK_PARSERS)),
})
