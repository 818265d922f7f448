import { useIsFocused, useNavigationState } from '@react-navigation/native'
import { useContext, useLayoutEffect, useMemo } from 'react'
import { Provider as StoreProvider } from 'react-redux'

import { createPausableStore } from '../redux/createPausableStore'
import { useAppStore } from '../redux/hooks'
import { IsSwipingBackContext } from './IsSwipingBackContext'

type Props = { children: React.ReactNode; routeKey: string }

/**
 * Pauses the store of a hidden or covered tab, so that it runs no selectors until it is visible.
 * The `freezeOnBlur` option is no substitute: it causes an endless render loop on a phone.
 */
export default function TabStoreScope(props: Props): React.ReactElement {
  const { children, routeKey } = props
  const store = useAppStore()
  const isSelected = useNavigationState(({ index, routes }) => routes[index]?.key === routeKey)
  const isSwipingBack = useContext(IsSwipingBackContext)
  const isVisible = useIsFocused() || (isSelected && isSwipingBack)
  // A new store for the provider would render every component of the tab again.
  const tabStore = useMemo(() => createPausableStore(store), [store])
  useLayoutEffect(() => tabStore.setPaused(!isVisible), [isVisible, tabStore])
  return <StoreProvider store={tabStore}>{children}</StoreProvider>
}
