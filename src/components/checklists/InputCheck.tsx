import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { RespondingHousehold } from '../../generated/api'
import { useServices } from '../../global/services/ServicesContext'
import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { toggleCheck } from '../../redux/checklists/checklistThunks'
import { useAppDispatch } from '../../redux/hooks'
import { formatHousehold } from '../households/householdDisplay'
import AppText from '../kit/AppText'
import IconCheckbox from '../kit/IconCheckbox'
import { layoutStyles } from '../kit/layoutStyles'
import TouchArea from '../kit/TouchArea'

type Props = {
  columnId: string
  columnName: string
  household: RespondingHousehold
  isChecked: boolean
  /** The column's width. Without it, the box shows `columnName`. */
  width: number | undefined
}

/** One household's box in one column. */
export default memo(function InputCheck(props: Props): React.ReactElement {
  const { columnId, columnName, household, isChecked, width } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { haptics } = useServices()

  function toggleChecked(): void {
    if (!isChecked) {
      haptics.playHaptic('checkOff')
    }
    dispatch(toggleCheck(columnId, household))
  }

  return (
    <TouchArea
      aria-checked={isChecked}
      aria-label={t('checklists.checkLabel', {
        column: columnName,
        family: formatHousehold(household),
      })}
      onPress={toggleChecked}
      role="checkbox"
      style={[
        layoutStyles.center,
        styles.target,
        width === undefined ? styles.labeled : { width },
      ]}>
      <IconCheckbox isChecked={isChecked} />
      {width === undefined && (
        <AppText style={layoutStyles.shrink} variant="control">
          {columnName}
        </AppText>
      )}
    </TouchArea>
  )
})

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
