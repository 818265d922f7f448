import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'

import { useAppStore } from '../../redux/hooks'
import { selectResponseCounts } from '../../redux/responses/responseSelectors'
import { useConfirm } from '../sheets/useConfirm'

/** Returns a function that asks before deleting events that have RSVPs or claims. */
export function useConfirmEventDeletion(): (eventIds: string[]) => Promise<boolean | undefined> {
  const { t } = useTranslation()
  const store = useAppStore()
  const confirm = useConfirm()
  return async (eventIds) => {
    const { claimCount, rsvpCount } = selectResponseCounts(store.getState(), eventIds)
    if (claimCount + rsvpCount === 0) {
      return true
    }
    const [first, second] = [
      rsvpCount > 0 && t('responses.rsvpCount', { count: rsvpCount }),
      claimCount > 0 && t('responses.claimCount', { count: claimCount }),
    ].filter(Boolean)
    const responses = second ? t('responses.deleteEvent.both', { first, second }) : first
    return confirm({
      cancelLabel: t('calendar.cancel.keep'),
      confirmLabel: t('common.delete'),
      icon: Trash2,
      isDestructive: true,
      message: t('responses.deleteEvent.message', { responses }),
      title: t('responses.deleteEvent.title', { count: eventIds.length }),
    })
  }
}
