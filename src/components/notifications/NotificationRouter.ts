import { useNavigationState } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

import { useServices } from '../../global/services/ServicesContext'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { visibleTargetChanged } from '../../redux/notifications/notificationsSlice'
import { getFocusedTargetId } from './targetRoutes'
import { useOpenNotification } from './useOpenNotification'

/** Opens pressed system notifications, and tells the store which target is on screen. */
export default function NotificationRouter(): null {
  const dispatch = useAppDispatch()
  const { localNotifications } = useServices()
  const openNotification = useEffectEvent(useOpenNotification())
  const focusedTargetId = useNavigationState(getFocusedTargetId)
  const isForeground = useAppSelector((state) => state.status.isForeground)

  useEffect(
    () => localNotifications.onPress((link) => openNotification(link)),
    [localNotifications],
  )

  useEffect(() => {
    dispatch(visibleTargetChanged(isForeground ? focusedTargetId : null))
  }, [dispatch, focusedTargetId, isForeground])

  return null
}
