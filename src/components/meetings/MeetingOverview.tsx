import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import BarTimeline from '../blocks/BarTimeline'
import { EVENT_TYPE_STYLES } from '../calendar/eventTypeStyles'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import Column from '../kit/Column'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileDate from '../kit/TileDate'
import TagUnsent from '../sync/TagUnsent'
import TagMeetingStatus from './TagMeetingStatus'
import { useMeetingBlocks } from './useMeetingBlocks'

type Props = { detail: string; meeting: ResolvedMeeting }

/** A meeting's date, title, status and timeline, as cards show them. */
export default function MeetingOverview(props: Props): React.ReactElement {
  const { detail, meeting } = props
  const { event } = meeting
  const blocks = useMeetingBlocks(meeting.id)
  const isNarrowScreen = useIsNarrowScreen()
  return (
    <Column>
      <Row gap={12}>
        <TileDate date={meeting.date} tone={event && EVENT_TYPE_STYLES[event.type].tone} />
        <TextPair detail={detail} title={meeting.title} />
        {!isNarrowScreen && <TagMeetingStatus meeting={meeting} />}
      </Row>
      <Row gap={12}>
        <Column flexGrow>
          <BarTimeline blocks={blocks} />
        </Column>
        {isNarrowScreen && <TagMeetingStatus meeting={meeting} />}
      </Row>
      <TagUnsent recordIds={[meeting, ...blocks].map(({ id }) => id)} />
    </Column>
  )
}
