import { useNavigation } from '@react-navigation/native'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { calculateEndTime } from '../../domain/meetings/schedule'
import { joinDetails } from '../../domain/text'
import { selectPlansForPack } from '../../redux/home/homeSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectLiveRole } from '../../redux/live/liveSelectors'
import { selectIsWholeEvent } from '../../redux/meetings/meetingSelectors'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import { useClockFormat } from '../hooks/useClockFormat'
import { useFormatDay } from '../hooks/useFormatDay'
import { useToday } from '../hooks/useToday'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Row from '../kit/Row'
import TouchArea from '../kit/TouchArea'
import ButtonStartLive from '../live/ButtonStartLive'
import ButtonPublish from '../meetings/ButtonPublish'
import MeetingOverview from '../meetings/MeetingOverview'
import { useMeetingBlocks } from '../meetings/useMeetingBlocks'
import { useShareMeeting } from '../sharing/useShareMeeting'

type Props = { meeting: ResolvedMeeting }

export default function CardNextMeeting(props: Props): React.ReactElement {
  const { meeting } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatTimeRange } = useClockFormat()
  const formatDay = useFormatDay()
  const { previewAgenda } = useShareMeeting()
  const blocks = useMeetingBlocks(meeting.id)
  const { date, startTime } = meeting
  const today = useToday()
  // Such a meeting was created to hold the awards of a pack night without a plan.
  const isEmpty = useAppSelector(
    (state) => blocks.length === 0 && selectIsWholeEvent(state, meeting),
  )
  const plansForPack = useAppSelector((state) => selectPlansForPack(state, today))
  const isPublishDue = useAppSelector(
    (state) =>
      selectActivePackId(state) !== null &&
      !selectLiveRole(state, meeting.id) &&
      !meeting.publishedAt &&
      blocks.length > 0 &&
      date > today,
  )
  const detail = joinDetails(
    formatDay(date, startTime),
    formatTimeRange(startTime, calculateEndTime(startTime, blocks)),
  )
  return (
    <Card>
      <TouchArea onPress={() => navigation.navigate('MeetingEditor', { meetingId: meeting.id })}>
        <MeetingOverview detail={detail} meeting={meeting} />
      </TouchArea>
      {isEmpty && plansForPack && (
        <ButtonAction
          isCompact
          label={t('home.noMeeting.planEvent')}
          onPress={() => navigation.navigate('MeetingCreate', { eventId: meeting.event?.id })}
          variant="accent"
        />
      )}
      {!isEmpty && (
        <Row flexWrap>
          {isPublishDue ? (
            <ButtonPublish meeting={meeting} />
          ) : (
            <ButtonStartLive isCompact meeting={meeting} />
          )}
          <ButtonAction
            flexGrow
            icon={Share}
            isCompact
            label={t('sharing.agenda.title')}
            onPress={() => previewAgenda(meeting)}
            variant="tonal"
          />
        </Row>
      )}
    </Card>
  )
}
