import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs'
import { NavigationContext, type ParamListBase } from '@react-navigation/native'
import { useContext, useEffect, useRef } from 'react'

type TabNavigation = BottomTabNavigationProp<ParamListBase>
type Scrollable = {
  getScrollResponder: () => { scrollTo: (offset: { y: number }) => void } | null | undefined
}

/**
 * Returns a ref for a list or scroll view, which scrolls to the top when its tab is pressed again.
 * Unlike React Navigation's useScrollToTop, it is also safe outside a screen, as in a sheet.
 */
export function useScrollToTopRef<Instance extends Scrollable>(): React.RefObject<Instance | null> {
  const navigation = useContext(NavigationContext) as TabNavigation | undefined
  const scrollRef = useRef<Instance>(null)
  useEffect(
    () =>
      navigation?.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          scrollRef.current?.getScrollResponder()?.scrollTo({ y: 0 })
        }
      }),
    [navigation],
  )
  return scrollRef
}
