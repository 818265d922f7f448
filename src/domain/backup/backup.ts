import type { Pack, RecordType } from '../../generated/api'
import { filterReferencedIds, listReferencedIds, REFERENCES } from '../records/references'
import { type AnyRecord, RECORD_TYPES } from '../records/types'
import type { Preferences } from '../settings/preferences'

export const BACKUP_FORMAT = 'denlight-export'
export const BACKUP_FORMAT_VERSION = 2
export const MAX_BACKUP_MEGABYTES = 50

export type BackupProfile = Pick<Pack, 'name' | 'number' | 'timeZone' | 'yearStartMonth'>
export type BackupRecords = Record<RecordType, readonly AnyRecord[]>

/** The planning records of the exporting phone, or of one pack. */
export type RecordSet = { profile: BackupProfile; records: BackupRecords }

export type Backup = {
  exportedAt: string
  preferences: Preferences
  phone: RecordSet
  packs: RecordSet[]
}

/** Writes `format` first, so that a truncated file is still recognized as an export. */
export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_FORMAT_VERSION, ...backup })
}

export function mapRecordTypes<Value>(
  getValue: (recordType: RecordType) => Value,
): Record<RecordType, Value> {
  const entries = RECORD_TYPES.map((recordType) => [recordType, getValue(recordType)])
  return Object.fromEntries(entries)
}

/** Returns the sets that have records, the exporting phone's first. */
export function listNonEmptySets({ packs, phone }: Backup): RecordSet[] {
  return [phone, ...packs].filter(({ records }) =>
    RECORD_TYPES.some((recordType) => records[recordType].length > 0),
  )
}

/** Treats each referenced record that `records` lacks as deleted. */
export function removeDanglingReferences(records: BackupRecords): BackupRecords {
  const result = { ...records }
  for (const { field, from, onDelete, to } of REFERENCES) {
    const ids = new Set<unknown>(result[to].map(({ id }) => id))
    const hasId = (id: string) => ids.has(id)
    const isResolved = (record: AnyRecord) => listReferencedIds(record[field]).every(hasId)
    result[from] =
      onDelete === 'cascade'
        ? result[from].filter(isResolved)
        : result[from].map((record) =>
            isResolved(record)
              ? record
              : { ...record, [field]: filterReferencedIds(record[field], hasId) },
          )
  }
  return result
}
