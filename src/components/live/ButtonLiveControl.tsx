import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'

import { MIN_TOUCH_TARGET, RADIUS } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from '../kit/AppText'
import { layoutStyles } from '../kit/layoutStyles'
import TouchArea from '../kit/TouchArea'

type Props = {
  accessibilityLabel?: string
  icon: LucideIcon
  isRepeatable?: boolean
  label: string
  onPress: () => void
}

/** A tonal button that is narrow enough for three to share a row on a 320-point screen. */
export default function ButtonLiveControl(props: Props): React.ReactElement {
  const { accessibilityLabel, icon: Glyph, isRepeatable, label, onPress } = props
  const { colors } = useAppTheme()
  const isNarrowScreen = useIsNarrowScreen()
  return (
    <TouchArea
      aria-label={accessibilityLabel}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[layoutStyles.center, styles.button, { backgroundColor: colors.primaryTint }]}>
      <Glyph color={colors.primary} size={isNarrowScreen ? 16 : 20} />
      <AppText color="primary" variant={isNarrowScreen ? 'control' : 'itemTitle'}>
        {label}
      </AppText>
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 5,
    minHeight: MIN_TOUCH_TARGET,
    minWidth: 76,
    paddingHorizontal: 4,
  },
})
