import Lock from 'lucide-react-native/icons/lock'
import Send from 'lucide-react-native/icons/send'
import { useTranslation } from 'react-i18next'

import type { Meeting } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { setMeetingPublished } from '../../redux/meetings/meetingThunks'
import BannerNotice from '../kit/BannerNotice'
import ButtonAction from '../kit/ButtonAction'
import ModalSheet from '../sheets/ModalSheet'
import PlanTimeline from './PlanTimeline'
import { useMeetingBlocks } from './useMeetingBlocks'

type Props = { meeting: Meeting; onClose: () => void }

export default function ModalPublish(props: Props): React.ReactElement {
  const { meeting, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const blocks = useMeetingBlocks(meeting.id)

  function publishMeeting(): void {
    dispatch(setMeetingPublished(meeting, true))
    onClose()
  }

  return (
    <ModalSheet
      footer={
        <ButtonAction icon={Send} label={t('meetings.publish.confirm')} onPress={publishMeeting} />
      }
      onDismiss={onClose}
      title={t('meetings.publish.previewTitle')}>
      <BannerNotice icon={Lock} message={t('meetings.publish.privacy')} tone="primary" />
      <PlanTimeline blocks={blocks} startTime={meeting.startTime} />
    </ModalSheet>
  )
}
