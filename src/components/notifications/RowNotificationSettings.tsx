import { useNavigation } from '@react-navigation/native'
import Bell from 'lucide-react-native/icons/bell'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

export default function RowNotificationSettings(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isGranted = useAppSelector((state) => state.notifications.permission === 'granted')
  return (
    <RowItem
      detail={t(isGranted ? 'notifications.settings.rowOn' : 'notifications.settings.rowOff')}
      leading={<TileIcon icon={Bell} />}
      onPress={() => navigation.navigate('NotificationSettings')}
      title={t('notifications.title')}
    />
  )
}
