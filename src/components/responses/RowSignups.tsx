import { useNavigation } from '@react-navigation/native'
import HandHelping from 'lucide-react-native/icons/hand-helping'
import { useTranslation } from 'react-i18next'

import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

export default function RowSignups(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <RowItem
      detail={t('responses.signups.menuDetail')}
      leading={<TileIcon icon={HandHelping} tone="orange" />}
      onPress={() => navigation.navigate('LeaderSignups')}
      title={t('responses.signups.title')}
    />
  )
}
