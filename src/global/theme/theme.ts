import { weakMapMemoize } from '@reduxjs/toolkit'
import { createContext, useContext } from 'react'

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors'

export type AppTheme = { colors: Colors; isDark: boolean }

export const LIGHT_THEME: AppTheme = { colors: LIGHT_COLORS, isDark: false }
export const DARK_THEME: AppTheme = { colors: DARK_COLORS, isDark: true }

export const AppThemeContext = createContext(LIGHT_THEME)

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext)
}

const getStyles = weakMapMemoize(
  <Styles>(createStyles: (theme: AppTheme) => Styles, theme: AppTheme) => createStyles(theme),
)

/** Calls `createStyles` once for each theme, and shares the result among all instances. */
export function useThemedStyles<Styles>(createStyles: (theme: AppTheme) => Styles): Styles {
  return getStyles(createStyles, useAppTheme())
}
