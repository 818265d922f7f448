import ErrorBoundary from '../components/recovery/ErrorBoundary'
import ScreenFailure from '../screens/recovery/ScreenFailure'

/** A navigator's `screenLayout`, which confines a render error to its screen. */
export function renderScreenBoundary(props: { children: React.ReactNode }): React.ReactElement {
  return <ErrorBoundary fallback={ScreenFailure}>{props.children}</ErrorBoundary>
}
