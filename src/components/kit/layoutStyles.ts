import { StyleSheet } from 'react-native'

import { SCREEN_GUTTER } from '../../global/theme/metrics'

export const CONTENT_TOP_PADDING = 16

export const layoutStyles = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  /** The contentContainerStyle of a screen's list or scroll view. */
  screenContent: {
    flexGrow: 1,
    paddingBottom: 24,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: CONTENT_TOP_PADDING,
  },
  /** Added to screenContent, so that the last row scrolls clear of a floating button. */
  floatingButtonClearance: { paddingBottom: 96 },
})
