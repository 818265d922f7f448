import { StackActions, useNavigation } from '@react-navigation/native'
import TimerOff from 'lucide-react-native/icons/timer-off'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import { finishRun } from '../../domain/live/ending'
import type { LiveSession } from '../../domain/live/liveRun'
import { isOverdue } from '../../domain/live/timing'
import { useAppDispatch } from '../../redux/hooks'
import { discardRun } from '../../redux/live/liveThunks'
import { useConfirm } from '../sheets/useConfirm'
import { useFinishOwnRun } from './useFinishOwnRun'
import { useRunClock } from './useRunClock'

type SessionEndings = { discardSession: () => Promise<void>; finishSession: () => void }

/** Also asks the runner, unprompted, when an overdue meeting ended. */
export function useEndRun(session: LiveSession): SessionEndings {
  const { role, run } = session
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const finishOwnRun = useFinishOwnRun()
  const isOwnRunOverdue = useRunClock(session, (now) => role === 'runner' && isOverdue(run, now))
  const askForEnd = useEffectEvent(finishOwnRun)

  useEffect(() => {
    if (isOwnRunOverdue) {
      askForEnd()
    }
  }, [isOwnRunOverdue])

  function finishPractice(): void {
    const params = { run: finishRun(run, Date.now()) }
    navigation.dispatch(StackActions.replace('PracticeSummary', params))
    dispatch(discardRun())
  }

  function confirmDiscard(): Promise<boolean | undefined> {
    return confirm({
      confirmLabel: t('live.discard.confirm'),
      icon: TimerOff,
      isDestructive: true,
      message: t('live.discard.message'),
      title: t('live.discard.title'),
    })
  }

  async function discardSession(): Promise<void> {
    if (role === 'practice' || (await confirmDiscard())) {
      navigation.goBack()
      dispatch(discardRun())
    }
  }

  return { discardSession, finishSession: role === 'practice' ? finishPractice : finishOwnRun }
}
