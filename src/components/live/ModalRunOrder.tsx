import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { enterBlock, findCurrentIndex, updateProgress } from '../../domain/live/liveRun'
import { getAllottedMinutes } from '../../domain/live/timing'
import { joinDetails } from '../../domain/text'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectLiveSession } from '../../redux/live/liveSelectors'
import { updateRun } from '../../redux/live/liveThunks'
import { BLOCK_TYPE_STYLES } from '../blocks/blockTypeStyles'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import { formatDuration } from '../kit/formatDuration'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'
import TileIcon from '../kit/TileIcon'
import ModalBlockScript from '../meetings/ModalBlockScript'
import ModalSheet from '../sheets/ModalSheet'
import { type CloseSheet, useShowSheet } from '../sheets/useShowSheet'

export type RunOrderResult = 'discard' | 'finish'

type Props = { meetingId: string; onClose: CloseSheet<RunOrderResult> }

/** Lists all blocks. The runner jumps to one, skips one or ends the run; a follower reads one. */
export default function ModalRunOrder(props: Props): React.ReactElement {
  const { meetingId, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showSheet = useShowSheet()
  const session = useAppSelector((state) => selectLiveSession(state, meetingId))
  const hasControl = session !== undefined && session.role !== 'follower'
  const currentIndex = session ? findCurrentIndex(session.run) : 0

  function openBlock(blockId: string): void {
    if (hasControl) {
      dispatch(updateRun((run) => enterBlock(run, blockId)))
      onClose()
    } else {
      showSheet((close) => <ModalBlockScript blockId={blockId} onClose={close} />)
    }
  }

  function setSkipped(blockId: string, isSkipped: boolean): void {
    dispatch(updateRun((run) => updateProgress(run, blockId, { isSkipped })))
  }

  const endButtons = (
    <Row flexWrap>
      <ButtonAction
        flexGrow
        label={t('live.discard.action')}
        onPress={() => onClose('discard')}
        variant="neutral"
      />
      <ButtonAction
        flexGrow
        label={t(session?.role === 'practice' ? 'live.practice.finish' : 'live.finishNow')}
        onPress={() => onClose('finish')}
        variant="tonal"
      />
    </Row>
  )

  return (
    <ModalSheet
      footer={hasControl ? endButtons : undefined}
      onDismiss={onClose}
      title={t('live.allBlocks')}>
      <AppText color="textMuted" variant="detail">
        {session
          ? t(hasControl ? 'live.jumpHint' : 'live.follow.readHint')
          : t('live.missing.title')}
      </AppText>
      <View style={styles.rows}>
        {session?.run.blocks.map((block, index) => {
          const { id, isSkipped, presenter, title, type } = block
          const length = formatDuration(getAllottedMinutes(block))
          const skipLabel = t(isSkipped ? 'live.unskip' : 'live.skip')
          return (
            <Row gap={0} key={id}>
              <View style={layoutStyles.grow}>
                <RowItem
                  detail={isSkipped ? t('live.skipped') : joinDetails(length, presenter)}
                  leading={<TileIcon {...BLOCK_TYPE_STYLES[type]} />}
                  onPress={() => openBlock(id)}
                  title={title}
                  titleColor={isSkipped || index < currentIndex ? 'textMuted' : 'text'}
                  trailing={null}
                />
              </View>
              {index === currentIndex && <Tag label={t('live.now')} tone="warning" />}
              {hasControl && (index > currentIndex || isSkipped) && (
                <ButtonLink
                  accessibilityLabel={`${skipLabel} ${title}`}
                  label={skipLabel}
                  onPress={() => setSkipped(id, !isSkipped)}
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
