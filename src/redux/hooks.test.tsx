import { configureStore } from '@reduxjs/toolkit'
import { renderHook } from '@testing-library/react-native'
import { Provider as StoreProvider } from 'react-redux'

import { createPausableStore } from './createPausableStore'
import { useAppStore } from './hooks'

test('useAppStore reads the current state after its provider is paused', async () => {
  const store = createPausableStore(
    configureStore({
      reducer: (count: number = 0, { type }) => count + Number(type === 'increment'),
    }),
  )
  const { result } = await renderHook(useAppStore, {
    wrapper: ({ children }) => <StoreProvider store={store}>{children}</StoreProvider>,
  })

  store.setPaused(true)
  store.dispatch({ type: 'increment' })

  expect(result.current.getState()).toBe(1)
})
