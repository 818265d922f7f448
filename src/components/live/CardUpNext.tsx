import PartyPopper from 'lucide-react-native/icons/party-popper'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getAllottedMinutes } from '../../domain/live/timing'
import { joinDetails } from '../../domain/text'
import type { RunBlock } from '../../generated/api'
import { BLOCK_TYPE_STYLES } from '../blocks/blockTypeStyles'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import { useIsShortScreen } from '../hooks/useIsShortScreen'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import Column from '../kit/Column'
import { formatDuration } from '../kit/formatDuration'
import Row from '../kit/Row'
import TileIcon from '../kit/TileIcon'
import { MAX_PINNED_FONT_SCALE } from './runDisplay'

type Props = { block: RunBlock | undefined }

export default function CardUpNext(props: Props): React.ReactElement {
  const { block } = props
  const { t } = useTranslation()
  const isShortScreen = useIsShortScreen()
  const isNarrowScreen = useIsNarrowScreen()
  const duration = block && formatDuration(getAllottedMinutes(block))
  return (
    <Card style={isShortScreen && styles.shortCard}>
      <Row accessible gap={12}>
        {block ? (
          <TileIcon {...BLOCK_TYPE_STYLES[block.type]} />
        ) : (
          <TileIcon icon={PartyPopper} tone="warning" />
        )}
        <Column flexGrow gap={0}>
          <AppText
            color="textMuted"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            numberOfLines={1}
            variant="overline">
            {joinDetails(t('live.upNext'), isNarrowScreen && duration, block?.presenter)}
          </AppText>
          <AppText maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} numberOfLines={2} variant="title">
            {block?.title ?? t('live.endOfMeeting')}
          </AppText>
        </Column>
        {block && !isNarrowScreen && (
          <AppText color="textMuted" variant="detail">
            {duration}
          </AppText>
        )}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({ shortCard: { paddingVertical: 4 } })
