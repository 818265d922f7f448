import { StyleSheet, View } from 'react-native'

import { isHouseholdChecked } from '../../domain/checklists/checks'
import type { ChecklistColumn, RespondingHousehold } from '../../generated/api'
import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { formatHousehold } from '../households/householdDisplay'
import Row from '../kit/Row'
import RowItem, { rowStyles } from '../kit/RowItem'
import TextPair from '../kit/TextPair'
import TouchArea from '../kit/TouchArea'
import InputCheck from './InputCheck'
import { TABLE_END_PADDING, type TableLayout } from './useTableLayout'

export type HouseholdRow = {
  detail: string
  household: RespondingHousehold
  /** Makes the name a button. */
  onPress?: () => void
  /** Shown with the name. */
  tag?: React.ReactElement
}

type Props = HouseholdRow & { columns: readonly ChecklistColumn[]; layout: TableLayout }

export default function RowHouseholdChecks(props: Props): React.ReactElement {
  const { columns, detail, household, layout, onPress, tag } = props
  const title = formatHousehold(household)
  if (columns.length === 0) {
    return <RowItem detail={detail} onPress={onPress} title={title} trailing={tag} />
  }
  const name = (
    <>
      <Row>
        <TextPair detail={detail} title={title} />
      </Row>
      {tag && <Row>{tag}</Row>}
    </>
  )
  const nameStyle = [styles.name, layout.isStacked ? styles.stackedName : styles.inlineName]
  return (
    <View style={!layout.isStacked && styles.inlineRow}>
      {onPress ? (
        <TouchArea onPress={() => onPress()} style={nameStyle}>
          {name}
        </TouchArea>
      ) : (
        <View style={nameStyle}>{name}</View>
      )}
      <View style={[styles.checks, layout.isStacked && styles.stackedChecks]}>
        {columns.map((column) => (
          <InputCheck
            columnId={column.id}
            columnName={column.name}
            household={household}
            isChecked={isHouseholdChecked(column, household)}
            key={column.id}
            width={layout.isStacked ? undefined : layout.getColumnWidth(column)}
          />
        ))}
      </View>
    </View>
  )
}

const { minHeight, paddingHorizontal, paddingVertical } = rowStyles.row

const styles = StyleSheet.create({
  checks: { flexDirection: 'row', paddingRight: TABLE_END_PADDING },
  inlineName: { flex: 1, minHeight, paddingBottom: paddingVertical },
  inlineRow: { flexDirection: 'row' },
  name: { justifyContent: 'center', paddingLeft: paddingHorizontal, paddingTop: paddingVertical },
  stackedChecks: { flexWrap: 'wrap', paddingBottom: 2, paddingLeft: paddingHorizontal },
  stackedName: { minHeight: MIN_TOUCH_TARGET, paddingRight: paddingHorizontal },
})
