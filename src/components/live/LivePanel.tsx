import { useIsFocused } from '@react-navigation/native'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { LiveRun } from '../../domain/live/liveRun'
import type { Block } from '../../generated/api'
import { SCREEN_GUTTER } from '../../global/theme/metrics'
import ListAwards from '../awards/ListAwards'
import { useBackPress } from '../hooks/useBackPress'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import ScreenScroll from '../layout/ScreenScroll'
import TextScript from '../library/TextScript'
import TimerCompact from './TimerCompact'

export type LivePanelName = 'awards' | 'script'

type Props = { block: Block; onClose: () => void; panel: LivePanelName; run: LiveRun }

/** Takes the ring's space, under a compact timer, so that the time and next block stay visible. */
export default function LivePanel(props: Props): React.ReactElement {
  const { block, onClose, panel, run } = props
  const { t } = useTranslation()
  // The safety reference can open above this screen, and then needs the back button.
  useBackPress(onClose, useIsFocused())
  return (
    <View style={layoutStyles.grow}>
      <Row gap={12} style={styles.header}>
        <TimerCompact block={block} run={run} />
        <AppText numberOfLines={2} style={layoutStyles.grow} variant="itemTitle">
          {block.title}
        </AppText>
        <ButtonIcon icon={X} label={t('live.backToTimer')} onPress={onClose} />
      </Row>
      {panel === 'awards' && (
        <ListAwards
          emptyState={<AppText color="textMuted">{t('awards.empty.title')}</AppText>}
          meetingId={run.meetingId}
        />
      )}
      {panel === 'script' && (
        <ScreenScroll key={block.id}>
          {block.notes ? (
            <TextScript text={block.notes} variant="script" />
          ) : (
            <AppText color="textMuted">{t('live.noScript')}</AppText>
          )}
        </ScreenScroll>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { paddingLeft: SCREEN_GUTTER, paddingRight: 10, paddingTop: 12 },
})
