import { useNavigation } from '@react-navigation/native'
import Play from 'lucide-react-native/icons/play'
import Radio from 'lucide-react-native/icons/radio'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { useAppSelector } from '../../redux/hooks'
import { selectLiveRole } from '../../redux/live/liveSelectors'
import ButtonAction from '../kit/ButtonAction'
import { useMeetingBlocks } from '../meetings/useMeetingBlocks'
import { useStartLive } from './useStartLive'

type Props = { isCompact?: boolean; meeting: ResolvedMeeting; variant?: 'accent' | 'tonal' }

/** Starts the meeting, or opens it if it is already live on this or another phone. */
export default function ButtonStartLive(props: Props): React.ReactElement {
  const { isCompact, meeting, variant = 'accent' } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const startLive = useStartLive(meeting)
  const blocks = useMeetingBlocks(meeting.id)
  const role = useAppSelector((state) => selectLiveRole(state, meeting.id))
  const isLive = role === 'follower' || role === 'runner'

  function openLiveView(): void {
    navigation.navigate('LiveMeeting', { meetingId: meeting.id })
  }

  return (
    <ButtonAction
      flexGrow
      icon={role === 'follower' ? Radio : Play}
      isCompact={isCompact}
      isDisabled={!isLive && blocks.length === 0}
      label={isLive ? t(`live.open.${role}`) : t('live.start.action')}
      onPress={isLive ? openLiveView : startLive}
      variant={variant}
    />
  )
}
