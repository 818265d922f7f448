import { useNavigationState } from '@react-navigation/native'
import type { Store } from '@reduxjs/toolkit'
import { useMemo } from 'react'
import { Provider as StoreProvider } from 'react-redux'

import { useAppStore } from '../redux/hooks'

type Props = { children: React.ReactNode; routeKey: string }

/**
 * Gives a hidden tab a snapshot of the store, so that it runs no selectors until it is selected.
 * The `freezeOnBlur` option is no substitute: it causes an endless render loop on a phone.
 */
export default function TabStoreScope(props: Props): React.ReactElement {
  const { children, routeKey } = props
  const store = useAppStore()
  const isSelected = useNavigationState(({ index, routes }) => routes[index]?.key === routeKey)
  const tabStore = useMemo(() => (isSelected ? store : createSnapshot(store)), [isSelected, store])
  return <StoreProvider store={tabStore}>{children}</StoreProvider>
}

function createSnapshot(store: Store): Store {
  const state = store.getState()
  return { ...store, getState: () => state, subscribe: () => () => {} }
}
