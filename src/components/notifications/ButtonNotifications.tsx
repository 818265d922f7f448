import { useNavigation } from '@react-navigation/native'
import Bell from 'lucide-react-native/icons/bell'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectUnreadNotificationCount } from '../../redux/notifications/notificationsSlice'
import { selectMemberships } from '../../redux/packs/packSelectors'
import ButtonIcon from '../kit/ButtonIcon'

export default function ButtonNotifications(): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasPack = useAppSelector((state) => selectMemberships(state).length > 0)
  const unreadCount = useAppSelector(selectUnreadNotificationCount)
  if (!hasPack) {
    return null
  }
  return (
    <ButtonIcon
      badgeCount={unreadCount}
      icon={Bell}
      label={t('notifications.bell', { count: unreadCount })}
      onPress={() => navigation.navigate('Notifications')}
    />
  )
}
