import {
  allowNull,
  createArrayParser,
  createIntegerParser,
  createObjectParser,
  isObject,
  parseBoolean,
  parseDate,
  parseId,
  parseTime,
  parseTimestamp,
  parseTimeZone,
} from '../backup/valueParsers'
import { DEFAULT_YEAR_START_MONTH } from '../dens/programYear'
import { INTEGER } from '../records/fields'
import type { AnyRecord } from '../records/types'
import { convertToLocal } from '../time/localTime'
import { addLibraryItems } from './addLibraryItems'
import { convertPackNumber } from './migratePackNumbers'
import { migrateSet } from './migrateSet'
import { type MigrationSet, NO_UNSENT_CHANGES, type Values } from './MigrationSet'

const VERSION_1_RECORD_TYPES = [
  'awardItem',
  'block',
  'calendarSource',
  'campout',
  'event',
  'gearItem',
  'meeting',
  'scout',
  'signupSheet',
  'template',
]

const parseRecords = createArrayParser((value): AnyRecord => {
  const values = isObject(value) ? value : {}
  return { ...values, id: parseId(values.id, 'id') }
})

const parseRecordLists = createObjectParser<MigrationSet['records']>(
  Object.fromEntries(VERSION_1_RECORD_TYPES.map((recordType) => [recordType, parseRecords])),
)

/** Checks the fields that the steps calculate with or replace. */
const checkConvertedFields = createObjectParser({
  block: createArrayParser(
    createObjectParser({ actualSeconds: allowNull(createIntegerParser(0, INTEGER.max)) }),
  ),
  event: createArrayParser(
    createObjectParser({ start: parseTimestamp, end: parseTimestamp, isAllDay: parseBoolean }),
  ),
  meeting: createArrayParser(
    createObjectParser({
      eventId: allowNull(parseId),
      date: parseDate,
      startTime: parseTime,
      completedAt: allowNull(parseTimestamp),
    }),
  ),
})

/**
 * Converts the content of a version 1 file, which the caller then validates as version 2. Its sets
 * have no ids, so derived ids start from `ownerId`, the profile that they are restored into.
 */
export function migrateExport(content: Values, ownerId: string): Values {
  const exportedAt = parseTimestamp(content.exportedAt, 'exportedAt')

  function migrateExportedSet(value: unknown, libraryItems: AnyRecord[]): Values {
    const { profile, records } = isObject(value) ? value : ({} as Values)
    const timeZone = parseTimeZone(isObject(profile) && profile.timeZone, 'timeZone')
    checkConvertedFields(records, 'records')
    const set: MigrationSet = {
      ...NO_UNSENT_CHANGES,
      ownerId,
      isReplica: false,
      timeZone,
      referenceDate: convertToLocal(exportedAt, timeZone).date,
      records: parseRecordLists(records, 'records'),
    }
    return {
      profile: {
        ...convertPackNumber(profile as Values),
        yearStartMonth: DEFAULT_YEAR_START_MONTH,
      },
      records: migrateSet(addLibraryItems(set, libraryItems)).records,
    }
  }

  return {
    ...content,
    phone: migrateExportedSet(content.phone, parseRecords(content.libraryItems, 'libraryItems')),
    packs: createArrayParser((value) => migrateExportedSet(value, []))(content.packs, 'packs'),
  }
}
