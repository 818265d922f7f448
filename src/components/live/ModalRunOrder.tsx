import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { enterBlock, getProgress, updateProgress } from '../../domain/live/liveRun'
import { findCurrentIndex, getAllottedMs } from '../../domain/live/timing'
import { joinDetails } from '../../domain/text'
import { MINUTE_MS } from '../../domain/time/localTime'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectActiveRun } from '../../redux/live/liveSelectors'
import { updateRun } from '../../redux/live/liveThunks'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'
import TileIcon from '../kit/TileIcon'
import { BLOCK_TYPE_STYLES } from '../meetings/blockTypeStyles'
import { useMeetingBlocks } from '../meetings/useMeetingBlocks'
import ModalSheet from '../sheets/ModalSheet'
import type { CloseSheet } from '../sheets/useShowSheet'

export type RunOrderResult = 'discard' | 'finish'

type Props = { meetingId: string; onClose: CloseSheet<RunOrderResult> }

/** Lists all blocks, to jump to one, skip one, or end the run. */
export default function ModalRunOrder(props: Props): React.ReactElement {
  const { meetingId, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const run = useAppSelector(selectActiveRun)
  const blocks = useMeetingBlocks(meetingId)

  function jumpToBlock(blockId: string): void {
    dispatch(updateRun((current, now) => enterBlock(current, blockId, now)))
    onClose()
  }

  function setSkipped(blockId: string, isSkipped: boolean): void {
    dispatch(updateRun((current) => updateProgress(current, blockId, { isSkipped })))
  }

  return (
    <ModalSheet
      footer={
        <Row flexWrap>
          <ButtonAction
            flexGrow
            label={t('live.discard.action')}
            onPress={() => onClose('discard')}
            variant="neutral"
          />
          <ButtonAction
            flexGrow
            label={t('live.finishNow')}
            onPress={() => onClose('finish')}
            variant="tonal"
          />
        </Row>
      }
      onDismiss={onClose}
      title={t('live.allBlocks')}>
      <AppText color="textMuted" variant="detail">
        {t('live.jumpHint')}
      </AppText>
      <View style={styles.rows}>
        {run &&
          blocks.map((block, index) => {
            const { isSkipped } = getProgress(run, block.id)
            const currentIndex = findCurrentIndex(run, blocks)
            const length = t('common.minutes', { count: getAllottedMs(run, block) / MINUTE_MS })
            const skipLabel = t(isSkipped ? 'live.unskip' : 'live.skip')
            return (
              <Row gap={0} key={block.id}>
                <View style={layoutStyles.grow}>
                  <RowItem
                    detail={isSkipped ? t('live.skipped') : joinDetails(length, block.presenter)}
                    leading={<TileIcon {...BLOCK_TYPE_STYLES[block.type]} />}
                    onPress={() => jumpToBlock(block.id)}
                    title={block.title}
                    titleColor={isSkipped || index < currentIndex ? 'textMuted' : 'text'}
                    trailing={null}
                  />
                </View>
                {index === currentIndex && <Tag label={t('live.now')} tone="warning" />}
                {index > currentIndex && (
                  <ButtonLink
                    accessibilityLabel={`${skipLabel} ${block.title}`}
                    label={skipLabel}
                    onPress={() => setSkipped(block.id, !isSkipped)}
                  />
                )}
              </Row>
            )
          })}
      </View>
    </ModalSheet>
  )
}

const styles = StyleSheet.create({ rows: { marginLeft: -14 } })
