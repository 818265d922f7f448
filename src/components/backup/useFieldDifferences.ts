import type { BackupProfile } from '../../domain/backup/backup'
import { type Conflict, isRecordEntry } from '../../domain/backup/planRestore'
import { listVisibleFields } from '../../domain/records/labels'
import type { Tables } from '../../domain/records/tables'
import { listDifferingFields, pickValues, type Values } from '../../domain/records/values'
import type { Preferences } from '../../domain/settings/preferences'
import { i18n } from '../../global/translations/i18n'
import { useAppSelector } from '../../redux/hooks'
import { useFormatField } from '../records/useFormatField'

type Settings = BackupProfile & Preferences
type FieldDifference = { name: string; label: string; phoneText: string; fileText: string }

/** Formats each differing field that users see. `tables` holds the referenced records. */
export function useFieldDifferences(
  { entry, phoneValue }: Conflict,
  tables: Tables,
): FieldDifference[] {
  const timeZone = useAppSelector((state) => state.settings.localProfile.timeZone)
  const formatField = useFormatField(tables, timeZone)
  const names = listDifferingFields(phoneValue, entry.value)
  if (isRecordEntry(entry)) {
    return listVisibleFields(entry.kind, pickValues(entry.value, names)).map((name) => ({
      name,
      label: i18n.t(`records.fields.${name}`),
      phoneText: formatField(entry.kind, name, phoneValue),
      fileText: formatField(entry.kind, name, entry.value),
    }))
  }
  return (names as (keyof Settings)[]).map((name) => ({
    name,
    label: i18n.t(`backup.settings.${name}`),
    phoneText: formatSetting(name, phoneValue),
    fileText: formatSetting(name, entry.value),
  }))
}

function formatSetting(name: keyof Settings, values: Values): string {
  const settings = values as Settings
  switch (name) {
    case 'appearance':
      return i18n.t(`settings.appearance.${settings.appearance}`)
    case 'yearStartMonth':
      return i18n.t(`dens.yearStart.months.${settings.yearStartMonth}`)
    case 'isCueSoundEnabled':
    case 'isCueVibrationEnabled':
      return i18n.t(settings[name] ? 'records.values.yes' : 'records.values.no')
    default:
      return settings[name] || i18n.t('records.values.empty')
  }
}
