import { useTranslation } from 'react-i18next'

import type { LiveSession } from '../../domain/live/liveRun'
import { selectAwardProgress } from '../../redux/awards/awardSelectors'
import { useShallowSelector } from '../../redux/hooks'
import { useHasLargeText } from '../hooks/useHasLargeText'
import Segments from '../kit/Segments'

export type LiveMode = 'awards' | 'script' | 'timer'

type Props = { onChange: (mode: LiveMode) => void; session: LiveSession; value: LiveMode }

export default function SegmentsLiveMode(props: Props): React.ReactElement {
  const { onChange, session, value } = props
  const { t } = useTranslation()
  const hasLargeText = useHasLargeText()
  const progress = useShallowSelector((state) =>
    selectAwardProgress(state, session.run.meetingId, { isPractice: session.role === 'practice' }),
  )
  const hasAwardsMode = progress.totalCount > 0 || value === 'awards'
  const modes: LiveMode[] = hasAwardsMode ? ['timer', 'script', 'awards'] : ['timer', 'script']

  function formatLabel(mode: LiveMode): string {
    // Large text would clip the count, and "0 of 80" would read "0 of 8".
    return mode === 'awards' && hasLargeText ? t('awards.title') : t(`live.modes.${mode}`, progress)
  }

  return (
    <Segments
      onChange={onChange}
      options={modes.map((mode) => ({ label: formatLabel(mode), value: mode }))}
      value={value}
    />
  )
}
