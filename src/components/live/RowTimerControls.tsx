import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { useTranslation } from 'react-i18next'

import {
  addBlockMinutes,
  listLaterBlocks,
  type LiveSession,
  skipBlock,
} from '../../domain/live/liveRun'
import { useAppDispatch } from '../../redux/hooks'
import { updateRun } from '../../redux/live/liveThunks'
import { formatDuration } from '../kit/formatDuration'
import Row from '../kit/Row'
import ButtonLiveControl from './ButtonLiveControl'

type Props = { session: LiveSession }

export default function RowTimerControls(props: Props): React.ReactElement {
  const { session } = props
  const { currentBlock } = session
  const { isPaused } = session.run
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  return (
    <Row flexWrap>
      <ButtonLiveControl
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'live.resume' : 'live.pause')}
        onPress={() => dispatch(updateRun((run) => ({ ...run, isPaused: !isPaused })))}
      />
      <ButtonLiveControl
        accessibilityLabel={t('live.addMinuteLabel')}
        icon={Plus}
        isRepeatable
        label={formatDuration(1)}
        onPress={() => dispatch(updateRun((run) => addBlockMinutes(run, currentBlock, 1)))}
      />
      {listLaterBlocks(session.run).length > 0 && (
        <ButtonLiveControl
          icon={SkipForward}
          label={t('live.skip')}
          onPress={() => dispatch(updateRun((run) => skipBlock(run, currentBlock.id)))}
        />
      )}
    </Row>
  )
}
