import { useTranslation } from 'react-i18next'

import { getMeetingStatus, type MeetingStatus } from '../../domain/meetings/meeting'
import type { Meeting } from '../../generated/api'
import type { Tone } from '../../global/theme/colors'
import { useAppSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import Tag from '../kit/Tag'

const STATUS_TONES: Record<MeetingStatus, Tone> = {
  done: 'neutral',
  draft: 'warning',
  published: 'success',
}

type Props = { meeting: Meeting }

export default function TagMeetingStatus(props: Props): React.ReactElement {
  const { meeting } = props
  const { t } = useTranslation()
  const event = useAppSelector((state) => selectRecord(state, 'event', meeting.eventId))
  if (event?.canceledAt) {
    return <Tag label={t('calendar.canceled')} tone="danger" />
  }
  const status = getMeetingStatus(meeting)
  return <Tag label={t(`meetings.status.${status}`)} tone={STATUS_TONES[status]} />
}
