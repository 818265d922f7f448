import { StyleSheet } from 'react-native'

import type { LiveRun } from '../../domain/live/liveRun'
import type { Block } from '../../generated/api'
import AppText from '../kit/AppText'
import { useCountdown } from './useCountdown'

type Props = { block: Block; run: LiveRun }

export default function TimerCompact(props: Props): React.ReactElement {
  const { text, tone } = useCountdown(props.run, props.block)
  return (
    <AppText color={tone ?? 'accent'} role="timer" style={styles.digits} variant="display">
      {text}
    </AppText>
  )
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } })
