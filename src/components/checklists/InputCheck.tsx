import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { isHouseholdChecked } from '../../domain/checklists/checks'
import type { ChecklistColumn, RespondingHousehold } from '../../generated/api'
import { useServices } from '../../global/services/ServicesContext'
import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { toggleCheck } from '../../redux/checklists/checklistThunks'
import { useAppDispatch } from '../../redux/hooks'
import { formatHousehold } from '../households/householdDisplay'
import AppText from '../kit/AppText'
import IconCheckbox from '../kit/IconCheckbox'
import { layoutStyles } from '../kit/layoutStyles'
import TouchArea from '../kit/TouchArea'
import type { TableLayout } from './useTableLayout'

type Props = { column: ChecklistColumn; household: RespondingHousehold; layout: TableLayout }

/** One household's box in one column. */
export default function InputCheck(props: Props): React.ReactElement {
  const { column, household, layout } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { haptics } = useServices()
  const isChecked = isHouseholdChecked(column, household)

  function toggleChecked(): void {
    if (!isChecked) {
      haptics.playHaptic('checkOff')
    }
    dispatch(toggleCheck(column.id, household))
  }

  return (
    <TouchArea
      aria-checked={isChecked}
      aria-label={t('checklists.checkLabel', {
        column: column.name,
        family: formatHousehold(household),
      })}
      onPress={toggleChecked}
      role="checkbox"
      style={[
        layoutStyles.center,
        styles.target,
        layout.isStacked ? styles.labeled : { width: layout.getColumnWidth(column) },
      ]}>
      <IconCheckbox isChecked={isChecked} />
      {layout.isStacked && (
        <AppText style={layoutStyles.shrink} variant="control">
          {column.name}
        </AppText>
      )}
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  labeled: {
    flexDirection: 'row',
    flexShrink: 1,
    gap: 8,
    justifyContent: 'flex-start',
    minWidth: '50%',
    paddingRight: 4,
  },
  target: { minHeight: MIN_TOUCH_TARGET },
})
