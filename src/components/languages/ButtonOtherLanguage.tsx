import Globe from 'lucide-react-native/icons/globe'
import { useTranslation } from 'react-i18next'

import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { languagePreferenceChanged, selectLanguage } from '../../redux/settings/settingsSlice'
import ButtonLink from '../kit/ButtonLink'

/** Names the other language in that language, so that its speakers recognize it. */
export default function ButtonOtherLanguage(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const otherLanguage = useAppSelector(selectLanguage) === 'en' ? 'es' : 'en'
  return (
    <ButtonLink
      color="onHeader"
      icon={Globe}
      label={t(`languages.names.${otherLanguage}`)}
      onPress={() => dispatch(languagePreferenceChanged(otherLanguage))}
    />
  )
}
