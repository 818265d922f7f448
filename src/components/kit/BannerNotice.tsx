import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'

import type { Tone } from '../../global/theme/colors'
import { RADIUS, SCREEN_GUTTER } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from './AppText'
import ButtonLink from './ButtonLink'
import Row from './Row'

type Props = {
  action?: { label: string; onPress: () => void }
  icon?: LucideIcon
  /** Spans the screen with square corners, directly under the header. */
  isFullWidth?: boolean
  message: string
  title?: string
  tone?: Tone
}

export default function BannerNotice(props: Props): React.ReactElement {
  const { action, icon: Glyph, isFullWidth, message, title, tone = 'warning' } = props
  const { colors } = useAppTheme()
  const hasLargeText = useHasLargeText()
  const isIconOmitted = useIsNarrowScreen() && action !== undefined
  useAnnouncement(tone === 'danger' ? message : undefined)
  return (
    <Row
      aria-live="polite"
      flexWrap={hasLargeText}
      role={tone === 'danger' ? 'alert' : undefined}
      rowGap={0}
      style={[
        isFullWidth ? styles.fullWidth : styles.inset,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}>
      {Glyph && !isIconOmitted && <Glyph color={colors[tone]} size={18} />}
      <AppText color={tone} style={[styles.text, hasLargeText && styles.wideText]} variant="detail">
        {title !== undefined && <AppText color={tone} variant="control">{`${title}  `}</AppText>}
        {message}
      </AppText>
      {action && <ButtonLink color={tone} label={action.label} onPress={action.onPress} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  fullWidth: { paddingHorizontal: SCREEN_GUTTER },
  inset: { borderRadius: RADIUS.control, paddingHorizontal: 14 },
  text: { flexBasis: 0, flexGrow: 1, paddingVertical: 10 },
  // Moves the action to its own line.
  wideText: { flexBasis: '80%' },
})
