import { useTranslation } from 'react-i18next'

import { LANGUAGES } from '../../domain/languages/languages'
import { buildFamilyLink, formatInviteCode } from '../../domain/packs/inviteCode'
import type { HouseholdProfile, Membership } from '../../generated/api'
import { useServices } from '../../global/services/ServicesContext'
import { i18n, runInLanguage } from '../../global/translations/i18n'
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
      inviteLink: buildFamilyLink(appLinkOrigin, profile.familyCode, invite?.code),
      number: pack.number,
      pageUrl: profile.pageUrl,
    }
    const versions = [...new Set([profile.language, ...LANGUAGES])].map((language) => ({
      description: t('households.shareHint', { name: profile.name }),
      label: t(`languages.names.${language}`),
      text: runInLanguage(language, () => i18n.t(`households.${kind}.message`, values)),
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
