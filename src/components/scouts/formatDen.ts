import { i18n } from '../../global/translations/i18n'

export function formatDen(den: string): string {
  return den || i18n.t('scouts.noDen')
}
