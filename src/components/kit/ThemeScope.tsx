import { useMemo } from 'react'
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'

import { createPaperTheme } from '../../global/theme/paperTheme'
import { type AppTheme, AppThemeContext } from '../../global/theme/theme'

type Props = { children: React.ReactNode; theme: AppTheme }

export default function ThemeScope(props: Props): React.ReactElement {
  const { children, theme } = props
  const isMotionReduced = useReducedMotion()
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [isMotionReduced, theme],
  )
  return (
    <AppThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </AppThemeContext>
  )
}
