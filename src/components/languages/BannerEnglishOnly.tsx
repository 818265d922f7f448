import Globe from 'lucide-react-native/icons/globe'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectLanguage } from '../../redux/settings/settingsSlice'
import BannerNotice from '../kit/BannerNotice'

type Props = { content: 'library' | 'safety' }

/** Says that built-in content is not translated. It renders nothing in English. */
export default function BannerEnglishOnly(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const language = useAppSelector(selectLanguage)
  return language === 'en' ? null : (
    <BannerNotice
      icon={Globe}
      message={t(`languages.englishOnly.${props.content}`)}
      tone="primary"
    />
  )
}
