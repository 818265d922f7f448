import { useNavigation } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'

import ButtonAction from '../../components/kit/ButtonAction'
import { layoutStyles } from '../../components/kit/layoutStyles'
import ListGap from '../../components/kit/ListGap'
import StateMessage from '../../components/kit/StateMessage'
import ScreenLayout from '../../components/layout/ScreenLayout'
import CardFailure from '../../components/sync/CardFailure'
import { useAppSelector } from '../../redux/hooks'

export default function SyncFailures(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const failures = useAppSelector((state) => state.planning.failures)
  return (
    <ScreenLayout title={t('sync.failuresTitle')}>
      <FlatList
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={
          <StateMessage
            icon={CircleCheck}
            message={t('sync.resolved.message')}
            title={t('sync.resolved.title')}
            tone="success">
            <ButtonAction label={t('common.done')} onPress={navigation.goBack} variant="tonal" />
          </StateMessage>
        }
        contentContainerStyle={layoutStyles.screenContent}
        data={failures}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <CardFailure failure={item} />}
      />
    </ScreenLayout>
  )
}
