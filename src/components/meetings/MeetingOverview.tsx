import type { Meeting } from '../../generated/api'
import type { Tone } from '../../global/theme/colors'
import Column from '../kit/Column'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileDate from '../kit/TileDate'
import TagUnsent from '../sync/TagUnsent'
import BarTimeline from './BarTimeline'
import TagMeetingStatus from './TagMeetingStatus'
import { useMeetingBlocks } from './useMeetingBlocks'

type Props = { detail: string; meeting: Meeting; tone?: Tone }

/** A meeting's date, title, status and timeline, as cards show them. */
export default function MeetingOverview(props: Props): React.ReactElement {
  const { detail, meeting, tone } = props
  const blocks = useMeetingBlocks(meeting.id)
  return (
    <Column>
      <Row gap={12}>
        <TileDate date={meeting.date} tone={tone} />
        <TextPair detail={detail} title={meeting.title} />
        <TagMeetingStatus meeting={meeting} />
      </Row>
      <BarTimeline blocks={blocks} />
      <TagUnsent recordIds={[meeting, ...blocks].map(({ id }) => id)} />
    </Column>
  )
}
