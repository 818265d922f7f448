import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'

import type { ColorName } from '../../global/theme/colors'
import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import AppText from './AppText'
import { layoutStyles } from './layoutStyles'
import TouchArea from './TouchArea'

type Props = {
  accessibilityLabel?: string
  color?: ColorName
  icon?: LucideIcon
  isDisabled?: boolean
  label: string
  onPress: () => void
}

export default function ButtonLink(props: Props): React.ReactElement {
  const { accessibilityLabel, color = 'primary', icon: Glyph, isDisabled, label, onPress } = props
  const { colors } = useAppTheme()
  const textColor = isDisabled ? 'textMuted' : color
  return (
    <TouchArea
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.link}>
      {Glyph && <Glyph color={colors[textColor]} size={18} />}
      <AppText
        color={textColor}
        style={[layoutStyles.shrink, !Glyph && styles.bareLabel]}
        variant="control">
        {label}
      </AppText>
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  // A label shorter than the touch target ends at the trailing edge of its row.
  bareLabel: { minWidth: MIN_TOUCH_TARGET, textAlign: 'right' },
  link: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 5,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
  },
})
