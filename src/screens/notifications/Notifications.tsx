import { useNavigation } from '@react-navigation/native'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Settings from 'lucide-react-native/icons/settings'
import { useTranslation } from 'react-i18next'

import { useFormatMessageTime } from '../../components/chat/useFormatMessageTime'
import ButtonIcon from '../../components/kit/ButtonIcon'
import ListGrouped from '../../components/kit/ListGrouped'
import PullToRefresh from '../../components/kit/PullToRefresh'
import ScreenLayout from '../../components/layout/ScreenLayout'
import CardNotificationPermission from '../../components/notifications/CardNotificationPermission'
import RowNotification from '../../components/notifications/RowNotification'
import StateNoNotifications from '../../components/notifications/StateNoNotifications'
import { useOpenNotification } from '../../components/notifications/useOpenNotification'
import { groupBy } from '../../domain/collections'
import { convertToLocal } from '../../domain/time/localTime'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import {
  allNotificationsRead,
  selectUnreadNotificationCount,
} from '../../redux/notifications/notificationsSlice'
import { selectTimeZone } from '../../redux/packs/packSelectors'

export default function Notifications(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const openNotification = useOpenNotification()
  const { formatSeparator } = useFormatMessageTime()
  const notifications = useAppSelector((state) => state.notifications.items) ?? []
  const timeZone = useAppSelector(selectTimeZone)
  const unreadCount = useAppSelector(selectUnreadNotificationCount)
  const notificationsByDate = groupBy(
    notifications,
    ({ createdAt }) => convertToLocal(createdAt, timeZone).date,
  )
  const actions = (
    <>
      {unreadCount > 0 && (
        <ButtonIcon
          icon={CheckCheck}
          label={t('notifications.markAllRead')}
          onPress={() => dispatch(allNotificationsRead())}
        />
      )}
      <ButtonIcon
        icon={Settings}
        label={t('notifications.settings.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  )
  return (
    <ScreenLayout
      actions={actions}
      offlineMessage={t('notifications.offline.banner')}
      title={t('notifications.title')}>
      <ListGrouped
        ListEmptyComponent={StateNoNotifications}
        ListHeaderComponent={CardNotificationPermission}
        groups={[...notificationsByDate].map(([date, data]) => ({
          data,
          key: date,
          title: formatSeparator(date),
        }))}
        refreshControl={<PullToRefresh />}
        renderRow={(notification) => (
          <RowNotification
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
      />
    </ScreenLayout>
  )
}
