import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectMeetings } from '../../redux/meetings/meetingSelectors'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import ButtonAction from '../kit/ButtonAction'
import StateLoading from '../kit/StateLoading'
import StateMessage from '../kit/StateMessage'
import { useIsDownloadingPack } from '../sync/useIsDownloadingPack'
import { useNewMeetingActions } from './useNewMeetingActions'

const BUTTON_VARIANTS = ['primary', 'tonal', 'plain'] as const

export default function StateNoMeetings(): React.ReactElement {
  const { t } = useTranslation()
  const actions = useNewMeetingActions()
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
      {actions.map(({ label, onPress }, index) => (
        <ButtonAction
          key={label}
          label={label}
          onPress={onPress}
          variant={BUTTON_VARIANTS[index]}
        />
      ))}
    </StateMessage>
  )
}
