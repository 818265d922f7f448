import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { getColumnProgress } from '../../domain/checklists/checks'
import type { Checklist, ChecklistColumn } from '../../generated/api'
import { useAppTheme } from '../../global/theme/theme'
import { selectColumns, selectExpectedHouseholds } from '../../redux/checklists/checklistSelectors'
import { useShallowSelector } from '../../redux/hooks'
import AppText from '../kit/AppText'
import BarProgress from '../kit/BarProgress'
import Column from '../kit/Column'
import Row from '../kit/Row'
import RowItem from '../kit/RowItem'
import TouchArea from '../kit/TouchArea'
import { useOpenChecklist } from './useOpenChecklist'

// At 100% text size
const MIN_COLUMN_WIDTH = 82

type Props = { checklist: Checklist; leading: React.ReactElement; title: string }

/** Opens a checklist, and shows the progress of each of its columns. */
export default function RowChecklist(props: Props): React.ReactElement {
  const { checklist, leading, title } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale
  const openChecklist = useOpenChecklist()
  const columns = useShallowSelector((state) => selectColumns(state, checklist.id))
  const households = useShallowSelector((state) => selectExpectedHouseholds(state, checklist))

  function renderProgress(column: ChecklistColumn): React.ReactElement {
    const { total, value } = getColumnProgress(column, households)
    const { id, name } = column
    return (
      <Column gap={4} key={id} style={[styles.column, { flexBasis }]}>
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
      <Row flexWrap gap={10} style={styles.columns}>
        {columns.map(renderProgress)}
      </Row>
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-end', flexGrow: 1 },
  columns: { paddingBottom: 14, paddingHorizontal: 14 },
})
