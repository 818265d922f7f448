import isEqual from 'fast-deep-equal'

import type { RecordType } from '../../generated/api'
import { mergeIntoAddedDens } from '../dens/denMerges'
import { getRecord, listRecords, type Tables, updateTables } from '../records/tables'
import { type AnyRecord, RECORD_TYPES } from '../records/types'
import { DEFAULT_PREFERENCES, type Preferences } from '../settings/preferences'
import { type Backup, type BackupProfile, listNonEmptySets, type RecordSet } from './backup'

type RecordEntry = { kind: RecordType; value: AnyRecord }

/** One value of a file that a restore can write. */
export type RestoreEntry =
  | RecordEntry
  | { kind: 'preferences'; value: Preferences }
  | { kind: 'profile'; value: BackupProfile }

export type Conflict = { key: string; entry: RestoreEntry; phoneValue: Record<string, unknown> }

type RestorePlan = {
  /** Entries that the phone lacks. */
  additions: RestoreEntry[]
  /** Records have no timestamps, so only the user can tell which version is newer. */
  conflicts: Conflict[]
}

export type PhoneData = {
  preferences: Preferences
  profile: BackupProfile
  tables: Tables
}

/** Compares one of a file's record sets, and the rest of the file, with this phone's own data. */
export function planRestore(backup: Backup, recordSet: RecordSet, phone: PhoneData): RestorePlan {
  const plan: RestorePlan = { additions: [], conflicts: [] }
  for (const entry of listEntries(backup, recordSet)) {
    const phoneValue = getPhoneValue(entry, phone)
    if (isEqual(phoneValue, entry.value)) {
      continue
    }
    if (!phoneValue || replacesOnlyDefaults(entry, phone)) {
      plan.additions.push(entry)
    } else {
      plan.conflicts.push({ key: `${entry.kind}:${phoneValue.id ?? ''}`, entry, phoneValue })
    }
  }
  return plan
}

/** Returns the sets of `backup` that hold a record which `tables` lacks. */
export function listUnrestoredSets(backup: Backup, tables: Tables): RecordSet[] {
  return listNonEmptySets(backup).filter(({ records }) =>
    RECORD_TYPES.some((type) => records[type].some(({ id }) => !getRecord(tables, type, id))),
  )
}

/**
 * Returns `tables` with the planning records among `entries` added or replaced.
 * A den of the phone is merged into a restored den with its name.
 */
export function restoreRecords(tables: Tables, entries: readonly RestoreEntry[]): Tables {
  const restoredTables = updateTables(tables, (writer) =>
    entries.filter(isRecordEntry).forEach(({ kind, value }) => writer.putRecord(kind, value)),
  )
  return mergeIntoAddedDens(restoredTables, listRecords(tables, 'den'))
}

export function isRecordEntry(entry: RestoreEntry): entry is RecordEntry {
  return RECORD_TYPES.includes(entry.kind as RecordType)
}

function listEntries(backup: Backup, { profile, records }: RecordSet): RestoreEntry[] {
  return [
    ...RECORD_TYPES.flatMap((kind) => records[kind].map((value) => ({ kind, value }))),
    { kind: 'profile', value: profile },
    { kind: 'preferences', value: backup.preferences },
  ]
}

function getPhoneValue(entry: RestoreEntry, phone: PhoneData): Record<string, unknown> | undefined {
  switch (entry.kind) {
    case 'preferences':
    case 'profile':
      return phone[entry.kind]
    default:
      return getRecord(phone.tables, entry.kind, entry.value.id)
  }
}

function replacesOnlyDefaults(entry: RestoreEntry, phone: PhoneData): boolean {
  if (entry.kind === 'profile') {
    const { name, number, timeZone } = phone.profile
    const shiftsEventTimes =
      timeZone !== entry.value.timeZone && listRecords(phone.tables, 'event').length > 0
    return name === '' && number === '' && !shiftsEventTimes
  }
  return entry.kind === 'preferences' && isEqual(phone.preferences, DEFAULT_PREFERENCES)
}
