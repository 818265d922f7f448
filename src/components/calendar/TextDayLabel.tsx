import { StyleSheet } from 'react-native'

import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from '../kit/AppText'

// A day is a seventh of the screen wide. The list below the grid repeats its entries at full size.
const MAX_FONT_SCALE = 1.2

/** Text in a day of the month grid. */
export default function TextDayLabel(
  props: React.ComponentProps<typeof AppText>,
): React.ReactElement {
  const isNarrow = useIsNarrowScreen()
  return (
    <AppText
      align="center"
      color="textMuted"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={1}
      variant="label"
      {...props}
      style={[styles.text, isNarrow && styles.narrowText, props.style]}
    />
  )
}

const styles = StyleSheet.create({
  narrowText: { fontSize: 9 },
  text: { fontSize: 11, lineHeight: 15 },
})
