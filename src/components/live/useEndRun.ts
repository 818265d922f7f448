import { StackActions, useNavigation } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import TimerOff from 'lucide-react-native/icons/timer-off'
import { useTranslation } from 'react-i18next'

import type { LiveRun } from '../../domain/live/liveRun'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { useAppDispatch } from '../../redux/hooks'
import { runDiscarded } from '../../redux/live/liveSlice'
import { finishMeeting } from '../../redux/live/liveThunks'
import { useConfirm } from '../sheets/useConfirm'

type RunEndings = { discardRun: () => Promise<void>; finishRun: () => Promise<void> }

export function useEndRun(run: LiveRun, meeting: ResolvedMeeting): RunEndings {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const confirm = useConfirm()

  async function finishRun(): Promise<void> {
    const marksDone =
      !run.isOffSchedule ||
      (await confirm({
        cancelLabel: t('live.offSchedule.practice'),
        confirmLabel: t('live.offSchedule.confirm'),
        icon: CircleCheck,
        message: t('live.offSchedule.message'),
        title: t('live.offSchedule.title'),
      }))
    if (marksDone !== undefined) {
      dispatch(finishMeeting(meeting, { marksDone }))
      navigation.dispatch(StackActions.replace('MeetingSummary', { meetingId: meeting.id }))
    }
  }

  async function discardRun(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t('live.discard.confirm'),
      icon: TimerOff,
      isDestructive: true,
      message: t('live.discard.message'),
      title: t('live.discard.title'),
    })
    if (isConfirmed) {
      navigation.goBack()
      dispatch(runDiscarded())
    }
  }

  return { discardRun, finishRun }
}
