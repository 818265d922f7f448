import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatScoutName } from '../../domain/scouts/names'
import { formatDate } from '../../domain/time/formatting'
import type { AwardItem } from '../../generated/api'
import { setAwardsGiven } from '../../redux/awards/awardThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import ButtonIcon from '../kit/ButtonIcon'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import RowCheckbox from '../kit/RowCheckbox'
import Tag from '../kit/Tag'

type Props = { awardId: string; onEdit?: (item: AwardItem) => void }

/** Selects its own record, so that checking it renders no other row. */
export default memo(function RowAward(props: Props): React.ReactElement | null {
  const { awardId, onEdit } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const item = useAppSelector((state) => selectRecord(state, 'awardItem', awardId))
  const scout = useAppSelector((state) => selectRecord(state, 'scout', item?.scoutId))
  if (!item || !scout) {
    return null
  }
  const name = formatScoutName(scout)
  const month = item.carriedFromDate && formatDate(item.carriedFromDate, 'shortMonth')
  return (
    <Row gap={0}>
      <View style={layoutStyles.grow}>
        <RowCheckbox
          detail={item.award}
          isChecked={item.given}
          onChange={(given) => dispatch(setAwardsGiven([awardId], given))}
          title={name}
          trailing={
            month ? <Tag label={t('awards.carriedFrom', { month })} tone="warning" /> : null
          }
        />
      </View>
      {onEdit && (
        <ButtonIcon
          color="textMuted"
          icon={EllipsisVertical}
          label={t('awards.editLabel', { award: item.award, name })}
          onPress={() => onEdit(item)}
        />
      )}
    </Row>
  )
})
