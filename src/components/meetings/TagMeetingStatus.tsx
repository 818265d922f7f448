import Radio from 'lucide-react-native/icons/radio'
import { useTranslation } from 'react-i18next'

import {
  getMeetingStatus,
  type MeetingStatus,
  type ResolvedMeeting,
} from '../../domain/meetings/meeting'
import type { Tone } from '../../global/theme/colors'
import { useAppSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import Tag from '../kit/Tag'

const STATUS_TONES: Record<MeetingStatus, Tone> = {
  done: 'neutral',
  draft: 'warning',
  published: 'success',
}

type Props = { meeting: ResolvedMeeting }

export default function TagMeetingStatus(props: Props): React.ReactElement {
  const { meeting } = props
  const { t } = useTranslation()
  const isLive = useAppSelector(
    (state) => selectRecord(state, 'meetingRun', meeting.id)?.endedAt === null,
  )
  if (isLive && !meeting.completedAt) {
    return <Tag icon={Radio} label={t('meetings.status.live')} tone="danger" />
  }
  if (meeting.event?.canceledAt) {
    return <Tag label={t('meetings.status.canceled')} tone="danger" />
  }
  const status = getMeetingStatus(meeting)
  return <Tag label={t(`meetings.status.${status}`)} tone={STATUS_TONES[status]} />
}
