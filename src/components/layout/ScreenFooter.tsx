import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useFocusEffect } from '@react-navigation/native'
import { createContext, useCallback, useContext, useState } from 'react'
import { View, type ViewProps } from 'react-native'

/** Receives the distance from the window's bottom to the top of the focused screen's footer. */
export const FooterOffsetContext = createContext<(offset: number | undefined) => void>(() => {})

/** The controls, or the safe area, below a screen's content. The toast stays above it. */
export default function ScreenFooter(props: ViewProps): React.ReactElement {
  const setFooterOffset = useContext(FooterOffsetContext)
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0
  const [height, setHeight] = useState<number>()

  useFocusEffect(
    useCallback(() => {
      setFooterOffset(height === undefined ? undefined : height + tabBarHeight)
      return () => setFooterOffset(undefined)
    }, [height, setFooterOffset, tabBarHeight]),
  )

  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />
}
