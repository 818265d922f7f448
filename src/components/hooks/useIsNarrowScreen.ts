import { useWindowDimensions } from 'react-native'

const MIN_WIDE_SCREEN_WIDTH = 360

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_WIDE_SCREEN_WIDTH
}
