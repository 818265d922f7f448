import { useWindowDimensions } from 'react-native'

const MIN_WIDE_SCREEN_WIDTH = 360

/** True on a small phone, and on any phone whose text size leaves as little room. */
export function useIsNarrowScreen(): boolean {
  const { fontScale, width } = useWindowDimensions()
  return width / fontScale < MIN_WIDE_SCREEN_WIDTH
}
