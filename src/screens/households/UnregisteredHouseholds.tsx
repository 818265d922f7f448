import { useNavigation } from '@react-navigation/native'
import House from 'lucide-react-native/icons/house'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useTranslation } from 'react-i18next'

import { useFormatDens } from '../../components/dens/useFormatDens'
import StateNotDownloaded from '../../components/home/StateNotDownloaded'
import { useHouseholdForm } from '../../components/households/useHouseholdForm'
import ButtonAction from '../../components/kit/ButtonAction'
import ListGrouped from '../../components/kit/ListGrouped'
import PullToRefresh from '../../components/kit/PullToRefresh'
import RowItem from '../../components/kit/RowItem'
import StateMessage from '../../components/kit/StateMessage'
import TileInitials from '../../components/kit/TileInitials'
import ScreenLayout from '../../components/layout/ScreenLayout'
import { formatHouseholdDens } from '../../components/members/memberDisplay'
import { useAppSelector } from '../../redux/hooks'
import { selectUnregisteredHouseholds } from '../../redux/households/householdSelectors'
import { selectPackResponses } from '../../redux/responses/responseSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'

export default function UnregisteredHouseholds(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatDens = useFormatDens()
  const { addHousehold } = useHouseholdForm()
  const households = useAppSelector(selectUnregisteredHouseholds)
  const isDownloaded = useAppSelector((state) => selectPackResponses(state) !== undefined)
  const isOffline = useAppSelector(selectIsOffline)

  function openHousehold(householdId: string | undefined): void {
    if (householdId) {
      navigation.navigate('HouseholdDetail', { householdId })
    }
  }

  return (
    <ScreenLayout
      footer={
        <ButtonAction
          flexGrow
          icon={UserPlus}
          isDisabled={isOffline}
          label={t('households.add')}
          onPress={async () => openHousehold(await addHousehold())}
        />
      }
      offlineMessage={t('members.offline')}
      title={t('households.notOnApp')}>
      <ListGrouped
        ListEmptyComponent={
          isDownloaded ? (
            <StateMessage
              icon={House}
              message={t('households.empty.message')}
              title={t('households.empty.title')}
            />
          ) : (
            <StateNotDownloaded />
          )
        }
        groups={[
          {
            data: households,
            key: 'all',
            title: t('households.count', { count: households.length }),
          },
        ]}
        refreshControl={<PullToRefresh />}
        renderRow={({ dens, id, profile }) => (
          <RowItem
            detail={formatHouseholdDens(dens, formatDens)}
            leading={<TileInitials name={profile.name} />}
            onPress={() => openHousehold(id)}
            title={profile.name}
          />
        )}
      />
    </ScreenLayout>
  )
}
