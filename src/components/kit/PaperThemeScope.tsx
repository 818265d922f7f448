import { useMemo } from 'react'
import { ThemeProvider } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'

import { createPaperTheme } from '../../global/theme/paperTheme'
import { useAppTheme } from '../../global/theme/theme'

type Props = { children: React.ReactNode }

/** Wraps each Paper component. A provider at the root would evaluate Paper at launch. */
export default function PaperThemeScope(props: Props): React.ReactElement {
  const theme = useAppTheme()
  const isMotionReduced = useReducedMotion()
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [isMotionReduced, theme],
  )
  return <ThemeProvider theme={paperTheme}>{props.children}</ThemeProvider>
}
