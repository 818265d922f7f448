import { useWindowDimensions } from 'react-native'

export const MIN_LARGE_FONT_SCALE = 1.3

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE
}
