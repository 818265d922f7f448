import CalendarIcon from 'lucide-react-native/icons/calendar'
import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import type { MeetingDetails } from '../../domain/meetings/meetingDetails'
import { calculateTotalMinutes } from '../../domain/meetings/schedule'
import { joinDetails } from '../../domain/text'
import { formatDate, formatStandaloneDate } from '../../domain/time/formatting'
import { shiftLocalDateTime } from '../../domain/time/localTime'
import { useAppDispatch, useAppSelector, useShallowSelector } from '../../redux/hooks'
import { updateMeetingDetails } from '../../redux/meetings/meetingThunks'
import { selectRecordsBy } from '../../redux/planning/planningSelectors'
import { selectEventHeadcount } from '../../redux/responses/responseSelectors'
import BarTimeline from '../blocks/BarTimeline'
import { useFormatDens } from '../dens/useFormatDens'
import { useClockFormat } from '../hooks/useClockFormat'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import { formatDuration } from '../kit/formatDuration'
import { layoutStyles } from '../kit/layoutStyles'
import { preventValueBreaks } from '../kit/preventValueBreaks'
import Row from '../kit/Row'
import TouchArea from '../kit/TouchArea'
import HeroDetail from '../layout/HeroDetail'
import HeroTitle from '../layout/HeroTitle'
import ScreenHero from '../layout/ScreenHero'
import { useShowSheet } from '../sheets/useShowSheet'
import TagUnsent from '../sync/TagUnsent'
import ModalMeetingDetails from './ModalMeetingDetails'
import TagMeetingStatus from './TagMeetingStatus'
import { useMeetingBlocks } from './useMeetingBlocks'

type Props = { meeting: ResolvedMeeting }

export default function HeroMeeting(props: Props): React.ReactElement {
  const { meeting } = props
  const { t } = useTranslation()
  const formatDens = useFormatDens()
  const dispatch = useAppDispatch()
  const showSheet = useShowSheet()
  const { formatTime } = useClockFormat()
  const blocks = useMeetingBlocks(meeting.id)
  const totalMinutes = calculateTotalMinutes(blocks)
  const awardIds = useShallowSelector((state) =>
    selectRecordsBy(state, 'awardItem', 'meetingId', meeting.id).map(({ id }) => id),
  )
  const { event } = meeting
  const comingCount = useAppSelector(
    (state) => (event && selectEventHeadcount(state, event.id)?.scouts) ?? 0,
  )

  async function editDetails(): Promise<void> {
    const details = await showSheet<MeetingDetails>((close) => (
      <ModalMeetingDetails details={meeting} meeting={meeting} onClose={close} />
    ))
    if (details) {
      dispatch(updateMeetingDetails(meeting, details))
    }
  }

  function formatEnd(): string {
    const end = shiftLocalDateTime({ date: meeting.date, time: meeting.startTime }, totalMinutes)
    const time = preventValueBreaks(formatTime(end.time))
    return end.date === meeting.date
      ? t('meetings.editor.ends', { time })
      : t('meetings.editor.endsOnDay', { time, weekday: formatDate(end.date, 'longWeekday') })
  }

  const totalsCard = (
    <Card isRaised>
      <Row>
        <Row flexWrap style={layoutStyles.grow}>
          <AppText style={layoutStyles.shrink} variant="title">
            {blocks.length > 0 ? formatDuration(totalMinutes) : t('meetings.editor.noBlocks')}
          </AppText>
          {blocks.length > 0 && (
            <AppText color="textMuted" style={layoutStyles.shrink} variant="detail">
              {formatEnd()}
            </AppText>
          )}
        </Row>
        <TagMeetingStatus meeting={meeting} />
      </Row>
      <BarTimeline blocks={blocks} />
      <TagUnsent recordIds={[meeting.id, ...blocks.map(({ id }) => id), ...awardIds]} />
    </Card>
  )
  return (
    <ScreenHero card={totalsCard}>
      <TouchArea accessibilityHint={t('meetings.details.edit')} onPress={editDetails}>
        <HeroTitle title={meeting.title} />
        <HeroDetail
          icon={CalendarIcon}
          text={joinDetails(
            formatStandaloneDate(meeting.date),
            formatTime(meeting.startTime),
            event && (formatDens(event.denIds, meeting.date) || t('calendar.wholePack')),
            event?.location,
            comingCount > 0 && t('meetings.editor.scoutsComing', { count: comingCount }),
          )}
          trailingIcon={Pencil}
        />
      </TouchArea>
    </ScreenHero>
  )
}
