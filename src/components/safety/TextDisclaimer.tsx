import ExternalLink from 'lucide-react-native/icons/external-link'
import { useTranslation } from 'react-i18next'

import { SAFETY_REFERENCE } from '../../domain/safety/safetyReference'
import { formatDate } from '../../domain/time/formatting'
import { useOpenUrl } from '../hooks/useOpenUrl'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import Column from '../kit/Column'

export default function TextDisclaimer(): React.ReactElement {
  const { t } = useTranslation()
  const openUrl = useOpenUrl()
  const { compiledOn, guideUrl } = SAFETY_REFERENCE
  return (
    <Column>
      <AppText color="textMuted" variant="detail">
        {t('safety.about', { date: formatDate(compiledOn, 'monthDayYear') })}
      </AppText>
      <ButtonAction
        label={t('safety.openGuide')}
        onPress={() => openUrl(guideUrl, t('safety.guideFailed'))}
        trailingIcon={ExternalLink}
        variant="tonal"
      />
    </Column>
  )
}
