import ExternalLink from 'lucide-react-native/icons/external-link'
import { useTranslation } from 'react-i18next'

import { type Adventure, ADVENTURE_SOURCE_DATE } from '../../domain/adventures/adventures'
import { formatDate } from '../../domain/time/formatting'
import { useOpenUrl } from '../hooks/useOpenUrl'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'

type Props = { adventure: Adventure }

export default function TextAdventureSource(props: Props): React.ReactElement {
  const { alternative, url } = props.adventure
  const { t } = useTranslation()
  const openUrl = useOpenUrl()
  return (
    <>
      {alternative && <AppText>{t('adventures.alternative', { alternative })}</AppText>}
      <AppText color="textMuted" variant="detail">
        {t('adventures.source', { date: formatDate(ADVENTURE_SOURCE_DATE, 'monthDayYear') })}
      </AppText>
      <ButtonAction
        icon={ExternalLink}
        label={t('adventures.openOfficialPage')}
        onPress={() => openUrl(url, t('adventures.officialPageFailed'))}
        variant="tonal"
      />
    </>
  )
}
