import type { DatedDen } from '../../domain/dens/denDirectory'
import type { PendingAdmission, Role } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { formatDen } from '../dens/denDisplay'
import { joinNames } from '../members/joinNames'

export function formatRole(role: Role): string {
  return i18n.t(`members.roles.${role}`)
}

/** "Wolf den". A den with a label, or one that has ended, keeps its usual name. */
export function formatDenChannelName(den: DatedDen): string {
  const name = formatDen(den)
  return den.rank && !den.label ? i18n.t('chat.den.name', { name }) : name
}

export function formatAdmissionNames({ memberNames }: PendingAdmission): string {
  return joinNames(memberNames.map((name) => name || i18n.t('chat.unnamedMember')))
}
