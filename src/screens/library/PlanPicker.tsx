import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import ScreenLayout from '../../components/layout/ScreenLayout'
import ListLibraryItems from '../../components/library/ListLibraryItems'

export default function PlanPicker(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ScreenLayout offlineMessage={t('library.list.offline')} title={t('library.tabs.plan')}>
      <ListLibraryItems
        kind="plan"
        onSelect={(itemId) =>
          navigation.navigate('LibraryItemDetail', { itemId, startsMeeting: true })
        }
      />
    </ScreenLayout>
  )
}
