import { StyleSheet } from 'react-native'

import type { LiveSession } from '../../domain/live/liveRun'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from '../kit/AppText'
import { useCountdown } from './useCountdown'

type Props = { session: LiveSession }

export default function TimerCompact(props: Props): React.ReactElement {
  const { text, tone } = useCountdown(props.session)
  const variant = useIsNarrowScreen() ? 'display' : 'brand'
  return (
    <AppText color={tone ?? 'accent'} role="timer" style={styles.digits} variant={variant}>
      {text}
    </AppText>
  )
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } })
