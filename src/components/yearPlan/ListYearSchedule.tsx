import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import ReorderableList from 'react-native-reorderable-list'

import type { LocalDate } from '../../domain/time/localTime'
import { listMovablePlans, movePlan } from '../../domain/yearPlan/planOrder'
import { findPlanWarning } from '../../domain/yearPlan/planWarnings'
import type { ScheduledPlan } from '../../domain/yearPlan/scheduleYear'
import { useServices } from '../../global/services/ServicesContext'
import type { YearDraft } from '../../redux/yearPlan/yearPlanThunks'
import { useReorderGesture } from '../hooks/useReorderGesture'
import AppText from '../kit/AppText'
import CardSegment from '../kit/CardSegment'
import SectionTitle from '../kit/SectionTitle'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import HeroYear from './HeroYear'
import RowScheduledPlan from './RowScheduledPlan'
import RowSkippedDate from './RowSkippedDate'
import { buildScheduleRows, type ScheduleRow } from './scheduleRows'
import { useScheduledPlanMenu } from './useScheduledPlanMenu'
import type { ChangeSettings } from './useYearDraft'

type Props = { draft: YearDraft; onChange: ChangeSettings; onEdit: () => void }

export default function ListYearSchedule(props: Props): React.ReactElement {
  const { draft, onChange, onEdit } = props
  const contentStyle = useScreenContentStyle()
  const { schedule, settings } = draft
  const { t } = useTranslation()
  const { haptics } = useServices()
  const panGesture = useReorderGesture()
  const showMenu = useScheduledPlanMenu(draft, onChange)
  const rows = buildScheduleRows(schedule)

  function moveToIndex(plan: ScheduledPlan, index: number): void {
    onChange({ planOrder: movePlan(schedule, plan, index) })
  }

  function dropRow(fromIndex: number, toIndex: number): void {
    const droppedRow = rows[fromIndex]
    const earlierPlanRows = rows
      .filter((row) => row !== droppedRow)
      .slice(0, toIndex)
      .filter((row) => row.kind === 'plan' && row.plan.isMeetingNight)
    haptics.playHaptic('dragEnd')
    if (droppedRow?.kind === 'plan') {
      moveToIndex(droppedRow.plan, earlierPlanRows.length)
    }
  }

  function meetOnDate(date: LocalDate): void {
    onChange({ dateOverrides: { ...settings.dateOverrides, [date]: true } })
  }

  function renderRow(row: ScheduleRow, index: number): React.ReactElement {
    if (row.kind === 'heading') {
      return <SectionTitle title={t(`yearPlan.seasons.${row.season}`)} variant="overline" />
    }
    if (row.kind === 'skipped') {
      return <RowSkippedDate onMeet={() => meetOnDate(row.slot.date)} slot={row.slot} />
    }
    const { plan } = row
    return (
      <CardSegment
        isFirst={rows[index - 1]?.kind !== 'plan'}
        isLast={rows[index + 1]?.kind !== 'plan'}>
        <RowScheduledPlan
          onMove={(offset) => moveToIndex(plan, listMovablePlans(schedule).indexOf(plan) + offset)}
          onPress={() => showMenu(plan)}
          plan={plan}
          warning={findPlanWarning(plan, draft)}
        />
      </CardSegment>
    )
  }

  return (
    <ReorderableList
      ListFooterComponent={
        <AppText color="textMuted" style={styles.note} variant="detail">
          {t(rows.length > 0 ? 'yearPlan.note' : 'yearPlan.emptyNote')}
        </AppText>
      }
      ListHeaderComponent={<HeroYear draft={draft} onEdit={onEdit} />}
      contentContainerStyle={contentStyle}
      data={rows}
      keyExtractor={({ key }) => key}
      onReorder={({ from, to }) => dropRow(from, to)}
      // @ts-expect-error The list takes a gesture builder, whose type Gesture Handler 3 renamed.
      panGesture={panGesture}
      renderItem={({ index, item }) => renderRow(item, index)}
    />
  )
}

const styles = StyleSheet.create({ note: { marginTop: 16 } })
