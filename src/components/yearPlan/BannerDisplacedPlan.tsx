import { useTranslation } from 'react-i18next'

import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { useAppSelector } from '../../redux/hooks'
import { selectDisplacedMeeting } from '../../redux/yearPlan/displacedMeetingSelectors'
import { useToday } from '../hooks/useToday'
import BannerPlanShift from './BannerPlanShift'

/** A plan that is also for `excludedDenId` is not shown. */
type Props = { denId: string; excludedDenId?: string }

/** Shows BannerPlanShift for the den's first plan that needs another date. */
export default function BannerDisplacedPlan(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const today = useToday()
  const meeting = useAppSelector((state) => selectDisplacedMeeting(state, props.denId, today))
  if (!meeting?.event || meeting.event.denIds.some((id) => id === props.excludedDenId)) {
    return null
  }
  const { date, event } = meeting
  const title = joinDetails(
    formatDate(date, 'monthDay'),
    event.canceledAt && t('calendar.canceled'),
  )
  return <BannerPlanShift canSkip event={event} title={title} />
}
