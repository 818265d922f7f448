import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'

import { useAppStore } from '../../redux/hooks'
import { selectOwnRun } from '../../redux/live/liveSelectors'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'
import { useConfirm } from '../sheets/useConfirm'
import { useFinishOwnRun } from './useFinishOwnRun'

/**
 * A phone runs one meeting at a time. Returns a function that offers to finish the one in progress,
 * and resolves to true if another can start.
 */
export function useFinishOtherRun(): () => Promise<boolean> {
  const { t } = useTranslation()
  const store = useAppStore()
  const confirm = useConfirm()
  const finishOwnRun = useFinishOwnRun()

  return async () => {
    const state = store.getState()
    const meeting = selectMeeting(state, selectOwnRun(state)?.meetingId)
    if (!meeting) {
      return true
    }
    const isConfirmed = await confirm({
      confirmLabel: t('live.replace.confirm'),
      icon: Play,
      message: t('live.replace.message', { title: meeting.title }),
      title: t('live.replace.title'),
    })
    return isConfirmed === true && finishOwnRun()
  }
}
