import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { joinDetails } from '../../domain/text'
import type { PublishedMeeting } from '../../generated/api'
import { selectFeedEvent, selectPlanEnd } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import BarTimeline from '../blocks/BarTimeline'
import { ENTRY_TYPE_STYLES } from '../calendar/eventTypeStyles'
import { useClockFormat } from '../hooks/useClockFormat'
import { useFormatDay } from '../hooks/useFormatDay'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileDate from '../kit/TileDate'

type Props = { meeting: PublishedMeeting }

export default function CardPublishedMeeting(props: Props): React.ReactElement {
  const { blocks, date, eventId, id, startTime, title } = props.meeting
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatTimeRange } = useClockFormat()
  const formatDay = useFormatDay()
  const endTime = useAppSelector((state) => selectPlanEnd(state, props.meeting))
  const eventType = useAppSelector((state) => selectFeedEvent(state, eventId)?.type)
  const timeRange = formatTimeRange(startTime, endTime)
  return (
    <Card onPress={() => navigation.navigate('PublishedPlan', { meetingId: id })}>
      <Row gap={12}>
        <TileDate date={date} tone={eventType && ENTRY_TYPE_STYLES[eventType].tone} />
        <TextPair detail={joinDetails(formatDay(date, startTime), timeRange)} title={title} />
      </Row>
      <BarTimeline blocks={blocks} />
      <AppText align="right" color="primary" variant="control">
        {t('family.seePlan', { count: 1 })}
      </AppText>
    </Card>
  )
}
