import { useTranslation } from 'react-i18next'

import { buildInviteLink, formatInviteCode } from '../../domain/packs/inviteCode'
import type { HouseholdProfile, Membership } from '../../generated/api'
import { ENUM_VALUES } from '../../generated/responseEnums'
import { useServices } from '../../global/services/ServicesContext'
import ModalSharePreview from '../sharing/ModalSharePreview'
import { useShowSheet } from '../sheets/useShowSheet'

type ShareWithHousehold = (kind: 'invitation' | 'page', profile: HouseholdProfile) => void

/** Returns a function that previews a message to a family without the app, in its language. */
export function useShareWithHousehold({ invite, pack }: Membership): ShareWithHousehold {
  const { t } = useTranslation()
  const { appLinkOrigin } = useServices()
  const showSheet = useShowSheet()
  return (kind, profile) => {
    const values = {
      code: formatInviteCode(profile.familyCode),
      inviteLink: invite && buildInviteLink(appLinkOrigin, invite.code),
      number: pack.number,
      pageUrl: profile.pageUrl,
    }
    const versions = [...new Set([profile.language, ...ENUM_VALUES.Language])].map((language) => ({
      description: t('households.shareHint', { name: profile.name }),
      label: t(`households.languages.${language}`),
      text: t(`households.${kind}.messages.${language}`, values),
    }))
    showSheet((close) => (
      <ModalSharePreview
        onClose={close}
        title={t(`households.${kind}.share`)}
        versions={versions}
      />
    ))
  }
}
