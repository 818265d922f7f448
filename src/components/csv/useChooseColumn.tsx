import { useTranslation } from 'react-i18next'

import {
  chooseNameColumn,
  type RosterLayout,
  updateScoutColumns,
} from '../../domain/csv/scoutColumns'
import { listSampleValues, type Table } from '../../domain/csv/table'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatColumnLabel, formatSamples } from './formatColumns'
import ModalColumns, { type ColumnOption } from './ModalColumns'
import type { SheetLayoutState } from './useSheetLayout'

type ColumnQuestion = {
  onChoose: (index: number) => void
  /** Listed above the columns. */
  otherOption?: ColumnOption
  selectedIndexes: (number | undefined)[]
  title: string
}

/** Returns a function that lists the columns that have values, each with its first values. */
export function useChooseColumn(table: Table): (question: ColumnQuestion) => void {
  const showSheet = useShowSheet()
  return ({ onChoose, otherOption, selectedIndexes, title }) => {
    const columnOptions = table.headers
      .map(({ index }) => ({
        detail: formatSamples(listSampleValues(table, index)),
        isSelected: selectedIndexes.includes(index),
        label: formatColumnLabel(table, index),
        onPress: () => onChoose(index),
      }))
      .filter(({ detail, isSelected }) => detail !== '' || isSelected)
    const options = otherOption ? [otherOption, ...columnOptions] : columnOptions
    showSheet((close) => <ModalColumns onClose={close} options={options} title={title} />)
  }
}

/** Returns a function that asks for the name column of a row's scout at `scoutIndex`. */
export function useChooseNameColumn<Layout extends RosterLayout>({
  layout,
  setLayout,
}: SheetLayoutState<Layout>): (scoutIndex: number) => void {
  const { t } = useTranslation()
  const chooseColumn = useChooseColumn(layout.table)
  return (scoutIndex) => {
    const selectedIndex = layout.scouts[scoutIndex]?.name
    const setColumn = (index?: number): void =>
      setLayout(updateScoutColumns(layout, scoutIndex, chooseNameColumn(layout.table, index)))
    const noneOption = {
      isSelected: selectedIndex === undefined,
      label: t('scouts.columns.none'),
      onPress: setColumn,
    }
    chooseColumn({
      onChoose: setColumn,
      otherOption: scoutIndex > 0 ? noneOption : undefined,
      selectedIndexes: [selectedIndex],
      title: t(
        scoutIndex > 0 ? 'scouts.columns.questions.sibling' : 'scouts.columns.questions.name',
      ),
    })
  }
}
