import { useNavigation } from '@react-navigation/native'
import Tent from 'lucide-react-native/icons/tent'
import { useTranslation } from 'react-i18next'

import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

export default function RowCampouts(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <RowItem
      detail={t('campouts.menuDetail')}
      leading={<TileIcon icon={Tent} tone="success" />}
      onPress={() => navigation.navigate('Campouts')}
      title={t('campouts.title')}
    />
  )
}
