import { useWindowDimensions } from 'react-native'

const MIN_TALL_SCREEN_HEIGHT = 700

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT
}
