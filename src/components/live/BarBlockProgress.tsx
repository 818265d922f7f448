import type { LiveSession } from '../../domain/live/liveRun'
import BarProgress from '../kit/BarProgress'
import { useCountdown } from './useCountdown'

type Props = { session: LiveSession }

export default function BarBlockProgress(props: Props): React.ReactElement {
  const { remainingFraction, tone } = useCountdown(props.session)
  return <BarProgress color={tone ?? 'accent'} fraction={1 - remainingFraction} />
}
