import { useNavigation } from '@react-navigation/native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import List from 'lucide-react-native/icons/list'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { findCurrentIndex, type LiveSession } from '../../domain/live/liveRun'
import { MIN_TOUCH_TARGET, SCREEN_GUTTER } from '../../global/theme/metrics'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { cueSoundToggled } from '../../redux/settings/settingsSlice'
import BarTimeline from '../blocks/BarTimeline'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import { formatPosition, MAX_PINNED_FONT_SCALE } from './runDisplay'

type Props = { onShowBlocks: () => void; session: LiveSession }

/** The header of the Timer mode. */
export default function BarLive(props: Props): React.ReactElement {
  const { onShowBlocks, session } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const hasSound = useAppSelector((state) => state.settings.isCueSoundEnabled)
  return (
    <View>
      <Row gap={0} style={styles.bar}>
        <Row gap={0} style={styles.buttons}>
          <ButtonIcon icon={ChevronDown} label={t('live.minimize')} onPress={navigation.goBack} />
        </Row>
        <AppText
          align="center"
          color="textMuted"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={layoutStyles.grow}
          variant="detail">
          {formatPosition(session)}
        </AppText>
        <Row gap={0} justifyContent="flex-end" style={styles.buttons}>
          {session.role !== 'follower' && (
            <ButtonIcon
              icon={hasSound ? Volume2 : VolumeX}
              label={t(hasSound ? 'live.mute' : 'live.unmute')}
              onPress={() => dispatch(cueSoundToggled())}
            />
          )}
          <ButtonIcon icon={List} label={t('live.allBlocks')} onPress={onShowBlocks} />
        </Row>
      </Row>
      <View style={styles.timeline}>
        <BarTimeline blocks={session.run.blocks} currentIndex={findCurrentIndex(session.run)} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, paddingHorizontal: 10 },
  buttons: { width: 2 * MIN_TOUCH_TARGET },
  timeline: { paddingHorizontal: SCREEN_GUTTER },
})
