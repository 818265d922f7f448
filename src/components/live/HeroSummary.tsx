import type { FinishedRun } from '../../domain/live/summary'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { joinDetails } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useClockFormat } from '../hooks/useClockFormat'
import AppText from '../kit/AppText'
import ScreenHero from '../layout/ScreenHero'
import CardMeetingStats from './CardMeetingStats'
import { formatPace, formatRunTimes } from './runDisplay'

type Props = { meeting: ResolvedMeeting; run: FinishedRun }

export default function HeroSummary(props: Props): React.ReactElement {
  const { meeting, run } = props
  const clock = useClockFormat()
  const timeZone = useAppSelector(selectTimeZone)
  return (
    <ScreenHero card={<CardMeetingStats meetingId={meeting.id} run={run} />}>
      <AppText align="center" color="onHeader" role="heading" variant="display">
        {formatPace(run)}
      </AppText>
      <AppText align="center" color="onHeaderMuted" variant="detail">
        {joinDetails(meeting.title, formatRunTimes(run, clock, timeZone))}
      </AppText>
    </ScreenHero>
  )
}
