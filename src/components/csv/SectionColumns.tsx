import Columns3 from 'lucide-react-native/icons/columns-3'
import PanelTop from 'lucide-react-native/icons/panel-top'
import Rows3 from 'lucide-react-native/icons/rows-3'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useTranslation } from 'react-i18next'

import { readDenCell } from '../../domain/csv/denCells'
import { MAX_SCOUTS_PER_ROW } from '../../domain/csv/headers'
import {
  hasSingleWords,
  isGradeColumn,
  type RosterLayout,
  type ScoutColumns,
  updateScoutColumns,
} from '../../domain/csv/scoutColumns'
import { listSampleValues, listShapes } from '../../domain/csv/table'
import { formatScoutName } from '../../domain/scouts/names'
import type { SheetScout } from '../../domain/scouts/roster'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import { useShowActions } from '../sheets/useShowActions'
import { formatColumnLabel, formatSamples } from './formatColumns'
import RowColumn from './RowColumn'
import { useChooseColumn, useChooseNameColumn } from './useChooseColumn'
import type { SheetLayoutState } from './useSheetLayout'

const SHAPE_ICONS = { header: PanelTop, noHeader: Rows3, transposed: Columns3 }

type Props<Layout> = {
  /** A last RowColumn. */
  children?: React.ReactElement
  /** What the chosen columns yield. */
  scouts: readonly SheetScout[]
  state: SheetLayoutState<Layout>
}

export default function SectionColumns<Layout extends RosterLayout>(
  props: Props<Layout>,
): React.ReactElement {
  const { children, scouts, state } = props
  const { layout, setLayout, setShape } = state
  const { table } = layout
  const { t } = useTranslation()
  const showActions = useShowActions()
  const chooseColumn = useChooseColumn(table)
  const chooseNameColumn = useChooseNameColumn(state)

  function showLayouts(): void {
    showActions(t('scouts.columns.layoutTitle'), [
      ...listShapes(table)
        .filter((shape) => shape !== table.shape)
        .map((shape) => ({
          icon: SHAPE_ICONS[shape],
          label: t(`scouts.columns.shapes.${shape}`),
          onPress: () => setShape(shape),
        })),
      layout.scouts.length < MAX_SCOUTS_PER_ROW && {
        icon: UserPlus,
        label: t('scouts.columns.addSibling'),
        onPress: () => chooseNameColumn(layout.scouts.length),
      },
    ])
  }

  function describeDens(denColumn: number | undefined, columnScouts: SheetScout[]): string {
    if (denColumn === undefined || !isGradeColumn(table, denColumn)) {
      return formatSamples(columnScouts.map(({ den }) => den))
    }
    const grades = [...new Set(listSampleValues(table, denColumn))]
    return formatSamples(
      grades.map((grade) => {
        const den = readDenCell(grade, true)
        return den && t('scouts.columns.gradeSample', { den, grade })
      }),
    )
  }

  function renderOptionalRow(
    field: 'den' | 'lastName',
    scoutIndex: number,
    detail: string,
  ): React.ReactElement {
    const selectedIndex = layout.scouts[scoutIndex]?.[field]
    const setColumn = (index?: number): void =>
      setLayout(updateScoutColumns(layout, scoutIndex, { [field]: index }))
    const question = {
      onChoose: setColumn,
      otherOption: {
        isSelected: selectedIndex === undefined,
        label: t('scouts.columns.none'),
        onPress: setColumn,
      },
      selectedIndexes: [selectedIndex],
      title: t(`scouts.columns.questions.${field}`),
    }
    return (
      <RowColumn
        columnLabel={formatColumnLabel(table, selectedIndex)}
        detail={detail}
        key={`${field} ${scoutIndex}`}
        onPress={() => chooseColumn(question)}
        title={formatTitle(field, scoutIndex)}
      />
    )
  }

  function formatTitle(field: keyof ScoutColumns, scoutIndex: number): string {
    if (field === 'name' && scoutIndex === 1) {
      return t('scouts.columns.secondScout')
    }
    const group = scoutIndex === 0 ? 'titles' : 'siblingTitles'
    return t(`scouts.columns.${group}.${field}`, { number: scoutIndex + 1 })
  }

  function renderScoutRows(
    { den, lastName, name }: ScoutColumns,
    scoutIndex: number,
  ): React.ReactNode {
    const columnScouts = scouts.filter(({ nameColumn }) => nameColumn === name)
    const needsLastName =
      name !== undefined &&
      hasSingleWords(table, name) &&
      columnScouts.some((scout) => !scout.lastInitial)
    const needsDen = scoutIndex === 0 || columnScouts.some((scout) => !scout.den)
    return [
      <RowColumn
        columnLabel={
          name === undefined
            ? t('scouts.import.decisions.undecided')
            : formatColumnLabel(table, name)
        }
        detail={formatSamples(columnScouts.map(formatScoutName))}
        key={`name ${scoutIndex}`}
        onPress={() => chooseNameColumn(scoutIndex)}
        title={formatTitle('name', scoutIndex)}
      />,
      (needsLastName || lastName !== undefined) &&
        renderOptionalRow('lastName', scoutIndex, t('scouts.columns.lastNameDetail')),
      (needsDen || den !== undefined) &&
        renderOptionalRow('den', scoutIndex, describeDens(den, columnScouts)),
    ]
  }

  return (
    <Section
      action={<ButtonLink label={t('scouts.columns.layout')} onPress={showLayouts} />}
      title={t('scouts.columns.title')}
      variant="overline">
      <CardRows>
        {layout.scouts.flatMap(renderScoutRows)}
        {children}
      </CardRows>
    </Section>
  )
}
