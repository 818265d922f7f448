import X from 'lucide-react-native/icons/x'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { joinDetails } from '../../domain/text'
import type { ClockTime } from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { BLOCK_TYPE_STYLES } from '../blocks/blockTypeStyles'
import { useClockFormat } from '../hooks/useClockFormat'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import Column from '../kit/Column'
import { formatDuration } from '../kit/formatDuration'
import Row from '../kit/Row'
import TileIcon from '../kit/TileIcon'
import TextScript from '../library/TextScript'
import { formatSupply } from '../preparation/preparationDisplay'
import ModalSheet from '../sheets/ModalSheet'
import RowBlockTags from './RowBlockTags'

type Props = {
  blockId: string
  footer?: React.ReactNode
  onClose: () => void
  startTime?: ClockTime
}

/** A block laid out for reading. It closes if the block is deleted. */
export default function ModalBlockScript(props: Props): React.ReactElement | null {
  const { blockId, footer, onClose, startTime } = props
  const { t } = useTranslation()
  const { formatShortTime } = useClockFormat()
  const block = useAppSelector((state) => selectRecord(state, 'block', blockId))

  useEffect(() => {
    if (!block) {
      onClose()
    }
  }, [block, onClose])

  if (!block) {
    return null
  }
  return (
    <ModalSheet footer={footer} isTitleHidden onDismiss={onClose} title={block.title}>
      <Row gap={12}>
        <TileIcon {...BLOCK_TYPE_STYLES[block.type]} />
        <Column flexGrow gap={0}>
          <AppText role="heading" variant="title">
            {block.title}
          </AppText>
          <AppText color="textMuted" variant="detail">
            {joinDetails(
              startTime && formatShortTime(startTime),
              formatDuration(block.minutes),
              block.presenter,
            )}
          </AppText>
        </Column>
        <ButtonIcon color="text" icon={X} label={t('meetings.block.close')} onPress={onClose} />
      </Row>
      <RowBlockTags block={block} />
      {block.supplies.length > 0 && (
        <AppText color="textMuted" variant="detail">
          {joinDetails(
            ...block.supplies.map((supply) => formatSupply({ ...supply, needs: [supply] })),
          )}
        </AppText>
      )}
      {block.notes.trim() === '' ? (
        <AppText color="textMuted">{t('meetings.block.noScript')}</AppText>
      ) : (
        <TextScript text={block.notes} />
      )}
    </ModalSheet>
  )
}
