import { StackActions, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import type { NotificationLink } from '../../domain/notifications/notificationKinds'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { notificationRead } from '../../redux/notifications/notificationsSlice'
import { loadLinkTarget } from '../../redux/notifications/notificationThunks'
import { selectActivePackId, selectMembership } from '../../redux/packs/packSelectors'
import { packActivated } from '../../redux/packs/packsSlice'
import { getFocusedTargetId, TARGET_ROUTES } from './targetRoutes'

/** Returns a function that marks a notification read and opens its screen, in its pack. */
export function useOpenNotification(): (link: NotificationLink) => Promise<void> {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const store = useAppStore()

  /** Closes the other pack's screens first. Returns false if one stays open for unsaved text. */
  const switchPack = useCallback(
    (packId: string) => {
      if (selectActivePackId(store.getState()) === packId) {
        return true
      }
      navigation.dispatch(StackActions.popTo('Tabs'))
      const hasClosedScreens = navigation.getState()?.index === 0
      if (hasClosedScreens) {
        dispatch(packActivated(packId))
      }
      return hasClosedScreens
    },
    [dispatch, navigation, store],
  )

  const openTarget = useCallback(
    ({ kind, targetId }: NotificationLink) => {
      if (kind === 'other') {
        navigation.navigate('Notifications')
        return
      }
      const { idParam, name } = TARGET_ROUTES[kind]
      const navigationState = navigation.getState()
      if (targetId === null) {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Calendar' }))
      } else if (navigationState && getFocusedTargetId(navigationState) !== targetId) {
        navigation.dispatch(StackActions.push(name, { [idParam]: targetId }))
      }
    },
    [navigation],
  )

  return useCallback(
    async (link) => {
      if (link.kind !== 'event_reminder') {
        dispatch(notificationRead(link.id))
      }
      await dispatch(loadLinkTarget(link))
      if (selectMembership(store.getState(), link.packId) && switchPack(link.packId)) {
        openTarget(link)
      }
    },
    [dispatch, openTarget, store, switchPack],
  )
}
