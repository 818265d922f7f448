import { type HouseholdDens, listHouseholdDenIds } from '../../domain/dens/householdDens'
import type { ChatUser } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import type { FormatDens } from '../dens/useFormatDens'

export function formatHouseholdDens(dens: HouseholdDens, formatDens: FormatDens): string {
  if (dens === null) {
    return i18n.t('members.dens.notChosen')
  }
  return dens.length === 0 ? i18n.t('members.dens.none') : formatDens(listHouseholdDenIds(dens))
}

export function formatUserName(user: ChatUser | null): string {
  return user?.displayName || i18n.t('chat.unnamedMember')
}
