import { joinDetails } from '../../domain/text'
import type { Channel, ChatUser, Contact, Role } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import type { FormatDens } from '../dens/useFormatDens'
import { formatPosition } from '../members/memberDisplay'

export function formatUserName(user: ChatUser | null): string {
  return user?.displayName || i18n.t('chat.unnamedMember')
}

export function formatRole(role: Role): string {
  return i18n.t(`members.roles.${role}`)
}

export function formatContactDetail(contact: Contact, formatDens: FormatDens): string {
  return joinDetails(
    formatPosition(contact, formatDens) || formatRole(contact.role),
    formatDens(contact.denIds),
  )
}

export function formatChannelName({ kind, name, peer }: Channel): string {
  if (kind === 'announcements') {
    return i18n.t('chat.announcements')
  }
  return kind === 'direct' ? formatUserName(peer) : name
}
