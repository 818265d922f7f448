import { useTranslation } from 'react-i18next'

import type { Meeting } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { EVENT_TYPE_STYLES } from '../calendar/eventTypeStyles'
import Column from '../kit/Column'
import Row from '../kit/Row'
import Tag from '../kit/Tag'
import TextPair from '../kit/TextPair'
import TileDate from '../kit/TileDate'
import TagUnsent from '../sync/TagUnsent'
import BarTimeline from './BarTimeline'
import TagMeetingStatus from './TagMeetingStatus'
import { useMeetingBlocks } from './useMeetingBlocks'

type Props = { detail: string; meeting: Meeting }

/** A meeting's date, title, status and timeline, as cards show them. */
export default function MeetingOverview(props: Props): React.ReactElement {
  const { detail, meeting } = props
  const { t } = useTranslation()
  const event = useAppSelector((state) => selectRecord(state, 'event', meeting.eventId))
  const blocks = useMeetingBlocks(meeting.id)
  return (
    <Column>
      <Row gap={12}>
        <TileDate date={meeting.date} tone={event && EVENT_TYPE_STYLES[event.type].tone} />
        <TextPair detail={detail} title={meeting.title} />
        {event?.canceledAt ? (
          <Tag label={t('calendar.canceled')} tone="danger" />
        ) : (
          <TagMeetingStatus meeting={meeting} />
        )}
      </Row>
      <BarTimeline blocks={blocks} />
      <TagUnsent recordIds={[meeting, ...blocks].map(({ id }) => id)} />
    </Column>
  )
}
