import { createContext, useCallback, useContext } from 'react'

import { type AppTheme, useAppTheme } from '../../global/theme/theme'

/** Closes a sheet. A dismissed sheet passes no result. */
export type CloseSheet<Result = void> = (result?: Result) => void
export type RenderSheet<Result> = (close: CloseSheet<Result>) => React.ReactElement
type SheetOptions = {
  /**
   * By default a sheet closes when the active pack changes or the user stops leading it. Set this
   * for a sheet that saves nothing to the active pack and can itself cause such a change.
   */
  isPackIndependent?: boolean
}
export type OpenSheet = <Result>(
  render: RenderSheet<Result>,
  options: SheetOptions & { theme: AppTheme },
) => Promise<Result | undefined>

type ShowSheet = <Result = void>(
  render: RenderSheet<Result>,
  options?: SheetOptions,
) => Promise<Result | undefined>

export const SheetContext = createContext<OpenSheet | null>(null)
export const HasOpenSheetContext = createContext(false)

/**
 * Returns a function that opens a sheet and resolves to its result. The element is created once,
 * so its props are a snapshot; a sheet reads changing data through its own selectors.
 */
export function useShowSheet(): ShowSheet {
  const openSheet = useContext(SheetContext)
  const theme = useAppTheme()
  if (!openSheet) {
    throw new Error('useShowSheet requires a SheetHost ancestor.')
  }
  return useCallback(
    (render, options) => openSheet(render, { ...options, theme }),
    [openSheet, theme],
  )
}
