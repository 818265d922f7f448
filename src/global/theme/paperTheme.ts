// Paper's Babel plugin cannot resolve MD3LightTheme or MD3DarkTheme, and then bundles all of Paper.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper'

import type { AppTheme } from './theme'
import { FONTS } from './typography'

export function createPaperTheme({ colors, isDark }: AppTheme, isMotionReduced: boolean): MD3Theme {
  return {
    ...DefaultTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      error: colors.danger,
      inverseOnSurface: colors.onHeader,
      inversePrimary: colors.accent,
      inverseSurface: isDark ? colors.surfaceMuted : colors.header,
      onPrimary: colors.onPrimary,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outline: colors.outline,
      outlineVariant: colors.divider,
      primary: colors.primary,
      surface: colors.surface,
      surfaceVariant: colors.surfaceMuted,
    },
    fonts: configureFonts({
      config: { fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
  }
}
