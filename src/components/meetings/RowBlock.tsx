import GripVertical from 'lucide-react-native/icons/grip-vertical'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import { useReorderableDrag } from 'react-native-reorderable-list'

import { joinDetails } from '../../domain/text'
import type { ClockTime } from '../../domain/time/localTime'
import type { Block } from '../../generated/api'
import { useServices } from '../../global/services/ServicesContext'
import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { useAppDispatch } from '../../redux/hooks'
import { moveBlock } from '../../redux/meetings/meetingThunks'
import { useClockFormat } from '../hooks/useClockFormat'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileIcon from '../kit/TileIcon'
import TouchArea from '../kit/TouchArea'
import { BLOCK_TYPE_STYLES } from './blockTypeStyles'

type Props = {
  block: Block
  index: number
  onPress: (block: Block, startTime: ClockTime) => void
  startTime: ClockTime
}

export default memo(function RowBlock(props: Props): React.ReactElement {
  const { block, index, onPress, startTime } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { colors } = useAppTheme()
  const { formatShortTime } = useClockFormat()
  const { haptics } = useServices()
  const dragRow = useReorderableDrag()

  function startDrag(): void {
    haptics.playHaptic('dragStart')
    dragRow()
  }

  return (
    <Row gap={4} style={styles.row}>
      <AppText color="textMuted" style={styles.time} variant="label">
        {formatShortTime(startTime)}
      </AppText>
      <Card style={styles.card}>
        <TouchArea
          accessibilityActions={[
            { name: 'moveUp', label: t('common.moveUp') },
            { name: 'moveDown', label: t('common.moveDown') },
          ]}
          onAccessibilityAction={({ nativeEvent }) => {
            const offset = nativeEvent.actionName === 'moveUp' ? -1 : 1
            dispatch(moveBlock(block.meetingId, index, index + offset))
          }}
          onLongPress={startDrag}
          onPress={() => onPress(block, startTime)}
          style={styles.content}>
          <TileIcon {...BLOCK_TYPE_STYLES[block.type]} />
          <TextPair
            detail={joinDetails(t('common.minutes', { count: block.minutes }), block.presenter)}
            title={block.title}
          />
        </TouchArea>
        <Pressable
          accessible={false}
          focusable={false}
          onPressIn={startDrag}
          style={[layoutStyles.center, styles.handle]}
          testID="drag-handle">
          <GripVertical color={colors.outline} size={20} />
        </Pressable>
      </Card>
    </Row>
  )
})

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', gap: 0, padding: 0 },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    paddingLeft: 10,
    paddingVertical: 9,
  },
  handle: { width: MIN_TOUCH_TARGET },
  row: { paddingVertical: 4 },
  time: { minWidth: 34 },
})
