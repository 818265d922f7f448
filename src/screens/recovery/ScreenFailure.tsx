import ScreenLayout from '../../components/layout/ScreenLayout'
import type { FallbackProps } from '../../components/recovery/ErrorBoundary'
import StateRenderFailure from '../../components/recovery/StateRenderFailure'

/** Replaces one screen that failed to render. The others keep their state and user text. */
export default function ScreenFailure(props: FallbackProps): React.ReactElement {
  return (
    <ScreenLayout>
      <StateRenderFailure onRetry={props.onRetry} />
    </ScreenLayout>
  )
}
