import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'

import type { Tone } from '../../global/theme/colors'
import { RADIUS } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from './AppText'
import { layoutStyles } from './layoutStyles'
import Row from './Row'

type Props = { icon?: LucideIcon; label: string; tone?: Tone }

export default function Tag(props: Props): React.ReactElement {
  const { icon: Glyph, label, tone = 'neutral' } = props
  const { colors } = useAppTheme()
  const lineCount = useIsNarrowScreen() ? 2 : 1
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: colors[`${tone}Tint`] }]}>
      {Glyph && <Glyph color={colors[tone]} size={13} />}
      <AppText color={tone} numberOfLines={lineCount} style={layoutStyles.shrink} variant="label">
        {label}
      </AppText>
    </Row>
  )
}

const styles = StyleSheet.create({
  tag: { borderRadius: RADIUS.tag, flexShrink: 1, paddingHorizontal: 8, paddingVertical: 4 },
})
