import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import ScreenLayout from '../../components/layout/ScreenLayout'
import ListLibraryItems from '../../components/library/ListLibraryItems'

type Props = StaticScreenProps<{ eventId?: string } | undefined>

export default function PlanPicker(props: Props): React.ReactElement {
  const eventId = props.route.params?.eventId
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ScreenLayout offlineMessage={t('sync.offlineMessages.saved')} title={t('library.tabs.plan')}>
      <ListLibraryItems
        kind="plan"
        onSelect={(itemId) =>
          navigation.navigate('LibraryItemDetail', { eventId, itemId, startsMeeting: true })
        }
      />
    </ScreenLayout>
  )
}
