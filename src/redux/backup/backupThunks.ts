import {
  type Backup,
  type BackupProfile,
  mapRecordTypes,
  MAX_BACKUP_MEGABYTES,
  type RecordSet,
  removeDanglingReferences,
  serializeBackup,
} from '../../domain/backup/backup'
import { BackupError } from '../../domain/backup/BackupError'
import { parseBackup } from '../../domain/backup/parseBackup'
import { listRecords, type Tables } from '../../domain/records/tables'
import { convertToLocal } from '../../domain/time/localTime'
import type { Services } from '../../global/services/Services'
import { readStateSnapshot } from '../persistence/readStateSnapshot'
import { selectPackTables } from '../planning/planningSelectors'
import { undoExpired } from '../planning/planningSlice'
import type { AppThunk, RootState } from '../types'
import { selectExportablePacks, selectPhoneData } from './backupSelectors'

/** Hands the share sheet one file with this phone's own data and the records of `packIds`. */
export function exportBackup(packIds: readonly string[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) => {
    dispatch(undoExpired())
    return shareBackup(services, buildBackup(getState(), packIds))
  }
}

/** Exports whatever is readable of the stored state, when the store cannot be opened. */
export async function exportReadableState(services: Services): Promise<void> {
  const state = await readStateSnapshot(services)
  await shareBackup(services, buildBackup(state, Object.keys(state.planning.replicas)))
}

/** Resolves to undefined if the user cancels the file picker. */
export function pickBackup(): AppThunk<Promise<Backup | undefined>> {
  return async (_dispatch, getState, { services }) => {
    const maxBytes = MAX_BACKUP_MEGABYTES * 1024 * 1024
    const file = await services.filePicker.pickFile({ maxBytes })
    if (file.status === 'tooLarge') {
      throw new BackupError('tooLarge', `The file exceeds ${maxBytes} bytes.`)
    }
    const profileId = getState().settings.localProfile.id
    return file.status === 'picked' ? parseBackup(file.bytes, profileId) : undefined
  }
}

function shareBackup({ locale, share }: Services, backup: Backup): Promise<void> {
  const { date } = convertToLocal(backup.exportedAt, locale.getTimeZone())
  return share.shareFile({
    mimeType: 'application/json',
    name: `denlight-${date}.json`,
    text: serializeBackup(backup),
  })
}

function buildBackup(state: RootState, packIds: readonly string[]): Backup {
  const { preferences, profile, tables } = selectPhoneData(state)
  return {
    exportedAt: new Date().toISOString(),
    preferences,
    phone: buildRecordSet(profile, tables),
    packs: selectExportablePacks(state)
      .filter(({ id }) => packIds.includes(id))
      .map((pack) => buildRecordSet(pack, selectPackTables(state, pack.id))),
  }
}

function buildRecordSet(
  { name, number, timeZone, yearStartMonth }: BackupProfile,
  tables: Tables,
): RecordSet {
  const records = mapRecordTypes((recordType) => listRecords(tables, recordType))
  // An unsent record can reference one that another leader has since deleted.
  return {
    profile: { name, number, timeZone, yearStartMonth },
    records: removeDanglingReferences(records),
  }
}
