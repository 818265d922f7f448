import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import ThemeScope from '../../components/kit/ThemeScope'
import ScreenMissing from '../../components/layout/ScreenMissing'
import LiveRunView from '../../components/live/LiveRunView'
import { useServices } from '../../global/services/ServicesContext'
import { DARK_THEME } from '../../global/theme/theme'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { replaceDeletedBlock } from '../../redux/live/liveThunks'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'
import { requestNotificationPermission } from '../../redux/notifications/notificationThunks'
import { selectRecord } from '../../redux/planning/planningSelectors'

export default function LiveMeeting(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { keepAwake } = useServices()
  const run = useAppSelector((state) => state.live.run)
  const meeting = useAppSelector((state) => selectMeeting(state, run?.meetingId))
  const block = useAppSelector((state) => selectRecord(state, 'block', run?.currentBlockId))

  useEffect(() => {
    keepAwake.setKeepAwake(true)
    return () => keepAwake.setKeepAwake(false)
  }, [keepAwake])

  useEffect(() => {
    // Background cues are notifications. The timer is already running behind the prompt.
    dispatch(requestNotificationPermission())
  }, [dispatch])

  useEffect(() => {
    if (!block) {
      dispatch(replaceDeletedBlock())
    }
  }, [block, dispatch])

  return (
    <ThemeScope theme={DARK_THEME}>
      {run && meeting && block ? (
        <LiveRunView block={block} meeting={meeting} run={run} />
      ) : (
        <ScreenMissing message={t('live.missing.message')} title={t('live.missing.title')} />
      )}
    </ThemeScope>
  )
}
