import { i18n } from '../../global/translations/i18n'

/** "Chris & Ada", or "Chris, Ada & Sam" */
export function joinNames(names: readonly string[]): string {
  const lastName = names.at(-1) ?? ''
  return names.length > 1
    ? i18n.t('common.nameList', { firstNames: names.slice(0, -1).join(', '), lastName })
    : lastName
}
