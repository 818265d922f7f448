import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getColumnProgress } from '../../domain/checklists/checks'
import type { Checklist, ChecklistColumn } from '../../generated/api'
import { useAppTheme } from '../../global/theme/theme'
import { selectColumns, selectExpectedHouseholds } from '../../redux/checklists/checklistSelectors'
import { useShallowSelector } from '../../redux/hooks'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from '../kit/AppText'
import BarProgress from '../kit/BarProgress'
import Column from '../kit/Column'
import Row from '../kit/Row'
import RowItem from '../kit/RowItem'
import TouchArea from '../kit/TouchArea'
import { useOpenChecklist } from './useOpenChecklist'

type Props = { checklist: Checklist; leading: React.ReactElement; title: string }

/** Opens a checklist, and shows the progress of each of its columns. */
export default function RowChecklist(props: Props): React.ReactElement {
  const { checklist, leading, title } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const openChecklist = useOpenChecklist()
  const columns = useShallowSelector((state) => selectColumns(state, checklist.id))
  const households = useShallowSelector((state) => selectExpectedHouseholds(state, checklist))
  const barsPerRow = Math.min(useMaxBarsPerRow(), columns.length)
  const width = `${Math.floor(100 / barsPerRow)}%` as const

  function renderProgress(column: ChecklistColumn): React.ReactElement {
    const { total, value } = getColumnProgress(column, households)
    const { id, name } = column
    return (
      <Column gap={4} key={id} style={[styles.column, { width }]}>
        <AppText color="textMuted" variant="label">
          {total === 0 ? name : t('checklists.column.progress', { name, total, value })}
        </AppText>
        <BarProgress fraction={value / Math.max(total, 1)} />
      </Column>
    )
  }

  return (
    <TouchArea onPress={() => openChecklist(checklist)}>
      <RowItem
        leading={leading}
        title={title}
        trailing={<ChevronRight color={colors.textMuted} size={20} />}
      />
      <Row flexWrap gap={0} rowGap={10} style={styles.columns}>
        {columns.map(renderProgress)}
      </Row>
    </TouchArea>
  )
}

function useMaxBarsPerRow(): number {
  const hasLargeText = useHasLargeText()
  const isNarrowScreen = useIsNarrowScreen()
  if (hasLargeText) {
    return 1
  }
  return isNarrowScreen ? 2 : 3
}

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-end', paddingHorizontal: 5 },
  columns: { paddingBottom: 14, paddingHorizontal: 9 },
})
