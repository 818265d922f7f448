import SearchX from 'lucide-react-native/icons/search-x'
import { useTranslation } from 'react-i18next'

import ButtonAction from '../kit/ButtonAction'
import StateMessage from '../kit/StateMessage'
import { useOpenSection } from './useOpenSection'

export default function StateNoSections(): React.ReactElement {
  const { t } = useTranslation()
  const openSection = useOpenSection()
  return (
    <StateMessage
      icon={SearchX}
      message={t('safety.noResults.message')}
      title={t('common.noResults.title')}>
      <ButtonAction
        label={t('safety.noResults.action')}
        onPress={() => openSection('other-emergency')}
        variant="tonal"
      />
    </StateMessage>
  )
}
