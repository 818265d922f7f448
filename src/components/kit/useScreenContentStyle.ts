import { createContext, useContext } from 'react'
import type { ViewStyle } from 'react-native'

import { SCREEN_GUTTER } from '../../global/theme/metrics'
import { CONTENT_TOP_PADDING } from './layoutStyles'

/** The height of the system's home bar where it overlaps a screen's content, and otherwise 0. */
export const ContentInsetContext = createContext(0)

/** The `contentContainerStyle` of a screen's list or scroll view, whose end clears the home bar. */
export function useScreenContentStyle({ hasFloatingButton = false } = {}): ViewStyle {
  return {
    flexGrow: 1,
    paddingBottom: useContext(ContentInsetContext) + (hasFloatingButton ? 96 : 24),
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: CONTENT_TOP_PADDING,
  }
}
