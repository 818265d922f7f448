import { useNavigation } from '@react-navigation/native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { LiveSession } from '../../domain/live/liveRun'
import { joinDetails } from '../../domain/text'
import { SCREEN_GUTTER } from '../../global/theme/metrics'
import { BLOCK_TYPE_STYLES } from '../blocks/blockTypeStyles'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import Column from '../kit/Column'
import Row from '../kit/Row'
import BarBlockProgress from './BarBlockProgress'
import { formatLivePace, formatPosition } from './runDisplay'
import TimerCompact from './TimerCompact'
import { useProjection } from './useProjection'

type Props = { session: LiveSession }

/** The header of the Script and Awards modes, which has the block's title and countdown. */
export default function BarLiveCompact(props: Props): React.ReactElement {
  const { session } = props
  const { title, type } = session.currentBlock
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isNarrowScreen = useIsNarrowScreen()
  const { minutesBehind } = useProjection(session)
  const status = session.run.isPaused
    ? t('live.captions.paused')
    : !isNarrowScreen && formatLivePace(minutesBehind)
  return (
    <View>
      <Row gap={4} style={styles.bar}>
        <ButtonIcon icon={ChevronDown} label={t('live.minimize')} onPress={navigation.goBack} />
        <Column flexGrow gap={0}>
          <AppText color={BLOCK_TYPE_STYLES[type].tone} numberOfLines={1} variant="overline">
            {joinDetails(formatPosition(session), status)}
          </AppText>
          <AppText
            numberOfLines={1}
            role="heading"
            variant={isNarrowScreen ? 'itemTitle' : 'title'}>
            {title}
          </AppText>
        </Column>
        <TimerCompact session={session} />
      </Row>
      <View style={styles.progress}>
        <BarBlockProgress session={session} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, paddingLeft: 10, paddingRight: SCREEN_GUTTER },
  progress: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 2 },
})
