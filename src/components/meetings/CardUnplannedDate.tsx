import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { joinDetails } from '../../domain/text'
import { useFormatDens } from '../dens/useFormatDens'
import { useClockFormat } from '../hooks/useClockFormat'
import Card from '../kit/Card'
import Row from '../kit/Row'
import Tag from '../kit/Tag'
import TextPair from '../kit/TextPair'
import TileDate from '../kit/TileDate'

type Props = { entry: CalendarEntry }

export default function CardUnplannedDate(props: Props): React.ReactElement {
  const { denIds, id: eventId, isAllDay, startDate, startTime, title } = props.entry
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatDens = useFormatDens()
  const { formatTime } = useClockFormat()
  const detail = joinDetails(!isAllDay && formatTime(startTime), formatDens(denIds, startDate))
  return (
    <Card onPress={() => navigation.navigate('MeetingCreate', { eventId })}>
      <Row gap={12}>
        <TileDate date={startDate} tone="neutral" />
        <TextPair
          detail={detail}
          title={title}
          trailing={<Tag label={t('yearPlan.picker.noPlan')} tone="warning" />}
        />
      </Row>
    </Card>
  )
}
