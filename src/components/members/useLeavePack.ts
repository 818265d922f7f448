import { useTranslation } from 'react-i18next'

import type { Pack } from '../../generated/api'
import { useAppStore } from '../../redux/hooks'
import { leavePack } from '../../redux/memberships/packThunks'
import { selectMembership } from '../../redux/packs/packSelectors'
import { sendAfterSync } from '../../redux/sync/sendAfterSync'
import { useConfirmRequest } from '../account/useConfirmRequest'
import { useOpenHomeOrWelcome } from '../hooks/useOpenHomeOrWelcome'
import { MEMBER_ACTION_ICONS } from './memberActionIcons'
import { useLastLeaderGate } from './useLastLeaderGate'

/** Returns a function that applies the last-leader rule, asks, and leaves the pack. */
export function useLeavePack(): (pack: Pack) => Promise<void> {
  const { t } = useTranslation()
  const store = useAppStore()
  const openHomeOrWelcome = useOpenHomeOrWelcome()
  const confirmRequest = useConfirmRequest()
  const requireOtherLeader = useLastLeaderGate()

  function confirmLeaving({ id, number }: Pack): Promise<boolean | undefined> {
    return confirmRequest(sendAfterSync(id, leavePack(id)), {
      ...t('members.questions.leave', { number, returnObjects: true }),
      icon: MEMBER_ACTION_ICONS.leave,
      isDestructive: true,
    })
  }

  return async (pack) => {
    if (!(await requireOtherLeader(pack.id))) {
      return
    }
    const isPackDeleted = !selectMembership(store.getState(), pack.id)
    if (isPackDeleted || (await confirmLeaving(pack))) {
      openHomeOrWelcome()
    }
  }
}
