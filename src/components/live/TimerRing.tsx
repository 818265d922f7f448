import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import type { LiveSession } from '../../domain/live/liveRun'
import { useAppTheme } from '../../global/theme/theme'
import { TYPOGRAPHY } from '../../global/theme/typography'
import AppText from '../kit/AppText'
import { layoutStyles } from '../kit/layoutStyles'
import { useCountdown } from './useCountdown'

const STROKE_WIDTH = 10
const MIN_DIGITS_HEIGHT = 61
const MIN_RING_SIZE = 140
const MAX_RING_SIZE = 264
const MAX_FONT_SIZE_WITHOUT_RING = 64
// The characters that fit on a 320-point screen at that size.
const MAX_FULL_SIZE_LENGTH = 7

type Props = { session: LiveSession }

/** Fills the height that the other controls leave. Without room for a ring, it shows digits only. */
export default function TimerRing(props: Props): React.ReactElement {
  const { session } = props
  const { colors } = useAppTheme()
  const { caption, remainingFraction, text, tone } = useCountdown(session)
  const [size, setSize] = useState(MAX_RING_SIZE)
  const { fontScale } = useWindowDimensions()
  const hasRing = size >= MIN_RING_SIZE * fontScale
  const radius = (size - STROKE_WIDTH) / 2
  const circumference = 2 * Math.PI * radius
  const arcLength = remainingFraction > 0 ? remainingFraction * circumference : circumference
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH }
  // The digits are sized to the ring, which is already far larger than any system text size.
  const fontSize = hasRing
    ? size * Math.min(0.28, 1.25 / text.length)
    : Math.min(size * 0.65, MAX_FONT_SIZE_WITHOUT_RING) *
      Math.min(1, MAX_FULL_SIZE_LENGTH / text.length)
  return (
    <View
      accessible
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}
      role="timer"
      style={[
        layoutStyles.center,
        styles.container,
        { height: MIN_DIGITS_HEIGHT + TYPOGRAPHY.detail.lineHeight * fontScale },
      ]}>
      {hasRing && (
        <Svg aria-hidden height={size} style={styles.ring} width={size}>
          <Circle
            {...circleProps}
            fill={tone ? colors[`${tone}Tint`] : 'none'}
            stroke={colors.surfaceMuted}
          />
          <Circle
            {...circleProps}
            fill="none"
            stroke={colors[tone ?? 'accent']}
            strokeDasharray={[arcLength, circumference]}
            strokeLinecap="round"
          />
        </Svg>
      )}
      <AppText
        allowFontScaling={false}
        color={tone}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
        variant="countdown">
        {text}
      </AppText>
      <AppText aria-live="polite" color={tone ?? 'textMuted'} variant="detail">
        {caption}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, maxHeight: MAX_RING_SIZE },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})
