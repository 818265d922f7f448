import { useNavigation } from '@react-navigation/native'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Settings from 'lucide-react-native/icons/settings'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import ButtonIcon from '../../components/kit/ButtonIcon'
import CardSegment from '../../components/kit/CardSegment'
import { layoutStyles } from '../../components/kit/layoutStyles'
import PullToRefresh from '../../components/kit/PullToRefresh'
import ScreenLayout from '../../components/layout/ScreenLayout'
import CardNotificationPermission from '../../components/notifications/CardNotificationPermission'
import RowNotification from '../../components/notifications/RowNotification'
import StateNoNotifications from '../../components/notifications/StateNoNotifications'
import { useOpenNotification } from '../../components/notifications/useOpenNotification'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import {
  allNotificationsRead,
  selectUnreadNotificationCount,
} from '../../redux/notifications/notificationsSlice'

export default function Notifications(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const openNotification = useOpenNotification()
  const notifications = useAppSelector((state) => state.notifications.items) ?? []
  const isGranted = useAppSelector((state) => state.notifications.permission === 'granted')
  const unreadCount = useAppSelector(selectUnreadNotificationCount)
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
      <FlatList
        ListEmptyComponent={StateNoNotifications}
        ListHeaderComponent={isGranted ? undefined : CardNotificationPermission}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={layoutStyles.screenContent}
        data={notifications}
        refreshControl={<PullToRefresh />}
        renderItem={({ index, item }) => (
          <CardSegment isFirst={index === 0} isLast={index === notifications.length - 1}>
            <RowNotification notification={item} onPress={() => openNotification(item)} />
          </CardSegment>
        )}
      />
    </ScreenLayout>
  )
}

const styles = StyleSheet.create({ header: { marginBottom: 12 } })
