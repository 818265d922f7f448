import { useTranslation } from 'react-i18next'

import { buildInviteLink, formatInviteCode } from '../../domain/packs/inviteCode'
import type { Invite, Pack } from '../../generated/api'
import { useServices } from '../../global/services/ServicesContext'
import { formatPackNumber } from './formatPackName'

export function useShareInvite(): (pack: Pack, invite: Invite) => Promise<void> {
  const { t } = useTranslation()
  const { appLinkOrigin, share } = useServices()
  return (pack, { code }) =>
    share.shareText(
      t('packs.invite.message', {
        code: formatInviteCode(code),
        link: buildInviteLink(appLinkOrigin, code),
        pack: formatPackNumber(pack),
      }),
    )
}
