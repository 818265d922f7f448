import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectMeetings } from '../../redux/meetings/meetingSelectors'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import ButtonAction from '../kit/ButtonAction'
import StateLoading from '../kit/StateLoading'
import StateMessage from '../kit/StateMessage'
import { useIsDownloadingPack } from '../sync/useIsDownloadingPack'
import { useCreateMeeting } from './useCreateMeeting'

export default function StateNoMeetings(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const createMeeting = useCreateMeeting()
  const hasPack = useAppSelector((state) => selectActivePackId(state) !== null)
  const hasMeetings = useAppSelector((state) => selectMeetings(state).length > 0)
  const isLoading = useIsDownloadingPack()
  if (isLoading) {
    return <StateLoading />
  }
  return (
    <StateMessage
      icon={ClipboardList}
      message={t(hasPack ? 'meetings.empty.packMessage' : 'meetings.empty.localMessage')}
      title={t(hasMeetings ? 'meetings.empty.nextTitle' : 'meetings.empty.firstTitle')}>
      <ButtonAction
        label={t('meetings.new.template')}
        onPress={() => navigation.navigate('MeetingCreate')}
      />
      <ButtonAction
        label={t('library.fromPlan')}
        onPress={() => navigation.navigate('PlanPicker')}
        variant="tonal"
      />
      <ButtonAction
        label={t('meetings.new.blank')}
        onPress={() => createMeeting()}
        variant="plain"
      />
    </StateMessage>
  )
}
