import { useNavigation } from '@react-navigation/native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import List from 'lucide-react-native/icons/list'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Block } from '../../generated/api'
import { MIN_TOUCH_TARGET, SCREEN_GUTTER } from '../../global/theme/metrics'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { cueSoundToggled } from '../../redux/settings/settingsSlice'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import BarTimeline from '../meetings/BarTimeline'
import ButtonSafety from '../safety/ButtonSafety'

type Props = { blocks: readonly Block[]; currentIndex: number; onShowBlocks: () => void }

export default function BarLive(props: Props): React.ReactElement {
  const { blocks, currentIndex, onShowBlocks } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const hasSound = useAppSelector((state) => state.settings.isCueSoundEnabled)
  return (
    <View>
      <Row gap={0} style={styles.bar}>
        <Row gap={0} style={styles.leading}>
          <ButtonIcon icon={ChevronDown} label={t('live.minimize')} onPress={navigation.goBack} />
          <ButtonSafety />
        </Row>
        <AppText align="center" color="textMuted" style={layoutStyles.grow} variant="detail">
          {t('live.position', { position: currentIndex + 1, total: blocks.length })}
        </AppText>
        <ButtonIcon
          icon={hasSound ? Volume2 : VolumeX}
          label={t(hasSound ? 'live.mute' : 'live.unmute')}
          onPress={() => dispatch(cueSoundToggled())}
        />
        <ButtonIcon icon={List} label={t('live.allBlocks')} onPress={onShowBlocks} />
      </Row>
      <View style={styles.timeline}>
        <BarTimeline blocks={blocks} currentIndex={currentIndex} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, paddingHorizontal: 10 },
  leading: { width: 2 * MIN_TOUCH_TARGET },
  timeline: { paddingHorizontal: SCREEN_GUTTER },
})
