import { StackActions, useNavigation } from '@react-navigation/native'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import { useContext } from 'react'
import { useTranslation } from 'react-i18next'

import {
  isEventChangeKind,
  type NotificationLink,
} from '../../domain/notifications/notificationKinds'
import type { Pack } from '../../generated/api'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { noticeSeen } from '../../redux/notices/noticesSlice'
import { notificationRead } from '../../redux/notifications/notificationsSlice'
import { loadLinkTarget } from '../../redux/notifications/notificationThunks'
import { selectActivePackId, selectMembership } from '../../redux/packs/packSelectors'
import { packActivated } from '../../redux/packs/packsSlice'
import { useConfirm } from '../sheets/useConfirm'
import { HasOpenSheetContext } from '../sheets/useShowSheet'
import { getFocusedTargetId, TARGET_ROUTES } from './targetRoutes'

/** Returns a function that marks a notification read and opens its screen, in its pack. */
export function useOpenNotification(): (link: NotificationLink) => Promise<void> {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const store = useAppStore()
  const confirm = useConfirm()
  const hasOpenSheet = useContext(HasOpenSheetContext)

  function confirmSwitch({ number }: Pack): Promise<boolean | undefined> {
    return confirm({
      cancelLabel: t('notifications.switchPack.cancel'),
      confirmLabel: t('notifications.switchPack.confirm'),
      icon: ArrowLeftRight,
      message: t('notifications.switchPack.message'),
      title: t('notifications.switchPack.title', { number }),
    })
  }

  /** Closes the other pack's sheets and screens. Resolves to false if the user keeps one open. */
  async function switchPack(pack: Pack): Promise<boolean> {
    if (selectActivePackId(store.getState()) === pack.id) {
      return true
    }
    if (hasOpenSheet && !(await confirmSwitch(pack))) {
      return false
    }
    navigation.dispatch(StackActions.popTo('Tabs'))
    const hasClosedScreens = navigation.getState()?.index === 0
    if (hasClosedScreens) {
      dispatch(packActivated(pack.id))
    }
    return hasClosedScreens
  }

  function openTarget({ kind, targetId }: NotificationLink): void {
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
  }

  return async (link) => {
    if (isEventChangeKind(link.kind)) {
      dispatch(noticeSeen({ id: link.id, packId: link.packId }))
    }
    await dispatch(loadLinkTarget(link))
    const membership = selectMembership(store.getState(), link.packId)
    if (membership && (await switchPack(membership.pack))) {
      if (link.kind !== 'event_reminder') {
        dispatch(notificationRead(link.id))
      }
      openTarget(link)
    }
  }
}
