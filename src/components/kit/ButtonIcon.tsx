import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import type { ColorName } from '../../global/theme/colors'
import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import BadgeCount from './BadgeCount'
import { layoutStyles } from './layoutStyles'
import TouchArea from './TouchArea'

type Props = {
  badgeCount?: number
  color?: ColorName
  icon: LucideIcon
  isDisabled?: boolean
  /** Accepts rapid taps, as a stepper does. */
  isRepeatable?: boolean
  label: string
  onPress: () => void
  /** The icon's size. The touch target does not change. */
  size?: number
}

export default function ButtonIcon(props: Props): React.ReactElement {
  const { badgeCount = 0, color = 'onHeader', icon: Glyph, isDisabled, label, onPress } = props
  const { colors } = useAppTheme()
  return (
    <TouchArea
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={props.isRepeatable}
      onPress={() => onPress()}
      style={[layoutStyles.center, styles.button, isDisabled && styles.disabled]}>
      <Glyph color={colors[color]} size={props.size ?? 24} />
      <View style={styles.badge}>
        <BadgeCount count={badgeCount} />
      </View>
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: -2, top: -2 },
  button: { height: MIN_TOUCH_TARGET, width: MIN_TOUCH_TARGET },
  disabled: { opacity: 0.35 },
})
