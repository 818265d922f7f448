import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../global/services/ServicesContext'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { requestNotificationPermission } from '../../redux/notifications/notificationThunks'
import ButtonAction from '../kit/ButtonAction'
import CardPrompt from '../kit/CardPrompt'

/** Offers to turn system notifications on. It renders nothing once they are allowed. */
export default function CardNotificationPermission(): React.ReactElement | null {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { notificationPermission } = useServices()
  const permission = useAppSelector((state) => state.notifications.permission)
  if (permission === 'granted') {
    return null
  }
  return (
    <CardPrompt
      icon={BellOff}
      message={t('notifications.permission.message')}
      title={t('notifications.permission.title')}>
      <ButtonAction
        flexGrow
        isCompact
        label={t(`notifications.permission.actions.${permission}`)}
        onPress={
          permission === 'denied'
            ? notificationPermission.openSettings
            : () => dispatch(requestNotificationPermission())
        }
        variant="tonal"
      />
    </CardPrompt>
  )
}
