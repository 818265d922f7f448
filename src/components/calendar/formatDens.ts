import { i18n } from '../../global/translations/i18n'

/** "Wolf, Bear", or "Whole pack" for an empty list. */
export function formatDens(dens: readonly string[]): string {
  return dens.join(', ') || i18n.t('calendar.wholePack')
}
