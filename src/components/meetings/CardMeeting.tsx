import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { calculateTotalMinutes } from '../../domain/meetings/schedule'
import { joinDetails } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectRecordsBy } from '../../redux/planning/planningSelectors'
import { useFormatDens } from '../dens/useFormatDens'
import { useClockFormat } from '../hooks/useClockFormat'
import Card from '../kit/Card'
import { formatDuration } from '../kit/formatDuration'
import MeetingOverview from './MeetingOverview'
import { useMeetingBlocks } from './useMeetingBlocks'

type Props = { meeting: ResolvedMeeting }

export default memo(function CardMeeting(props: Props): React.ReactElement {
  const { meeting } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatTime } = useClockFormat()
  const formatDens = useFormatDens()
  const blocks = useMeetingBlocks(meeting.id)
  const awardCount = useAppSelector(
    (state) => selectRecordsBy(state, 'awardItem', 'meetingId', meeting.id).length,
  )
  const detail = joinDetails(
    formatTime(meeting.startTime),
    blocks.length > 0 && formatDuration(calculateTotalMinutes(blocks)),
    meeting.event && formatDens(meeting.event.denIds, meeting.date),
    awardCount > 0 && t('meetings.awardCount', { count: awardCount }),
  )
  return (
    <Card onPress={() => navigation.navigate('MeetingEditor', { meetingId: meeting.id })}>
      <MeetingOverview detail={detail} meeting={meeting} />
    </Card>
  )
})
