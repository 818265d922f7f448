import { useNavigation } from '@react-navigation/native'
import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectActiveRun } from '../../redux/live/liveSelectors'
import { startMeeting } from '../../redux/live/liveThunks'
import ButtonAction from '../kit/ButtonAction'
import { useMeetingBlocks } from '../meetings/useMeetingBlocks'
import { useConfirm } from '../sheets/useConfirm'

type Props = { isCompact?: boolean; meeting: ResolvedMeeting }

export default function ButtonStartLive(props: Props): React.ReactElement {
  const { isCompact, meeting } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const blocks = useMeetingBlocks(meeting.id)
  const runningMeetingId = useAppSelector((state) => selectActiveRun(state)?.meetingId)
  const isRunning = runningMeetingId === meeting.id

  function confirmReplacement(): Promise<boolean | undefined> {
    return confirm({
      confirmLabel: t('live.replace.confirm'),
      icon: Play,
      message: t('live.replace.message'),
      title: t('live.replace.title'),
    })
  }

  async function openLiveView(): Promise<void> {
    if (!isRunning) {
      if (runningMeetingId && !(await confirmReplacement())) {
        return
      }
      dispatch(startMeeting(meeting))
    }
    navigation.navigate('LiveMeeting')
  }

  return (
    <ButtonAction
      flexGrow
      icon={Play}
      isCompact={isCompact}
      isDisabled={blocks.length === 0}
      label={t(isRunning ? 'live.resumeLive' : 'live.start')}
      onPress={openLiveView}
      variant="accent"
    />
  )
}
