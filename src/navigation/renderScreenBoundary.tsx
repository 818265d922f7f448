import ErrorBoundary from '../components/recovery/ErrorBoundary'
import ScreenFailure from '../screens/recovery/ScreenFailure'
import LanguageScope from './LanguageScope'

type Props = { children: React.ReactNode; route: { name: string } }

/** A navigator's `screenLayout`, which confines a render error to its screen. */
export function renderScreenBoundary({ children, route }: Props): React.ReactElement {
  // Mounting the tab navigator again would reset the selected tab. Each tab has its own scope.
  const screen = route.name === 'Tabs' ? children : <LanguageScope>{children}</LanguageScope>
  return <ErrorBoundary fallback={ScreenFailure}>{screen}</ErrorBoundary>
}
