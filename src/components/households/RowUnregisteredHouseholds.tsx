import { useNavigation } from '@react-navigation/native'
import House from 'lucide-react-native/icons/house'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectUnregisteredHouseholds } from '../../redux/households/householdSelectors'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

/** The Pack tab's link to the families without the app. */
export default function RowUnregisteredHouseholds(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const count = useAppSelector((state) => selectUnregisteredHouseholds(state).length)
  return (
    <RowItem
      detail={t('households.count', { count })}
      leading={<TileIcon icon={House} tone="success" />}
      onPress={() => navigation.navigate('UnregisteredHouseholds')}
      title={t('households.title')}
    />
  )
}
