import { useTranslation } from 'react-i18next'

import { type AwardLayout, chooseGridColumns } from '../../domain/csv/awardColumns'
import { useChooseColumn } from './useChooseColumn'
import type { SheetLayoutState } from './useSheetLayout'

export function useChooseAwardColumn({
  layout,
  setLayout,
}: SheetLayoutState<AwardLayout>): () => void {
  const { awards, table } = layout
  const { t } = useTranslation()
  const chooseColumn = useChooseColumn(table)
  const gridOption = {
    detail: t('awards.columns.gridDetail'),
    isSelected: awards.isGrid,
    label: t('awards.columns.grid'),
    onPress: () => setLayout({ ...layout, awards: chooseGridColumns(table) }),
  }
  return () =>
    chooseColumn({
      onChoose: (index) => setLayout({ ...layout, awards: { indexes: [index], isGrid: false } }),
      otherOption: table.shape === 'noHeader' ? undefined : gridOption,
      selectedIndexes: awards.isGrid ? [] : awards.indexes,
      title: t('awards.columns.question'),
    })
}
