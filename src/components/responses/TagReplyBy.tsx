import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'

import { calculateReplyByDate } from '../../domain/events/replyByDate'
import { formatDate } from '../../domain/time/formatting'
import { countDaysBetween, WEEK_DAYS } from '../../domain/time/localTime'
import { selectCalendarEvent } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useToday } from '../hooks/useToday'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import Tag from '../kit/Tag'

type Props = { eventId: string }

export default function TagReplyBy(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const today = useToday()
  const timeZone = useAppSelector(selectTimeZone)
  const event = useAppSelector((state) => selectCalendarEvent(state, props.eventId))
  const replyByDate = event && calculateReplyByDate(event, timeZone)
  if (!replyByDate) {
    return null
  }
  const dayCount = countDaysBetween(today, replyByDate)
  const date = formatDate(
    replyByDate,
    Math.abs(dayCount) < WEEK_DAYS ? 'inlineWeekday' : 'monthDay',
  )
  const dateLabel = t(dayCount < 0 ? 'events.replyBy.overdue' : 'events.replyBy.tag', { date })
  return (
    <Row style={layoutStyles.shrink}>
      <Tag
        icon={Clock}
        label={dayCount === 0 ? t('events.replyBy.today') : dateLabel}
        tone="warning"
      />
    </Row>
  )
}
