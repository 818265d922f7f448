import { useTranslation } from 'react-i18next'

import type { LiveSession } from '../../domain/live/liveRun'
import { selectAwardProgress } from '../../redux/awards/awardSelectors'
import { useShallowSelector } from '../../redux/hooks'
import Segments from '../kit/Segments'

export type LiveMode = 'awards' | 'script' | 'timer'

type Props = { onChange: (mode: LiveMode) => void; session: LiveSession; value: LiveMode }

export default function SegmentsLiveMode(props: Props): React.ReactElement {
  const { onChange, session, value } = props
  const { t } = useTranslation()
  const progress = useShallowSelector((state) =>
    selectAwardProgress(state, session.run.meetingId, { isPractice: session.role === 'practice' }),
  )
  const hasAwardsMode = progress.totalCount > 0 || value === 'awards'
  const modes: LiveMode[] = hasAwardsMode ? ['timer', 'script', 'awards'] : ['timer', 'script']
  return (
    <Segments
      onChange={onChange}
      options={modes.map((mode) => ({ label: t(`live.modes.${mode}`, progress), value: mode }))}
      value={value}
    />
  )
}
