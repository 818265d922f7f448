import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import { useAppTheme } from '../../global/theme/theme'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from '../kit/AppText'
import BadgeCount from '../kit/BadgeCount'
import TouchArea from '../kit/TouchArea'

type Props = {
  accessibilityLabel?: string
  badgeCount?: number
  icon: LucideIcon
  label: string
  onPress: () => void
}

export default function ButtonShortcut(props: Props): React.ReactElement {
  const { accessibilityLabel, badgeCount = 0, icon: Glyph, label, onPress } = props
  const { colors } = useAppTheme()
  const hasLargeText = useHasLargeText()
  const isNarrowScreen = useIsNarrowScreen()
  return (
    <TouchArea
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, hasLargeText && styles.wideButton]}>
      <Glyph color={colors.primary} size={22} />
      <AppText align="center" color="primary" variant={isNarrowScreen ? 'label' : 'control'}>
        {label}
      </AppText>
      <View style={styles.badge}>
        <BadgeCount count={badgeCount} />
      </View>
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  badge: { left: '50%', marginLeft: 3, position: 'absolute', top: 6 },
  button: { alignItems: 'center', flexBasis: '25%', flexGrow: 1, gap: 4, paddingVertical: 14 },
  wideButton: { flexBasis: '50%' },
})
