import { useNavigation } from '@react-navigation/native'
import Link from 'lucide-react-native/icons/link'
import { useTranslation } from 'react-i18next'

import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectActiveMembership } from '../../redux/packs/packSelectors'
import { toastDismissed } from '../../redux/toast/toastSlice'
import { useExitGuard } from '../forms/useExitGuard'
import { useShareInvite } from '../packs/useShareInvite'
import { useConfirm } from '../sheets/useConfirm'
import { useConfirmDiscard } from '../sheets/useConfirmDiscard'

/**
 * Intercepts the header button, the back gesture and Android's back button. It asks before
 * discarding an entered name, then offers the pack link if `addedCount` is positive.
 */
export function useRosterExitPrompt(addedCount: number, hasUnsavedName: boolean): void {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const confirmDiscard = useConfirmDiscard()
  const shareInvite = useShareInvite()
  const membership = useAppSelector(selectActiveMembership)

  function confirmSharing(): Promise<boolean | undefined> {
    return confirm({
      cancelLabel: t('common.notNow'),
      confirmLabel: t(membership ? 'packs.invite.shareLink' : 'packs.create.title'),
      icon: Link,
      message: t(membership ? 'scouts.share.message' : 'scouts.share.messageWithoutPack', {
        count: addedCount,
      }),
      title: t('scouts.share.title'),
    })
  }

  function sharePackLink(): void {
    if (membership?.invite) {
      shareInvite(membership.pack, membership.invite)
    } else {
      navigation.navigate('PackCreate')
    }
  }

  useExitGuard(addedCount > 0 || hasUnsavedName, async (action) => {
    // The toast for the last added scout would cover the prompt's button.
    dispatch(toastDismissed())
    if (hasUnsavedName && !(await confirmDiscard())) {
      return
    }
    const shouldShare = addedCount > 0 && (await confirmSharing())
    const isDismissed = shouldShare === undefined
    if (!isDismissed) {
      navigation.dispatch(action)
    }
    if (shouldShare) {
      sharePackLink()
    }
  })
}
