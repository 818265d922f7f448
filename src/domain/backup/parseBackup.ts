import isEqual from 'fast-deep-equal'

import { YEAR_START_MONTHS } from '../dens/programYear'
import { migrateExport } from '../migrations/migrateExport'
import type { AnyRecord } from '../records/types'
import { APPEARANCES, type Preferences } from '../settings/preferences'
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type BackupRecords,
  mapRecordTypes,
  type RecordSet,
  removeDanglingReferences,
} from './backup'
import { BackupError } from './BackupError'
import { RECORD_PARSERS } from './recordParsers'
import {
  createArrayParser,
  createEnumParser,
  createIntegerParser,
  createObjectParser,
  isObject,
  parseBoolean,
  parseText,
  parseTimestamp,
  parseTimeZone,
} from './valueParsers'

const parseVersion = createIntegerParser(1, Infinity)

const parseRecordSet = createObjectParser<RecordSet>({
  profile: createObjectParser({
    name: parseText,
    number: parseText,
    timeZone: parseTimeZone,
    yearStartMonth: createEnumParser(YEAR_START_MONTHS),
  }),
  records: createObjectParser<BackupRecords>(
    mapRecordTypes((recordType) => createArrayParser<AnyRecord>(RECORD_PARSERS[recordType])),
    (records) =>
      Object.values(records).every(hasUniqueIds) &&
      isEqual(removeDanglingReferences(records), records),
  ),
})

const parseContent = createObjectParser<Backup>({
  exportedAt: parseTimestamp,
  preferences: createObjectParser<Preferences>({
    appearance: createEnumParser(APPEARANCES),
    isCueSoundEnabled: parseBoolean,
    isCueVibrationEnabled: parseBoolean,
  }),
  phone: parseRecordSet,
  packs: createArrayParser(parseRecordSet),
})

/**
 * Validates every field and reference of an export file, or throws a BackupError. `profileId` is
 * the local profile that it will be restored into.
 */
export function parseBackup(bytes: Uint8Array, profileId: string): Backup {
  const content = parseJson(new TextDecoder().decode(bytes))
  if (!isObject(content) || content.format !== BACKUP_FORMAT) {
    throw new BackupError('notBackup', `Field format is not ${BACKUP_FORMAT}.`)
  }
  const version = parseVersion(content.version, 'version')
  if (version > BACKUP_FORMAT_VERSION) {
    throw new BackupError('newerVersion', `Version ${version} exceeds ${BACKUP_FORMAT_VERSION}.`)
  }
  return parseContent(version === 1 ? migrateContent(content, profileId) : content, 'backup')
}

function migrateContent(content: Record<string, unknown>, profileId: string): unknown {
  try {
    return migrateExport(content, profileId)
  } catch (error) {
    // The steps run before validation, so a value of the wrong type can make one throw.
    throw new BackupError('corrupt', `The content cannot be migrated: ${error}`)
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    const code = text.includes(BACKUP_FORMAT) ? 'corrupt' : 'notBackup'
    throw new BackupError(code, 'The file is not valid JSON.')
  }
}

function hasUniqueIds(records: readonly { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size === records.length
}
