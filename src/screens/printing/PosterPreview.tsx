import { useTranslation } from 'react-i18next'

import Segments from '../../components/kit/Segments'
import { useLanguageChoice } from '../../components/languages/useLanguageChoice'
import ScreenMissing from '../../components/layout/ScreenMissing'
import { createPosterDocument } from '../../components/printing/posterDocument'
import ScreenPrintPreview from '../../components/printing/ScreenPrintPreview'
import { useServices } from '../../global/services/ServicesContext'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembership } from '../../redux/packs/packSelectors'

export default function PosterPreview(): React.ReactElement {
  const { t } = useTranslation()
  const { appLinkOrigin } = useServices()
  const { inputProps, languages } = useLanguageChoice()
  const membership = useAppSelector(selectActiveMembership)
  if (!membership?.invite) {
    return (
      <ScreenMissing
        message={t('printing.poster.missingMessage')}
        title={t('printing.poster.missingTitle')}
      />
    )
  }
  const { invite, pack } = membership
  return (
    <ScreenPrintPreview
      document={createPosterDocument({ appLinkOrigin, inviteCode: invite.code, pack }, languages)}
      hint={t('printing.poster.notice')}
      segments={<Segments {...inputProps} />}
      title={t('printing.poster.action')}
    />
  )
}
