import { createNavigationContainerRef, createStaticNavigation } from '@react-navigation/native'
import { act } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import ThemeScope from '../../src/components/kit/ThemeScope'
import { LIGHT_THEME } from '../../src/global/theme/theme'
import { RootStack } from '../../src/navigation/RootStack'
import type { AppStore } from '../../src/redux/store'
import { renderWithProviders } from '../support/renderWithProviders'

const Navigation = createStaticNavigation(RootStack)

/** Renders the app's navigator with `routes`, and lets their requests settle. Requires fake timers. */
export async function renderRoutes(
  store: AppStore,
  ...routes: { name: string; params?: object }[]
) {
  const navigationRef = createNavigationContainerRef()
  await renderWithProviders(
    <GestureHandlerRootView>
      <ThemeScope theme={LIGHT_THEME}>
        <Navigation initialState={{ routes }} ref={navigationRef} />
      </ThemeScope>
    </GestureHandlerRootView>,
    store,
  )
  await act(() => jest.advanceTimersByTimeAsync(1000))
  return navigationRef
}
