import './global/translations/i18n'

import { startTransition, useEffect, useState } from 'react'
import { AppState, StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

import ThemeScope from './components/kit/ThemeScope'
import ErrorBoundary from './components/recovery/ErrorBoundary'
import type { Services } from './global/services/Services'
import { ServicesContext } from './global/services/ServicesContext'
import { LIGHT_COLORS } from './global/theme/colors'
import { DARK_THEME } from './global/theme/theme'
import AppNavigation from './navigation/AppNavigation'
import { type AppStore, openStore } from './redux/store'
import AppFailure from './screens/recovery/AppFailure'
import StartupFailure from './screens/recovery/StartupFailure'

type Props = { services: Services }

export default function App(props: Props): React.ReactElement {
  const { services } = props
  const [store, setStore] = useState<AppStore>()
  const [attemptIndex, setAttemptIndex] = useState(0)
  const [failedAttemptIndex, setFailedAttemptIndex] = useState<number>()

  useEffect(() => {
    // iOS also mounts the app for a background fetch.
    const closing = openStore(services, AppState.currentState === 'active').then(
      (opened) => {
        startTransition(() => setStore(opened.store))
        return opened.closeStore
      },
      (error: unknown) => {
        services.logger.logError('startup', error)
        setFailedAttemptIndex(attemptIndex)
      },
    )
    return () => {
      closing.then((closeStore) => closeStore?.())
    }
  }, [attemptIndex, services])

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StatusBar barStyle="light-content" />
          {store && (
            <StoreProvider store={store}>
              <ErrorBoundary fallback={AppFailure}>
                <AppNavigation />
              </ErrorBoundary>
            </StoreProvider>
          )}
          {failedAttemptIndex === attemptIndex && (
            <ThemeScope theme={DARK_THEME}>
              <StartupFailure onRetry={() => setAttemptIndex(attemptIndex + 1)} />
            </ThemeScope>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

// The launch screen's color, which shows until the stored state has loaded.
const styles = StyleSheet.create({ root: { backgroundColor: LIGHT_COLORS.header, flex: 1 } })
