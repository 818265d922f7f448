import type { RestoreEntry } from '../../domain/backup/planRestore'
import { i18n } from '../../global/translations/i18n'

export function formatEntryKind(kind: RestoreEntry['kind'], count: number): string {
  return kind === 'preferences' || kind === 'profile'
    ? i18n.t(`backup.kinds.${kind}`)
    : i18n.t(`records.types.${kind}`, { count })
}
