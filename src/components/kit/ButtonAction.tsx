import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator, StyleSheet } from 'react-native'

import type { ColorName } from '../../global/theme/colors'
import { MIN_TOUCH_TARGET, RADIUS } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from './AppText'
import { layoutStyles } from './layoutStyles'
import TouchArea from './TouchArea'

type Variant =
  | 'accent'
  | 'danger'
  | 'header'
  | 'light'
  | 'neutral'
  | 'plain'
  | 'primary'
  | 'success'
  | 'successTonal'
  | 'tonal'

const VARIANTS: Record<Variant, { background?: ColorName; foreground: ColorName }> = {
  accent: { background: 'accent', foreground: 'onAccent' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  header: { background: 'headerControl', foreground: 'onHeader' },
  light: { background: 'onHeader', foreground: 'header' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  plain: { foreground: 'primary' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  success: { background: 'success', foreground: 'onPrimary' },
  successTonal: { background: 'successTint', foreground: 'success' },
  tonal: { background: 'primaryTint', foreground: 'primary' },
}

type Props = {
  accessibilityLabel?: string
  /** Shares a row's remaining width with its siblings. */
  flexGrow?: boolean
  icon?: LucideIcon
  isCompact?: boolean
  isDisabled?: boolean
  isLoading?: boolean
  label: string
  onPress: () => void
  trailingIcon?: LucideIcon
  /** `accent` is for the one action of a screen that starts or advances something. */
  variant?: Variant
}

export default function ButtonAction(props: Props): React.ReactElement {
  const { accessibilityLabel, flexGrow, isCompact, isDisabled, isLoading, label, onPress } = props
  const { icon: LeadingIcon, trailingIcon: TrailingIcon, variant = 'primary' } = props
  const { colors } = useAppTheme()
  const sharesNarrowRow = useIsNarrowScreen() && flexGrow
  // The label needs the icon's width.
  const hidesIcon = useHasLargeText() || (sharesNarrowRow && variant !== 'success')
  const { background, foreground } = VARIANTS[variant]
  const textColor = isDisabled ? 'textMuted' : foreground
  const backgroundColor = background && colors[isDisabled ? 'surfaceMuted' : background]
  return (
    <TouchArea
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        flexGrow && styles.grow,
        // Only a label of several words can wrap.
        flexGrow && label.includes(' ') && layoutStyles.shrink,
        { backgroundColor },
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[textColor]} />}
      {LeadingIcon && !isLoading && !hidesIcon && (
        <LeadingIcon color={colors[textColor]} size={20} />
      )}
      <AppText align="center" color={textColor} style={layoutStyles.shrink} variant="itemTitle">
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon color={colors[textColor]} size={20} />}
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  compact: { gap: 6, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 12 },
  grow: { flexGrow: 1 },
})
