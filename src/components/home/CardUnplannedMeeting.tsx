import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { joinDetails } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectMeetings } from '../../redux/meetings/meetingSelectors'
import { useClockFormat } from '../hooks/useClockFormat'
import { useFormatDay } from '../hooks/useFormatDay'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Row from '../kit/Row'
import RowMeetingLink from '../meetings/RowMeetingLink'

type Props = { entry: CalendarEntry }

/** Before the first plan, it also offers a den's year, because the user may lead a den. */
export default function CardUnplannedMeeting(props: Props): React.ReactElement {
  const { id: eventId, isAllDay, startDate, startTime, title } = props.entry
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatDay = useFormatDay()
  const { formatTime } = useClockFormat()
  const hasMeetings = useAppSelector((state) => selectMeetings(state).length > 0)
  const detail = joinDetails(
    formatDay(startDate, startTime),
    !isAllDay && formatTime(startTime),
    t('calendar.plan.emptyTitle'),
  )
  return (
    <Card>
      <RowMeetingLink
        date={startDate}
        detail={detail}
        onPress={() => navigation.navigate('EventDetail', { eventId })}
        title={title}
      />
      <Row flexWrap>
        <ButtonAction
          flexGrow
          isCompact
          label={t('home.noMeeting.planEvent')}
          onPress={() => navigation.navigate('MeetingCreate', { eventId })}
          variant="accent"
        />
        {!hasMeetings && (
          <ButtonAction
            flexGrow
            isCompact
            label={t('home.noMeeting.planYear')}
            onPress={() => navigation.navigate('YearPlanner')}
            variant="tonal"
          />
        )}
      </Row>
    </Card>
  )
}
