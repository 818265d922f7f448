import { useTranslation } from 'react-i18next'

import {
  getMeetingStatus,
  type MeetingStatus,
  type ResolvedMeeting,
} from '../../domain/meetings/meeting'
import type { Tone } from '../../global/theme/colors'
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
  if (meeting.event?.canceledAt) {
    return <Tag label={t('calendar.canceled')} tone="danger" />
  }
  const status = getMeetingStatus(meeting)
  return <Tag label={t(`meetings.status.${status}`)} tone={STATUS_TONES[status]} />
}
