import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import type { LiveRun } from '../../domain/live/liveRun'
import type { Block } from '../../generated/api'
import { useAppTheme } from '../../global/theme/theme'
import AppText from '../kit/AppText'
import { layoutStyles } from '../kit/layoutStyles'
import { useCountdown } from './useCountdown'

const STROKE_WIDTH = 10
const MIN_RING_SIZE = 140
const MAX_RING_SIZE = 264
const FONT_SIZE_WITHOUT_RING = 52

type Props = { block: Block; run: LiveRun }

/** Fills the height that the other controls leave. Without room for a ring, it shows digits only. */
export default function TimerRing(props: Props): React.ReactElement {
  const { block, run } = props
  const { colors } = useAppTheme()
  const { caption, cueTone, remainingFraction, text } = useCountdown(run, block)
  const [size, setSize] = useState(MAX_RING_SIZE)
  const hasRing = size >= MIN_RING_SIZE
  const radius = (size - STROKE_WIDTH) / 2
  const circumference = 2 * Math.PI * radius
  const arcLength = remainingFraction > 0 ? remainingFraction * circumference : circumference
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH }
  // The digits are sized to the ring, which is already far larger than any system text size.
  const fontSize = hasRing ? size * Math.min(0.28, 1.25 / text.length) : FONT_SIZE_WITHOUT_RING
  return (
    <View
      accessible
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}
      role="timer"
      style={[layoutStyles.center, styles.container]}>
      {hasRing && (
        <Svg aria-hidden height={size} style={styles.ring} width={size}>
          <Circle
            {...circleProps}
            fill={cueTone ? colors[`${cueTone}Tint`] : 'none'}
            stroke={colors.surfaceMuted}
          />
          <Circle
            {...circleProps}
            fill="none"
            stroke={colors[cueTone ?? 'accent']}
            strokeDasharray={[arcLength, circumference]}
            strokeLinecap="round"
          />
        </Svg>
      )}
      <AppText
        allowFontScaling={false}
        color={cueTone}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
        variant="countdown">
        {text}
      </AppText>
      <AppText aria-live="polite" color={cueTone ?? 'textMuted'} variant="detail">
        {caption}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, height: 80, maxHeight: MAX_RING_SIZE },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})
