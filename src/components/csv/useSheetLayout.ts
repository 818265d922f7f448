import { useMemo, useState } from 'react'

import { CsvError } from '../../domain/csv/CsvError'
import type { Sheet } from '../../domain/csv/readSheet'
import { buildTable, type SheetShape, type Table } from '../../domain/csv/table'

export type SheetLayoutState<Layout> = {
  /** Why the sheet cannot be read with `layout`. Other columns may avoid it. */
  error: CsvError | undefined
  layout: Layout
  setLayout: (layout: Layout) => void
  /** Also detects the columns again. */
  setShape: (shape: SheetShape) => void
}

/** Holds the chosen columns of a sheet, and what `readLayout` reads with them. */
export function useSheetLayout<Layout, Result>(
  sheet: Sheet,
  detectLayout: (table: Table) => Layout,
  readLayout: (layout: Layout) => Result,
): SheetLayoutState<Layout> & { result: Result | undefined } {
  const [layout, setLayout] = useState(() => detectLayout(buildTable(sheet)))
  const outcome = useMemo(() => {
    try {
      return { error: undefined, result: readLayout(layout) }
    } catch (error) {
      if (!(error instanceof CsvError)) {
        throw error
      }
      return { error, result: undefined }
    }
  }, [layout, readLayout])
  return {
    ...outcome,
    layout,
    setLayout,
    setShape: (shape) => setLayout(detectLayout(buildTable(sheet, shape))),
  }
}
