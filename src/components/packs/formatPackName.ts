import { joinDetails } from '../../domain/text'
import { i18n } from '../../global/translations/i18n'
import type { PackProfile } from '../../redux/settings/settingsSlice'

/** "Pack 214", or '' for a local profile without a number. */
export function formatPackNumber({ number }: Pick<PackProfile, 'number'>): string {
  return number && i18n.t('packs.packNumber', { number })
}

/** "Pack 214 · Maple Grove" */
export function formatPackName(profile: Pick<PackProfile, 'name' | 'number'>): string {
  return joinDetails(formatPackNumber(profile), profile.name)
}
