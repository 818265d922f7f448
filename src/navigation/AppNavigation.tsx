import { createStaticNavigation, DefaultTheme } from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'
import { Appearance, AppState, useColorScheme } from 'react-native'

import ThemeScope from '../components/kit/ThemeScope'
import { DARK_THEME, LIGHT_THEME } from '../global/theme/theme'
import { useAppDispatch, useAppSelector, useAppStore } from '../redux/hooks'
import { setForeground } from '../redux/store'
import { RootStack } from './RootStack'

const Navigation = createStaticNavigation(RootStack)

export default function AppNavigation(): React.ReactElement {
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const systemScheme = useColorScheme()
  const appearance = useAppSelector((state) => state.settings.appearance)
  const scheme = appearance === 'system' ? systemScheme : appearance
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme.isDark,
      colors: { ...DefaultTheme.colors, background: theme.colors.background },
    }),
    [theme],
  )
  const [initialState] = useState(() => ({
    routes: [{ name: store.getState().settings.hasCompletedWelcome ? 'Tabs' : 'Welcome' }],
  }))

  // The keyboard, dialogs and share sheet are drawn by the system and follow this override.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance)
  }, [appearance])

  useEffect(() => {
    function updateForeground(): void {
      // 'inactive' lies between the other two states, in both directions.
      if (AppState.currentState !== 'inactive') {
        dispatch(setForeground(AppState.currentState === 'active'))
      }
    }
    updateForeground()
    const subscription = AppState.addEventListener('change', updateForeground)
    return () => subscription.remove()
  }, [dispatch])

  return (
    <ThemeScope theme={theme}>
      <Navigation
        documentTitle={{ enabled: false }}
        initialState={initialState}
        theme={navigationTheme}
      />
    </ThemeScope>
  )
}
