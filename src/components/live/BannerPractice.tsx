import { useTranslation } from 'react-i18next'

import type { LiveSession } from '../../domain/live/liveRun'
import { isOffSchedule } from '../../domain/live/timing'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectFinishedRun } from '../../redux/live/liveSelectors'
import { startMeeting } from '../../redux/live/liveThunks'
import BannerNotice from '../kit/BannerNotice'
import { useRunClock } from './useRunClock'

type Props = { session: LiveSession }

/** Offers the real start once the meeting's time is near. */
export default function BannerPractice(props: Props): React.ReactElement {
  const { session } = props
  const { meetingId, plannedStartAt } = session.run
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const hasRun = useAppSelector((state) => selectFinishedRun(state, meetingId) !== undefined)
  const isDue = useRunClock(session, (now) => !hasRun && !isOffSchedule(plannedStartAt, now))
  const startAction = {
    label: t('live.practice.startReal'),
    onPress: () => dispatch(startMeeting({ id: meetingId })),
  }
  return (
    <BannerNotice
      action={isDue ? startAction : undefined}
      message={t('live.practice.notice')}
      tone={isDue ? 'warning' : 'neutral'}
    />
  )
}
