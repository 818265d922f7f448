import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { buildUpdate } from '../../domain/records/changes'
import type { GearItem } from '../../generated/api'
import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { useAppDispatch } from '../../redux/hooks'
import { saveChanges } from '../../redux/planning/planningThunks'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from '../kit/AppText'
import CardSegment from '../kit/CardSegment'
import RowCheckbox from '../kit/RowCheckbox'
import RowWithAction from '../kit/RowWithAction'
import Tag from '../kit/Tag'
import { getNameTone } from '../kit/TileInitials'
import TouchArea from '../kit/TouchArea'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalGearEdit from './ModalGearEdit'

type Props = { isFirst: boolean; item: GearItem }

export default memo(function RowGear(props: Props): React.ReactElement {
  const { isFirst, item } = props
  const { assignee, name } = item
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showSheet = useShowSheet()
  const hasLargeText = useHasLargeText()

  function editItem(): void {
    showSheet((close) => <ModalGearEdit item={item} onClose={close} />)
  }

  const assigneeButton = (
    <TouchArea
      aria-label={
        assignee
          ? t('campouts.gear.editLabel', { assignee, name })
          : t('campouts.gear.assignLabel', { name })
      }
      onPress={editItem}
      style={[styles.assignee, hasLargeText ? styles.belowName : styles.besideName]}>
      {assignee ? (
        <Tag label={assignee} tone={getNameTone(assignee)} />
      ) : (
        <AppText color="primary" variant="control">
          {t('campouts.gear.assign')}
        </AppText>
      )}
    </TouchArea>
  )
  return (
    <CardSegment isFirst={isFirst} isLast={false}>
      <RowWithAction action={assigneeButton}>
        <RowCheckbox
          isChecked={item.packed}
          onChange={(packed) => dispatch(saveChanges([buildUpdate('gearItem', item, { packed })]))}
          title={name}
        />
      </RowWithAction>
    </CardSegment>
  )
})

const styles = StyleSheet.create({
  assignee: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    paddingRight: 14,
  },
  belowName: { paddingBottom: 11, paddingLeft: 14, width: '100%' },
  besideName: { maxWidth: '36%' },
})
