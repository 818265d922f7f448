import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { joinDetails } from '../../domain/text'
import type { ClockTime } from '../../domain/time/localTime'
import type { Block } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { moveBlock } from '../../redux/meetings/meetingThunks'
import { BLOCK_TYPE_STYLES } from '../blocks/blockTypeStyles'
import { useClockFormat } from '../hooks/useClockFormat'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useStartDrag } from '../hooks/useStartDrag'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import DragHandle from '../kit/DragHandle'
import { formatDuration } from '../kit/formatDuration'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileIcon from '../kit/TileIcon'
import TouchArea from '../kit/TouchArea'

// Fits a two-digit hour at 100% text size, so that the cards align.
const MIN_TIME_WIDTH = 32

type Props = {
  block: Block
  index: number
  onPress: (block: Block, startTime: ClockTime) => void
  startTime: ClockTime
}

export default memo(function RowBlock(props: Props): React.ReactElement {
  const { block, index, onPress, startTime } = props
  const { t } = useTranslation()
  const hasLargeText = useHasLargeText()
  const { fontScale } = useWindowDimensions()
  const dispatch = useAppDispatch()
  const { formatShortTime } = useClockFormat()
  const startDrag = useStartDrag()

  return (
    <Row gap={6} style={styles.row}>
      <AppText color="textMuted" style={{ minWidth: MIN_TIME_WIDTH * fontScale }} variant="label">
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
          {!hasLargeText && <TileIcon {...BLOCK_TYPE_STYLES[block.type]} />}
          <TextPair
            detail={joinDetails(formatDuration(block.minutes), block.presenter)}
            title={block.title}
          />
        </TouchArea>
        <DragHandle onPressIn={startDrag} />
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
  row: { paddingVertical: 4 },
})
