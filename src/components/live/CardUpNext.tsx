import PartyPopper from 'lucide-react-native/icons/party-popper'
import { useTranslation } from 'react-i18next'

import type { LiveRun } from '../../domain/live/liveRun'
import { getAllottedMs } from '../../domain/live/timing'
import { joinDetails } from '../../domain/text'
import { MINUTE_MS } from '../../domain/time/localTime'
import type { Block } from '../../generated/api'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import Column from '../kit/Column'
import Row from '../kit/Row'
import TileIcon from '../kit/TileIcon'
import { BLOCK_TYPE_STYLES } from '../meetings/blockTypeStyles'

type Props = { block: Block | undefined; run: LiveRun }

export default function CardUpNext(props: Props): React.ReactElement {
  const { block, run } = props
  const { t } = useTranslation()
  return (
    <Card>
      <Row accessible gap={12}>
        {block ? (
          <TileIcon {...BLOCK_TYPE_STYLES[block.type]} />
        ) : (
          <TileIcon icon={PartyPopper} tone="warning" />
        )}
        <Column gap={0} grows>
          <AppText color="textMuted" numberOfLines={1} variant="overline">
            {joinDetails(t('live.upNext'), block?.presenter)}
          </AppText>
          <AppText numberOfLines={2} variant="title">
            {block?.title ?? t('live.endOfMeeting')}
          </AppText>
        </Column>
        {block && (
          <AppText color="textMuted" variant="detail">
            {t('common.minutes', { count: getAllottedMs(run, block) / MINUTE_MS })}
          </AppText>
        )}
      </Row>
    </Card>
  )
}
