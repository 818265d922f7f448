import { useWindowDimensions } from 'react-native'

import { sumBy } from '../../domain/collections'
import type { ChecklistColumn } from '../../generated/api'
import { SCREEN_GUTTER } from '../../global/theme/metrics'

export const TABLE_END_PADDING = 6

// At 100% text size.
const MIN_COLUMN_WIDTH = 48
const MIN_NAME_WIDTH = 124
const HEADING_CHARACTER_WIDTH = 7

export type TableLayout = {
  getColumnWidth: (column: ChecklistColumn) => number
  /** True if the columns do not fit beside a name, so each row labels its boxes below the name. */
  isStacked: boolean
}

export function useTableLayout(columns: readonly ChecklistColumn[]): TableLayout {
  const { fontScale, width } = useWindowDimensions()

  function getColumnWidth({ name }: ChecklistColumn): number {
    const wordWidths = name.split(' ').map(({ length }) => length * HEADING_CHARACTER_WIDTH)
    return Math.max(MIN_COLUMN_WIDTH, ...wordWidths) * Math.max(fontScale, 1)
  }

  const nameWidth = width - 2 * SCREEN_GUTTER - TABLE_END_PADDING - sumBy(columns, getColumnWidth)
  return { getColumnWidth, isStacked: columns.length > 0 && nameWidth < MIN_NAME_WIDTH * fontScale }
}
