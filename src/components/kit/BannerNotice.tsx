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
import { preventValueBreaks } from './preventValueBreaks'
import Row from './Row'

type BannerAction = { label: string; onPress: () => void }

type Props = {
  action?: BannerAction
  icon?: LucideIcon
  /** Spans the screen with square corners, directly under the header. */
  isFullWidth?: boolean
  message: string
  /** An alternative to `action`. The two share a line below the message. */
  secondaryAction?: BannerAction
  title?: string
  tone?: Tone
}

export default function BannerNotice(props: Props): React.ReactElement {
  const {
    action,
    icon: Glyph,
    isFullWidth,
    message,
    secondaryAction,
    title,
    tone = 'warning',
  } = props
  const { colors } = useAppTheme()
  const isStacked = useHasLargeText() || secondaryAction !== undefined
  const isIconOmitted = useIsNarrowScreen() && action !== undefined
  useAnnouncement(tone === 'danger' ? message : undefined)
  const actionLink = action && (
    <ButtonLink color={tone} label={action.label} onPress={action.onPress} />
  )
  return (
    <Row
      aria-live="polite"
      flexWrap={isStacked}
      role={tone === 'danger' ? 'alert' : undefined}
      rowGap={0}
      style={[
        isFullWidth ? styles.fullWidth : styles.inset,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}>
      {Glyph && !isIconOmitted && <Glyph color={colors[tone]} size={18} />}
      <AppText
        color={tone}
        style={[styles.text, isStacked ? styles.wideText : action && styles.textBesideAction]}
        variant="detail">
        {title !== undefined && <AppText color={tone} variant="control">{`${title}  `}</AppText>}
        {preventValueBreaks(message)}
      </AppText>
      {secondaryAction ? (
        <Row flexWrap gap={24} justifyContent="flex-end" rowGap={0} style={styles.actions}>
          <ButtonLink {...secondaryAction} color={tone} />
          {actionLink}
        </Row>
      ) : (
        actionLink
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  actions: { marginTop: -10, width: '100%' },
  fullWidth: { paddingHorizontal: SCREEN_GUTTER },
  inset: { borderRadius: RADIUS.control, paddingHorizontal: 14 },
  text: { flexBasis: 0, flexGrow: 1, paddingVertical: 10 },
  textBesideAction: { marginRight: 8 },
  // Moves the action to its own line.
  wideText: { flexBasis: '80%' },
})
