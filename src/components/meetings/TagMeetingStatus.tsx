import { useTranslation } from 'react-i18next'

import { getMeetingStatus, type MeetingStatus } from '../../domain/meetings/meeting'
import type { Meeting } from '../../generated/api'
import type { Tone } from '../../global/theme/colors'
import Tag from '../kit/Tag'

const STATUS_TONES: Record<MeetingStatus, Tone> = {
  done: 'neutral',
  draft: 'warning',
  published: 'success',
}

type Props = { meeting: Meeting }

export default function TagMeetingStatus(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const status = getMeetingStatus(props.meeting)
  return <Tag label={t(`meetings.status.${status}`)} tone={STATUS_TONES[status]} />
}
