import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import type { Tone } from '../../global/theme/colors'
import { SHADOWS } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useIsShortScreen } from '../hooks/useIsShortScreen'
import AppText from './AppText'
import Column from './Column'
import { layoutStyles } from './layoutStyles'
import { preventValueBreaks } from './preventValueBreaks'
import TileIcon from './TileIcon'

type Props = {
  /** The buttons that lead on. */
  children?: React.ReactNode
  icon: LucideIcon
  /** Omits the icon and padding where space is limited, for a message that shares its screen. */
  isCompact?: boolean
  message: string
  title: string
  tone?: Tone
}

/** An empty, error, offline or signed-out state. It centers itself in a screen's scroll view. */
export default function StateMessage(props: Props): React.ReactElement {
  const { children, icon: Glyph, isCompact, message, title, tone = 'primary' } = props
  const { colors } = useAppTheme()
  const hasLargeText = useHasLargeText()
  const isSpaceLimited = useIsShortScreen() || hasLargeText
  return (
    <Column style={[styles.container, isSpaceLimited && isCompact && styles.compact]}>
      {isSpaceLimited && !isCompact && (
        <View style={layoutStyles.center}>
          <TileIcon icon={Glyph} size={56} tone={tone} />
        </View>
      )}
      {!isSpaceLimited && (
        <View
          aria-hidden
          style={[layoutStyles.center, styles.circle, { backgroundColor: colors[`${tone}Tint`] }]}>
          <View style={[layoutStyles.center, styles.tile, { backgroundColor: colors.surface }]}>
            <Glyph color={colors[tone]} size={38} />
          </View>
        </View>
      )}
      <AppText align="center" role="heading" variant="title">
        {preventValueBreaks(title)}
      </AppText>
      <AppText align="center" color="textMuted">
        {preventValueBreaks(message)}
      </AppText>
      <Column style={styles.actions}>{children}</Column>
    </Column>
  )
}

const styles = StyleSheet.create({
  actions: { marginTop: 8 },
  circle: { alignSelf: 'center', borderRadius: 66, height: 132, marginBottom: 8, width: 132 },
  compact: { padding: 0 },
  container: { flexGrow: 1, justifyContent: 'center', padding: 16 },
  tile: {
    borderRadius: 22,
    boxShadow: SHADOWS.raised,
    height: 74,
    transform: [{ rotate: '-6deg' }],
    width: 74,
  },
})
