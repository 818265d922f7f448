import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { joinDetails } from '../../domain/text'
import { getEntryTone } from '../calendar/eventTypeStyles'
import { getDateCaption } from '../calendar/getDateCaption'
import { useFormatEntryDetail } from '../calendar/useFormatEntryDetail'
import { useToday } from '../hooks/useToday'
import Row from '../kit/Row'
import Tag from '../kit/Tag'
import TextPair from '../kit/TextPair'
import TileDate from '../kit/TileDate'
import TouchArea from '../kit/TouchArea'

type Props = { entry: CalendarEntry }

export default function RowAttachedEvent(props: Props): React.ReactElement {
  const { entry } = props
  const { id: eventId, isCanceled, location, startDate, title } = entry
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const formatEntryDetail = useFormatEntryDetail()
  const caption = startDate < today ? 'shortMonth' : getDateCaption(startDate, today)
  return (
    <TouchArea onPress={() => navigation.navigate('EventDetail', { eventId })}>
      <Row gap={12}>
        <TileDate caption={caption} date={startDate} tone={getEntryTone(entry)} />
        <TextPair
          detail={isCanceled ? '' : joinDetails(formatEntryDetail(entry), location)}
          title={title}
        />
        {isCanceled && <Tag label={t('calendar.canceled')} tone="danger" />}
      </Row>
    </TouchArea>
  )
}
