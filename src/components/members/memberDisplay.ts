import { type HouseholdDens, listHouseholdDenIds } from '../../domain/dens/householdDens'
import { joinDetails } from '../../domain/text'
import type { ChatUser, Member } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import type { FormatDens } from '../dens/useFormatDens'

/** "Treasurer · Wolf den leader", or '' for an adult with neither. */
export function formatPosition(
  { ledDenIds, title }: Pick<Member, 'ledDenIds' | 'title'>,
  formatDens: FormatDens,
): string {
  const dens = formatDens(ledDenIds)
  return joinDetails(title, dens && i18n.t('members.position.denLeader', { dens }))
}

export function formatHouseholdDens(dens: HouseholdDens, formatDens: FormatDens): string {
  if (dens === null) {
    return i18n.t('members.dens.notChosen')
  }
  return dens.length === 0 ? i18n.t('members.dens.none') : formatDens(listHouseholdDenIds(dens))
}

export function formatUserName(user: ChatUser | null): string {
  return user?.displayName || i18n.t('chat.unnamedMember')
}
