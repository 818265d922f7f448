import { useNavigation } from '@react-navigation/native'
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt'
import Play from 'lucide-react-native/icons/play'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Timer from 'lucide-react-native/icons/timer'
import { useTranslation } from 'react-i18next'

import type { FinishedRun } from '../../domain/live/summary'
import { isOffSchedule } from '../../domain/live/timing'
import { getPlannedStart, type ResolvedMeeting } from '../../domain/meetings/meeting'
import { formatDate } from '../../domain/time/formatting'
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks'
import { selectFinishedRun, selectLiveRole } from '../../redux/live/liveSelectors'
import { startMeeting } from '../../redux/live/liveThunks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useClockFormat } from '../hooks/useClockFormat'
import { useShowActions } from '../sheets/useShowActions'
import { formatRunTimes } from './runDisplay'
import { useFinishOtherRun } from './useFinishOtherRun'

/** Returns a function that starts `meeting`. It asks first if that may be practice, or a rerun. */
export function useStartLive(meeting: ResolvedMeeting): () => void {
  const meetingId = meeting.id
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const navigation = useNavigation()
  const clock = useClockFormat()
  const showActions = useShowActions()
  const finishOtherRun = useFinishOtherRun()
  const timeZone = useAppSelector(selectTimeZone)
  const isPracticing = useAppSelector((state) => selectLiveRole(state, meetingId) === 'practice')
  const practiceAction = {
    detail: t('live.practice.detail'),
    icon: Timer,
    label: t(isPracticing ? 'live.practice.continue' : 'live.practice.title'),
    onPress: isPracticing ? openLiveView : () => startSession({ isPractice: true }),
  }

  function openLiveView(): void {
    navigation.navigate('LiveMeeting', { meetingId })
  }

  async function startSession(options: { isPractice: boolean }): Promise<void> {
    if (await finishOtherRun()) {
      dispatch(startMeeting(meeting, options))
      openLiveView()
    }
  }

  function offerPractice(): void {
    const start = { date: formatDate(meeting.date), time: clock.formatTime(meeting.startTime) }
    showActions(t('live.start.plannedFor', start), [
      practiceAction,
      {
        detail: t('live.start.realDetail'),
        icon: Play,
        label: t('live.start.real'),
        onPress: () => startSession({ isPractice: false }),
        tone: 'warning',
      },
    ])
  }

  function offerRerun(run: FinishedRun): void {
    showActions(t('live.start.alreadyRun'), [
      {
        detail: formatRunTimes(run, clock, timeZone),
        icon: ChartNoAxesGantt,
        label: t('live.start.showSummary'),
        onPress: () => navigation.navigate('MeetingSummary', { meetingId }),
      },
      practiceAction,
      {
        detail: t('live.start.againDetail'),
        icon: RotateCcw,
        label: t('live.start.again'),
        onPress: () => startSession({ isPractice: false }),
        tone: 'danger',
      },
    ])
  }

  return () => {
    const finishedRun = selectFinishedRun(store.getState(), meetingId)
    if (finishedRun) {
      offerRerun(finishedRun)
    } else if (isPracticing || isOffSchedule(getPlannedStart(meeting, timeZone), Date.now())) {
      offerPractice()
    } else {
      startSession({ isPractice: false })
    }
  }
}
