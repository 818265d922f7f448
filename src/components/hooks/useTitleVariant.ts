import { useWindowDimensions } from 'react-native'

import { SCREEN_GUTTER } from '../../global/theme/metrics'
import { type TextVariant, TYPOGRAPHY } from '../../global/theme/typography'

const LARGE_VARIANTS = ['display', 'headline'] as const
// The heading font's average character width, as a fraction of its font size.
const CHARACTER_WIDTH_RATIO = 0.62

/** Returns the largest heading variant in which `title` is estimated to fit on `lineCount` lines. */
export function useTitleVariant(title: string, lineCount: number): TextVariant {
  const { fontScale, width } = useWindowDimensions()
  const availableWidth = (width - 2 * SCREEN_GUTTER) * lineCount
  const maxFontSize = availableWidth / (title.length * CHARACTER_WIDTH_RATIO * fontScale)
  return LARGE_VARIANTS.find((variant) => TYPOGRAPHY[variant].fontSize <= maxFontSize) ?? 'title'
}
