import SearchX from 'lucide-react-native/icons/search-x'
import { useTranslation } from 'react-i18next'

import StateMessage from './StateMessage'

type Props = { query: string }

export default function StateNoResults(props: Props): React.ReactElement {
  const { t } = useTranslation()
  return (
    <StateMessage
      icon={SearchX}
      message={t('common.noResults.message', { query: props.query.trim() })}
      title={t('common.noResults.title')}
    />
  )
}
