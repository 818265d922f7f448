import { useNavigation } from '@react-navigation/native'
import ListTodo from 'lucide-react-native/icons/list-todo'
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { countUnchecked } from '../../domain/preparation/checklist'
import { joinDetails } from '../../domain/text'
import { addDays } from '../../domain/time/localTime'
import { useClockFormat } from '../hooks/useClockFormat'
import { useFormatDay } from '../hooks/useFormatDay'
import { useToday } from '../hooks/useToday'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Row from '../kit/Row'
import Tag from '../kit/Tag'
import ButtonStartLive from '../live/ButtonStartLive'
import RowMeetingLink from '../meetings/RowMeetingLink'
import { useChecklist } from './useChecklist'

type Props = { meeting: ResolvedMeeting }

/** The gold action is Get ready until the day of the meeting, and then Start live. */
export default function CardDenMeeting(props: Props): React.ReactElement {
  const { meeting } = props
  const { date, id: meetingId, startTime, title } = meeting
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatDay = useFormatDay()
  const { formatTime } = useClockFormat()
  const today = useToday()
  const { steps, supplies } = useChecklist(meeting)
  const isBeforeMeetingDay = today < date
  const dueStepCount = countUnchecked(
    steps.filter(({ daysAhead }) => addDays(date, -daysAhead) <= today),
  )
  const detail = joinDetails(
    formatDay(date, startTime),
    formatTime(startTime),
    supplies.length > 0 && t('preparation.toBring', { count: countUnchecked(supplies) }),
  )
  return (
    <Card>
      <RowMeetingLink
        date={date}
        detail={detail}
        onPress={() => navigation.navigate('MeetingEditor', { meetingId })}
        title={title}
        tone="teal"
      />
      {isBeforeMeetingDay && dueStepCount > 0 && (
        <Row>
          <Tag
            icon={ListTodo}
            label={t('preparation.dueSteps', { count: dueStepCount })}
            tone="warning"
          />
        </Row>
      )}
      <Row flexWrap>
        <ButtonAction
          flexGrow
          icon={ShoppingBasket}
          isCompact
          label={t('preparation.title')}
          onPress={() =>
            navigation.navigate('MeetingEditor', { initialTab: 'getReady', meetingId })
          }
          variant={isBeforeMeetingDay ? 'accent' : 'tonal'}
        />
        <ButtonStartLive
          isCompact
          meeting={meeting}
          variant={isBeforeMeetingDay ? 'tonal' : 'accent'}
        />
      </Row>
    </Card>
  )
}
