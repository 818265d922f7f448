import type { Backup, RecordSet } from '../../domain/backup/backup'
import { i18n } from '../../global/translations/i18n'
import { formatPackName } from '../packs/formatPackName'

export function formatSetName(backup: Backup, recordSet: RecordSet): string {
  return recordSet === backup.phone
    ? i18n.t('backup.preview.phoneSet')
    : formatPackName(recordSet.profile)
}
