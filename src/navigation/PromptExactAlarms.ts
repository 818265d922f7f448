import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirm } from '../components/sheets/useConfirm'
import { useServices } from '../global/services/ServicesContext'
import { useAppSelector } from '../redux/hooks'
import { selectActiveRun } from '../redux/live/liveSelectors'

/** Requests exact alarms when a meeting is live, so that its background cues are not delayed. */
export default function PromptExactAlarms(): null {
  const { t } = useTranslation()
  const { exactAlarms } = useServices()
  const confirm = useConfirm()
  const isLive = useAppSelector((state) => selectActiveRun(state) !== undefined)
  const canNotify = useAppSelector((state) => state.notifications.permission === 'granted')
  const confirmRationale = useEffectEvent(() =>
    confirm({
      cancelLabel: t('common.notNow'),
      confirmLabel: t('system.exactAlarms.confirm'),
      icon: AlarmClock,
      message: t('system.exactAlarms.message'),
      title: t('system.exactAlarms.title'),
    }),
  )

  useEffect(() => {
    if (isLive && canNotify) {
      exactAlarms?.requestPermission(() => confirmRationale())
    }
  }, [canNotify, exactAlarms, isLive])

  return null
}
