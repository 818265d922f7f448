import { SafeAreaView } from 'react-native-safe-area-context'

import { layoutStyles } from '../../components/kit/layoutStyles'
import ThemeScope from '../../components/kit/ThemeScope'
import type { FallbackProps } from '../../components/recovery/ErrorBoundary'
import StateRenderFailure from '../../components/recovery/StateRenderFailure'
import SheetHost from '../../components/sheets/SheetHost'
import { DARK_THEME } from '../../global/theme/theme'

/** Replaces the navigator after a render error outside a screen. The store keeps saving. */
export default function AppFailure(props: FallbackProps): React.ReactElement {
  return (
    <ThemeScope theme={DARK_THEME}>
      <SheetHost>
        <SafeAreaView style={layoutStyles.grow}>
          <StateRenderFailure onRetry={props.onRetry} />
        </SafeAreaView>
      </SheetHost>
    </ThemeScope>
  )
}
