import Mail from 'lucide-react-native/icons/mail'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../global/services/ServicesContext'
import { useAppSelector } from '../../redux/hooks'
import { selectLanguage } from '../../redux/settings/settingsSlice'
import { useOpenUrl } from '../hooks/useOpenUrl'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

/** The operator's name and address are server settings, so they are read from the server's page. */
export default function RowOperatorContact(): React.ReactElement {
  const { t } = useTranslation()
  const { apiBaseUrl } = useServices()
  const openUrl = useOpenUrl()
  const language = useAppSelector(selectLanguage)
  const url = `${apiBaseUrl}/privacy?lang=${language}#contact`
  return (
    <RowItem
      detail={t('settings.about.contactDetail')}
      leading={<TileIcon icon={Mail} tone="teal" />}
      onPress={() => openUrl(url, t('settings.about.contactFailed', { url }))}
      title={t('settings.about.contact')}
    />
  )
}
